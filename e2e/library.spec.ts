import { expect, test } from "./support/test";

test("acceptance 10: deleting a scan lowers its collection's count", async ({
	phone,
	page,
}) => {
	await phone.start();
	await phone.scanPhotoOf("Café menu");
	await phone.addToNewCollection("Work");
	await phone.closeSheet();
	await phone.scanPhotoOf("https://example.com/");
	await phone.closeSheet();

	await phone.openLibrary("History");
	await phone.button("Filters").click();
	await phone.choice("Link").click();
	await phone.choice("Today").click();
	await phone.button("Done").click();
	await expect(phone.button(/example\.com|Café menu/)).toHaveText([
		/example\.com/,
	]);
	await phone.field("Search").fill("CAFE");
	await phone.button("Show everything").click();

	await phone.choice("Collections").click();
	await phone.button(/Work.*1 item/).click();
	await phone.button("Add items").click();
	await page.getByRole("checkbox", { name: /example\.com/ }).click();
	await phone.button("Done").click();
	await phone.button("Back").click();
	await phone.button(/Work.*2 items/).click();
	await phone.button(/Café menu/).click();
	await phone.button("Delete").click();
	await phone.button("Back").click();
	await expect(phone.button(/Work.*1 item/)).toBeVisible();

	await phone.tab("Profile").click();
	await expect(phone.text("1 day")).toBeVisible();
	await expect(phone.text("Unlocked")).toHaveCount(1);
});
