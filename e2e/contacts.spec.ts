import { ERROR_STATUS } from "@/contract/errors";
import { readCsv, readWithVcf } from "@/test/support/contact-readers";
import { expect, test } from "./support/test";

async function photographCard(phone) {
	await phone.choice("Card").click();
	await expect(phone.button("Take photo")).toBeEnabled();
	await phone.showCamera("business-card");
	await phone.button("Take photo").click();
}

test("acceptance 4: a photographed card fills the fields and goes to the phone's contacts", async ({
	phone,
}) => {
	await phone.start();
	await photographCard(phone);
	await phone.button("Allow").click();
	await expect(phone.field("Name")).toHaveValue("Amara Okafor");
	await expect(phone.field("Company")).toHaveValue("Northgate Bank");
	await expect(phone.field("Title")).toHaveValue("Risk Manager");
	await expect(phone.field("Phone")).toHaveValue("+44 20 7946 0123");
	await expect(phone.field("Email")).toHaveValue("amara@northgate.example");
	await expect(phone.field("Address")).toHaveValue(
		"12 Harbour Street, London EC2A 4NE",
	);

	await phone.setSwitches({ contactsDenied: true });
	await phone.button("Save to phone contacts").click();
	await expect(phone.text("The contact is kept in the app")).toBeVisible();
	await phone.button("Not now").click();

	await phone.setSwitches({ contactsDenied: false });
	await phone.openLibrary("Contacts");
	await phone.button(/Amara Okafor/).click();
	await phone.button("Save to phone contacts").dblclick();
	await expect(phone.button("In your phone contacts")).toBeDisabled();
	expect((await phone.switches()).savedContacts).toMatchObject([
		{
			givenName: "Amara",
			familyName: "Okafor",
			company: "Northgate Bank",
			phones: [{ number: "+44 20 7946 0123" }],
		},
	]);
});

test("acceptance 5: a card captured offline is pending, and fills in on reconnecting", async ({
	phone,
	page,
}) => {
	await phone.start();
	const uploads = [];
	page.on(
		"request",
		(request) => request.url().includes("/ai/card") && uploads.push(request),
	);
	await photographCard(phone);
	await phone.button("Not now").click();
	await expect(phone.text("This card hasn’t left your phone")).toBeVisible();
	await phone.button("Retake").click();

	await phone.setOffline(true);
	await photographCard(phone);
	await phone.button("Allow").click();
	await expect(phone.text("will be read when you reconnect")).toBeVisible();
	await phone.button("Save to app").click();
	await phone.openLibrary("Contacts");
	await phone.button("Export").click();
	await expect(
		phone.text("1 card hasn’t been read yet and is left out"),
	).toBeVisible();
	await phone.closeSheet();
	await phone.button(/Waiting to be read/).click();
	await phone.button("Edit").click();
	await phone.field("Title").fill("Typed by hand");
	expect(uploads).toEqual([]);

	await phone.setOffline(false);
	await expect(phone.field("Name")).toHaveValue("Amara Okafor");
	await expect(phone.field("Title")).toHaveValue("Typed by hand");
});

test("acceptance 6: two contacts export as CSV, and a selection, a search and a collection as vCard", async ({
	phone,
}) => {
	const share = () =>
		phone.receiveShare(() => phone.button(/^Share contacts-/).click());
	const sharedNames = async () =>
		readWithVcf((await share()).bytes.toString()).map(
			(contact) => contact.name,
		);
	await phone.start();
	await phone.scanPhotoOf("MECARD:N:Brandt,Jonas;TEL:030123456;;");
	await phone.button("Save contact").click();
	await phone.button("Save").click();

	await phone.openLibrary("Contacts");
	await phone.button("Add by hand").click();
	await phone.field("Phone").fill("123");
	await phone.button("Save").click();
	await expect(phone.text("Enter a name or a company")).toBeVisible();
	await expect(phone.text("5 to 20 digits")).toBeVisible();
	await phone.field("Name").fill(" ليلى الحداد ");
	await phone.field("Company").fill("=Najm; Sons");
	await phone.field("Phone").fill("+٤٩ ٣٠ ١٢٣٤٥٦");
	await expect(phone.text("You may have this contact already")).toBeVisible();
	await phone.button("Add another phone").click();
	await phone.field("Phone 2").fill("040 555 0124");
	await phone.button("Back").click();
	await phone.button("Keep editing").click();
	await phone.button("Save").click();

	await phone.button("Export").click();
	await expect(phone.text("Export 2 contacts")).toBeVisible();
	await phone.choice(/CSV/).click();
	const csv = await share();
	expect(csv.name).toMatch(/^contacts-\d{4}-\d\d-\d\d\.csv$/);
	expect([...csv.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
	expect(readCsv(csv.bytes)).toEqual([
		{
			name: "Jonas Brandt",
			company: "",
			title: "",
			phone: "\t030123456",
			email: "",
			address: "",
		},
		{
			name: "ليلى الحداد",
			company: "'=Najm; Sons",
			title: "",
			phone: "\t+49 30 123456; 040 555 0124",
			email: "",
			address: "",
		},
	]);

	await phone.button("Select").click();
	await phone.button("Select all").click();
	await expect(phone.text("2 selected")).toBeVisible();
	await phone.page.getByRole("checkbox", { name: /Jonas/ }).click();
	await phone.button("Export").click();
	expect(await sharedNames()).toEqual(["ليلى الحداد"]);
	await phone.button("Cancel").click();

	await phone.field("Search").fill("BRÄND");
	await phone.button("Export").click();
	expect(await sharedNames()).toEqual(["Jonas Brandt"]);

	await phone.button("Clear search").click();
	await phone.button(/ليلى/).click();
	await phone.addToNewCollection("Fair");
	await phone.button("Back").click();
	await phone.openLibrary("Collections");
	await phone.button(/Fair/).click();
	await phone.button("More").click();
	await phone.button("Export contacts").click();
	expect(await sharedNames()).toEqual(["ليلى الحداد"]);
});

test("a card that the server cannot take yet says why, offers Retry, and is read later", async ({
	phone,
	page,
}) => {
	await phone.start();
	phone.expectFailedRequests();
	await page.route("**/ai/card*", (route) =>
		route.fulfill({
			status: ERROR_STATUS.busy,
			headers: { "Access-Control-Allow-Origin": "*" },
			json: { error: { code: "busy", message: "" } },
		}),
	);
	await photographCard(phone);
	await phone.button("Allow").click();
	await expect(phone.text("The server is busy")).toBeVisible();
	const retried = page.waitForRequest("**/ai/card*");
	await phone.button("Retry").click();
	await retried;
	await page.unrouteAll({ behavior: "wait" });
	await expect(phone.field("Name")).toHaveValue("Amara Okafor");
});
