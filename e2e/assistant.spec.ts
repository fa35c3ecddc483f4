import { expect, test } from "./support/test";

async function addContact(phone, fields) {
	await phone.button("Add by hand").click();
	for (const [label, value] of Object.entries(fields))
		await phone.field(label).fill(value);
	await phone.button("Save").click();
	await phone.field("Name").waitFor({ state: "detached" });
}

async function ask(phone, question) {
	await phone.field("Your question").fill(question);
	await phone.button("Send").click();
}

test("acceptance 11: the answer cites who works at a bank, and the citation opens the contact", async ({
	phone,
}) => {
	await phone.start();
	await phone.choice("Card").click();
	await addContact(phone, {
		Name: "Dana Whitfield",
		Company: "Northwind Savings & Loan",
	});
	await addContact(phone, {
		Name: "Leon Banks",
		Title: "Florist",
		Phone: "+44 113 496 0000",
	});
	await addContact(phone, { Name: "Omar Haddad", Company: "Kestrel Software" });

	await phone.tab("Assistant").click();
	await ask(phone, "Who works at a bank?");
	await phone.button("Not now").click();
	await expect(phone.field("Your question")).toHaveValue(
		"Who works at a bank?",
	);
	await phone.button("Send").click();
	await phone.button("Allow").click();
	await expect(
		phone.text("Dana Whitfield · Northwind Savings & Loan"),
	).toBeVisible();
	await expect(phone.text(/Leon|Omar/)).toHaveCount(0);
	await ask(phone, "what's leon's number");
	await expect(phone.text("Leon Banks · +44 113 496 0000")).toBeVisible();

	await phone.button("Dana Whitfield").click();
	await expect(phone.button("Save to phone contacts")).toBeVisible();
	await phone.button("Delete").click();
	await phone.button("Delete").last().click();
	await expect(phone.text("Deleted item")).toBeVisible();
	await expect(phone.text(/Dana Whitfield/)).toHaveCount(0);

	await phone.field("Your question").click();
	await phone.text("Who works at a bank?").click();
	await expect(phone.field("Your question")).not.toBeFocused();

	await phone.button("Clear thread").click();
	await phone.button("Delete").click();
	await expect(phone.text("Ask about your library")).toBeVisible();
});

test("a question waits out being offline, a lost server and a kill, and sends no password", async ({
	phone,
	page,
}) => {
	await phone.start();
	await phone.scanPhotoOf("WIFI:T:WPA;S:Harbour Cafe;P:hunter2secret;;");
	await phone.closeSheet();
	await phone.tab("Assistant").click();

	await phone.field("Your question").fill("?".repeat(501));
	await expect(phone.text("Too long: 501 of 500 characters.")).toBeVisible();
	await expect(phone.button("Send")).toBeDisabled();
	await phone.field("Your question").fill("What is the cafe's Wi-Fi password?");
	await phone.setOffline(true);
	await expect(phone.text("You’re offline")).toBeVisible();
	await expect(phone.button("Send")).toBeDisabled();
	await phone.setOffline(false);

	await page.route("**/ai/ask", (route) => route.abort());
	await phone.button("Send").click();
	await phone.button("Allow").click();
	await expect(phone.text("The server can’t be reached")).toBeVisible();

	await page.route("**/ai/ask", () => {});
	await phone.button("Retry").click();
	await expect(phone.text("Looking through your library…")).toBeVisible();
	await page.reload();
	await page.unrouteAll();
	await phone.tab("Assistant").click();
	await expect(phone.text("This question wasn’t answered.")).toBeVisible();

	const [request] = await Promise.all([
		page.waitForRequest("**/ai/ask"),
		phone.button("Retry").click(),
	]);
	expect(request.postData()).toContain("Harbour Cafe");
	expect(request.postData()).not.toContain("hunter2secret");
	await expect(phone.text("Passwords stay on your phone")).toBeVisible();
	await expect(phone.text("What is the cafe's")).toHaveCount(1);

	for (let asked = 0; asked < 5; asked++) {
		await ask(phone, "Any plumbers?");
		await expect(phone.field("Your question")).toHaveValue("");
	}
	await ask(phone, "How many scans?");
	await expect(phone.text("Total: 1")).toBeInViewport();
	await page.reload();
	await phone.tab("Assistant").click();
	await expect(phone.text("Total: 1")).toBeInViewport();
	await phone.button("Harbour Cafe").last().click();
	await expect(phone.button("Add to collection")).toBeVisible();
});
