import { CODE_SAMPLES, drawCodes } from "@/dev/samples/codes";
import { toPng } from "./support/pictures";
import { expect, test } from "./support/test";

const resultSheet = (page) => page.getByRole("dialog", { name: "Scan result" });

async function closeResult(page) {
	await expect(async () => {
		await page.mouse.click(195, 8);
		await expect(resultSheet(page)).toBeHidden({ timeout: 2000 });
	}).toPass();
}

async function scanPhoto(phone, picture) {
	await phone.pickPhotos(
		() => phone.button("From photo").click(),
		await picture,
	);
}

test("acceptance 2: a link is previewed with its warning, opens nothing, and is saved once", async ({
	phone,
	page,
}) => {
	await phone.start();
	const sheet = resultSheet(page);
	await phone.showCamera("code-link-not-https");
	await expect(sheet.getByText("http://example.test/a")).toBeVisible();
	await expect(sheet.getByText("Not encrypted")).toBeVisible();
	await expect(phone.button("Open")).toBeVisible();

	// The code stays in view, for longer than the three seconds in which repeats are ignored anyway.
	await closeResult(page);
	await page.waitForTimeout(3500);
	await expect(sheet).toBeHidden();
	await phone.showCamera(null);
	await page.reload();
	await phone.tab("Library").click();
	await expect(phone.button(/^example\.test/)).toHaveCount(1);

	const requests = [];
	page.on("request", (request) => requests.push(request.url()));
	await phone.button(/^example\.test/).click();
	await sheet.getByRole("switch", { name: "Favourite" }).click();
	await expect(sheet.getByRole("switch", { name: "Favourite" })).toBeChecked();
	await expect(sheet.getByText("Not encrypted")).toBeVisible();
	expect([...requests, ...phone.openedUrls]).toEqual([]);

	await phone.button("Open").click();
	await expect.poll(() => phone.openedUrls).toEqual(["http://example.test/a"]);

	await phone.button("Delete").click();
	await expect(phone.button(/^example\.test/)).toHaveCount(0);
	await phone.button("Undo").click();
	await expect(phone.button(/^example\.test.*Favourite.*Caution/)).toHaveCount(
		1,
	);
});

test("a danger asks again or cannot be opened, a password is masked, and a batch shows no sheet", async ({
	phone,
	page,
	context,
}) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await phone.start();
	const sheet = resultSheet(page);

	await phone.showCamera("code-link-deceptive");
	await expect(sheet.getByText("This is not city.example")).toBeVisible();
	await phone.button("Open anyway…").click();
	await expect(phone.text("Open meter-fees.test?")).toBeVisible();
	await phone.button("Cancel").click();
	await closeResult(page);

	await phone.showCamera(await toPng(drawCodes(["javascript:alert(1)"])));
	await expect(sheet.getByText("Quadrel won’t open this")).toBeVisible();
	await expect(sheet.getByRole("button", { name: /Open/ })).toHaveCount(0);
	await closeResult(page);
	expect(phone.openedUrls).toEqual([]);

	await phone.showCamera("code-wifi");
	await phone.button("Copy password").click();
	await expect(phone.button("Copied")).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
		"plum-tree-42",
	);
	await expect(sheet).not.toContainText("plum");
	await phone.button("Show").click();
	await expect(sheet.getByText("plum-tree-42")).toHaveCount(2);
	await phone.showCamera(null);
	await closeResult(page);

	await page.getByRole("switch", { name: "Batch mode" }).click();
	await phone.showCamera(
		await toPng(
			drawCodes(["Shelf 1"], ["BIN-7", "Code39"], ["Shelf 2", "DataMatrix"]),
		),
	);
	await expect(phone.text("3 codes saved to History")).toBeVisible();
	await expect(sheet).toBeHidden();
});

test("acceptance 3: photos are scanned, even with the camera denied", async ({
	phone,
	page,
}) => {
	await phone.start();
	await phone.setSwitches({ cameraDenied: true });
	await page.reload();
	await expect(phone.button("Open Settings")).toBeVisible();
	const sheet = resultSheet(page);

	await scanPhoto(phone, toPng(CODE_SAMPLES["code-product"]()));
	await expect(sheet.getByRole("heading", { name: "Product" })).toBeVisible();
	await expect(sheet).toContainText("EAN-13");
	await expect(sheet).toContainText("2001234567893");
	await closeResult(page);

	const whiteOnClear = (await drawCodes(["First"], ["Second"]))
		.replace(/<rect[^>]*>/g, "")
		.replaceAll("#0b1020", "#fff");
	await scanPhoto(phone, toPng(whiteOnClear));
	await phone.button(/^Second/).click();
	await expect(sheet).toContainText("Second");
	await closeResult(page);
	await phone.button("Save all to History").click();

	await scanPhoto(phone, toPng(drawCodes()));
	await expect(phone.text("No code found")).toBeVisible();
	await phone.pickPhotos(
		() => phone.button("Choose another photo").click(),
		Buffer.from("not a picture"),
	);
	await expect(
		page.getByRole("dialog", { name: "This file can’t be opened" }),
	).toContainText("photo-1.png");
	await phone.button("Cancel").click();

	await phone.tab("Library").click();
	await expect(phone.button(/^(First|Second|2001234567893)/)).toHaveCount(3);
});
