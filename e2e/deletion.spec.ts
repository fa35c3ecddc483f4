import { strFromU8, unzipSync } from "fflate";
import { fillLibrary } from "./support/fill-library";
import { expect, test } from "./support/test";
import { tracesOnPhone, tracesOnServer } from "./support/traces";

const CANARY = "Zebrafinch";

test("acceptance 12: deleting from the paywall leaves no trace on the phone or the server", async ({
	phone,
	page,
}) => {
	await phone.start();
	await fillLibrary(phone, CANARY);
	await phone.letSubscriptionLapse();
	await expect(phone.button("Subscribe")).toBeVisible();
	await phone.setSwitches({ storeDown: true });
	await page.reload();

	await phone.button("Delete account").click();
	await expect(phone.text(phone.email)).toBeVisible();
	await phone.button("Manage subscription").click();
	await expect
		.poll(() => phone.openedUrls)
		.toEqual([expect.stringContaining("/subscriptions")]);

	const zip = await phone.receiveShare(() =>
		phone.button("Export everything first").click(),
	);
	const entries = unzipSync(zip.bytes);
	const records = JSON.parse(strFromU8(entries["library.json"]));
	for (const table of [
		"scans",
		"documents",
		"drafts",
		"codes",
		"contacts",
		"collections",
		"chat_messages",
	])
		expect(JSON.stringify(records[table])).toContain(CANARY);
	for (const name of ["contacts.vcf", "contacts.csv", "history.csv"])
		expect(strFromU8(entries[name])).toContain(CANARY);
	expect(Object.keys(entries)).toEqual(
		expect.arrayContaining([
			records.codes[0].logoPath,
			expect.stringMatching(/code-\d+\.png$/),
			records.documents[0].pdfPath,
			...records.documents[0].pageImagePaths,
			records.draft_pages[0].photoPath,
			records.contacts[0].cardImagePath,
		]),
	);

	await phone.setOffline(true);
	await phone.button("Delete account").click();
	await phone.button("Delete for good").click();
	await expect(phone.text("Nothing was removed from this phone")).toBeVisible();
	expect(await tracesOnPhone(phone, CANARY)).toEqual(
		expect.arrayContaining([
			expect.stringContaining("sqlite"),
			expect.stringContaining(".zip"),
		]),
	);
	expect(await tracesOnPhone(phone, phone.email)).not.toEqual([]);
	expect(await tracesOnServer(phone, phone.email)).toContain("users");

	await phone.setOffline(false);
	await phone.button("Retry").click();
	await expect(
		phone.text("Your account and its data are deleted"),
	).toBeVisible();
	for (const text of [
		CANARY,
		CANARY.toLowerCase(),
		phone.email,
		"/phone-files/",
		"keychain",
	]) {
		expect(
			[
				...(await tracesOnPhone(phone, text)),
				...(await tracesOnServer(phone, text)),
			],
			text,
		).toEqual([]);
	}

	await page.reload();
	await phone.signIn();
	await phone.button("Delete account").click();
	await expect(phone.text(/^0$/)).toHaveCount(4);
});

test("a second phone keeps its library until its owner exports or erases it", async ({
	phone,
	secondPhone,
}) => {
	secondPhone.email = phone.email;
	await secondPhone.start();
	await secondPhone.scanPhotoOf(CANARY);

	await phone.install();
	await phone.signIn();
	await phone.tab("Profile").click();
	await phone.button("Settings").click();
	await phone.button("Delete account").click();
	await expect(phone.button("Export everything first")).toBeVisible();
	await phone.button("Delete account").click();
	await phone.button("Delete for good").click();
	await expect(phone.button("Continue with email")).toBeVisible();

	secondPhone.expectFailedRequests();
	await secondPhone.leaveAndReturn();
	await expect(secondPhone.text("This account was deleted")).toBeVisible();
	const zip = await secondPhone.receiveShare(() =>
		secondPhone.button("Export all").click(),
	);
	expect(strFromU8(unzipSync(zip.bytes)["history.csv"])).toContain(CANARY);
	await secondPhone.button("Erase from this phone").click();
	await secondPhone.button("Erase for good").click();
	await expect(secondPhone.text("was erased from this phone")).toBeVisible();
	expect(await tracesOnPhone(secondPhone, CANARY)).toEqual([]);
});
