import { drawCard } from "@/dev/samples/cards";
import { PAGE_SAMPLES } from "@/dev/samples/pages";
import { photoOfCodes, toPng } from "./support/pictures";
import { expect, test } from "./support/test";

/** Gives the next request to `path` this answer, as a proxy or a Wi-Fi login page would. */
function answerOnce({ page, addresses }, path, status) {
	const headers = { "Access-Control-Allow-Origin": "*" };
	return page.route(
		`${addresses.serverUrl}${path}`,
		(route) => route.fulfill({ status, headers, body: "<h1>Hotel Wi-Fi</h1>" }),
		{ times: 1 },
	);
}

test("each screen that calls the server explains a failing or nonsense reply, and recovers", async ({
	phone,
}) => {
	async function expectThenRetry(message) {
		await expect(phone.text(message)).toBeVisible();
		await phone.button("Retry").click();
	}
	phone.expectFailedRequests();
	await answerOnce(phone, "/auth/methods", 200);
	await phone.install();
	await expectThenRetry("reply made no sense");

	await answerOnce(phone, "/auth/email", 502);
	await phone.button("Continue with email").click();
	await phone.field("Email address").fill(phone.email);
	await phone.button("Send code").click();
	await expectThenRetry("The server is unavailable");

	await answerOnce(phone, "/auth/session", 200);
	await phone.field("Sign-in code").waitFor();
	await phone.field("Sign-in code").fill(await phone.mailedCode());
	await phone.button("Sign in").click();
	await expectThenRetry("reply made no sense");

	await answerOnce(phone, "/me/entitlement", 401);
	await phone.button("Start free trial").click();
	await expectThenRetry("reply made no sense");

	await answerOnce(phone, "/ai/card*", 200);
	await phone.choice("Card").click();
	await phone.pickPhotos(
		() => phone.button("From photo").click(),
		await toPng(drawCard("Amara Okafor")),
	);
	await phone.button("Allow").click();
	await expectThenRetry("This card couldn’t be read");
	await expect(phone.field("Name")).toHaveValue("Amara Okafor");
	expect((await phone.switches()).subscription.trial).toBe(true);
});

test("a full disk loses nothing typed, and a double tap saves once", async ({
	phone,
}) => {
	async function saveOnFullDiskThenTwice() {
		await phone.setSwitches({ diskFull: true });
		await phone.button("Save").click();
		await expect(phone.text("storage is full").first()).toBeVisible();
		await phone.setSwitches({ diskFull: false });
		await phone.button("Save").evaluate((button) => {
			button.click();
			button.click();
		});
	}
	await phone.start();
	await phone.openLibrary("Contacts");
	await phone.button("Add by hand").click();
	await phone.field("Name").fill("Ravi Sethi");
	await saveOnFullDiskThenTwice();
	await expect(phone.button(/Ravi Sethi/)).toHaveCount(1);

	await phone.choice("Collections").click();
	await phone.button("New collection").click();
	await phone.field("Collection name").fill("Fair");
	await saveOnFullDiskThenTwice();
	await expect(phone.button(/Fair/)).toHaveCount(1);

	await phone.tab("Scan").click();
	await phone.setSwitches({ diskFull: true });
	await phone.pickPhotos(
		() => phone.button("From photo").click(),
		await photoOfCodes(["Ticket"]),
	);
	await expect(phone.text("storage is full")).toBeVisible();
});

test("a relaunch in the middle of saving a PDF keeps the draft, and it is saved once", async ({
	phone,
	page,
}) => {
	await phone.start();
	await phone.choice("Document").click();
	await phone.pickPhotos(
		() => phone.button("From photo").click(),
		await toPng(PAGE_SAMPLES["lease-page-1"]()),
	);
	await phone.field("Name").fill("Lease");

	const printing = `${phone.addresses.controlsUrl}/print*`;
	await page.route(printing, () => undefined, { times: 1 });
	await Promise.all([
		page.waitForRequest(printing),
		phone.button(/^Save PDF/).click(),
	]);
	await page.reload();

	await phone.button(/^Unsaved document/).click();
	await phone.button(/^Save PDF/).click();
	await expect(phone.button("Share PDF")).toBeVisible({ timeout: 60_000 });
	await phone.button("Back").click();
	await phone.openLibrary("Documents");
	await expect(phone.button(/^Lease/)).toHaveCount(1);
});
