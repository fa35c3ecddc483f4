import { drawLogo } from "./support/pictures";
import { expect, test } from "./support/test";

test("acceptance 8: a Wi-Fi code with a logo scans back, and is shared, edited and deleted", async ({
	phone,
	page,
}) => {
	await phone.start();
	await phone.tab("Create").click();
	await phone.button(/^Wi-Fi/).click();
	await phone.field("Network name (SSID)").fill("Home;Net");
	await phone.button("Next").click();
	await expect(phone.text("Enter the password")).toBeVisible();
	await phone.field("Password").fill("open:sesame");
	await phone.button("Next").click();
	await phone.field("Foreground").fill("1447e6");
	await phone.choice("Dots").click();
	await phone.choice("Circle").click();
	await phone.pickPhotos(
		() => phone.button("Add logo").click(),
		await drawLogo(),
	);
	await expect(phone.button("Change logo")).toBeVisible();
	await expect(phone.text("Test scan passed · contrast 6.8:1")).toBeVisible();
	await phone.button("Save").click();

	await phone.button("Save to photos").click();
	await expect(phone.text("Saved to photos")).toBeVisible();
	const share = () => phone.receiveShare(() => phone.button("Share").click());
	const shared = await share();
	expect(shared.name).toMatch(/^Home.*Net\.png$/);
	expect((await phone.switches()).savedPhotos).toEqual([
		`data:image/png;base64,${shared.bytes.toString("base64")}`,
	]);

	await phone.button("Back").click();
	await phone.tab("Scan").click();
	await phone.showCamera(shared.bytes);
	await expect(
		page.getByRole("dialog").getByText("Home;Net", { exact: true }),
	).toBeVisible();
	await phone.showCamera(null);
	await phone.closeSheet();

	await phone.setSwitches({ photosDenied: true, diskFull: true });
	await phone.openLibrary("Codes");
	await phone
		.button(/^Home;Net/)
		.filter({ has: page.locator("img") })
		.click();
	await expect(phone.text("You can still share the code")).toBeVisible();
	await expect(phone.button("Save to photos")).toBeHidden();
	await phone.button("Edit").click();
	await phone.field("Network name (SSID)").fill("Guests");
	await phone.button("Next").click();
	await expect(phone.choice("Circle")).toBeChecked();
	await expect(phone.button("Change logo")).toBeVisible();
	await phone.button("Save").click();
	await expect(phone.text("storage is full")).toBeVisible();
	await phone.setSwitches({ diskFull: false });
	await phone.button("Save").click();
	await expect(phone.text(/^Guests$/)).toBeVisible();
	expect((await share()).bytes.equals(shared.bytes)).toBe(false);

	await phone.button("Delete").click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: "Delete" })
		.click();
	await expect(phone.choice("Codes")).toBeChecked();
	await expect(phone.button(/^(Guests|Home;Net)/)).toHaveCount(0);
});

test("acceptance 9: low contrast and overlong content are refused, and nothing typed is lost", async ({
	phone,
}) => {
	await phone.start();
	await phone.tab("Create").click();
	await phone.button(/^Text/).click();
	await phone.field("Text").fill("a".repeat(1201));
	await expect(phone.text("at most 1,200 characters")).toBeVisible();
	await phone.field("Text").fill("字".repeat(800));
	await expect(phone.text("take more room than others")).toBeVisible();
	await expect(phone.button("Next")).toBeDisabled();
	await phone.field("Text").fill("字".repeat(500));
	await phone.button("Next").click();

	await phone.pickPhotos(
		() => phone.button("Add logo").click(),
		await drawLogo(),
	);
	await expect(phone.text("too long for a code with a logo")).toBeVisible();
	await expect(phone.button("Save")).toBeDisabled();
	await phone.button("Remove logo").click();
	await expect(phone.button("Save")).toBeEnabled();

	await phone.field("Foreground").fill("#D3D3D3");
	await expect(
		phone.text("The contrast is 1.4:1, and scanners need at least 3:1"),
	).toBeVisible();
	await expect(phone.button("Save")).toBeDisabled();

	await phone.button("Back").click();
	await expect(phone.field("Text")).toHaveValue("字".repeat(500));
	await phone.button("Back").click();
	await phone.button("Keep editing").click();
	await phone.button("Next").click();
	await expect(phone.field("Foreground")).toHaveValue("#D3D3D3");
});
