import sharp from "sharp";
import { PAGE_SAMPLES } from "@/dev/samples/pages";
import { leasePagesIn, readPdf } from "@/test/support/pdf";
import { expect, test } from "./support/test";

const photoOf = async (sample) =>
	sharp(Buffer.from(await PAGE_SAMPLES[sample]()))
		.png()
		.toBuffer();

async function centreOf(locator) {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

async function drag({ page }, locator, to) {
	await locator.hover();
	await page.mouse.down();
	await page.waitForTimeout(600);
	await page.mouse.move(to.x, to.y, { steps: 8 });
	await page.mouse.up();
}

async function saveAndShare(phone) {
	await phone.button(/^Save PDF/).click();
	await phone.button("Share PDF").waitFor({ timeout: 60_000 });
	return phone.receiveShare(() => phone.button("Share PDF").click());
}

test("acceptance 7: three scanned pages are shared as a PDF in their new order", async ({
	phone,
}) => {
	await phone.start();
	await phone.choice("Document").click();
	for (const number of [1, 2, 3]) {
		await phone.showCamera(`lease-page-${number}`);
		await expect(phone.button(`Done · ${number}`)).toBeVisible({
			timeout: 20_000,
		});
		await expect(phone.text("Ready for the next page")).toBeVisible();
	}
	await phone.button("Done · 3").click();
	await phone.field("Name").fill("Lease: Harbour/Street");

	const third = await phone.button("Page 3").elementHandle();
	await drag(
		phone,
		phone.button("Page 3"),
		await centreOf(phone.button("Page 1")),
	);
	await expect.poll(() => third.getAttribute("aria-label")).toBe("Page 1");
	await phone.button("Page 2").click();
	await phone.button("Move later").click();
	await expect(phone.text("Page 3 of 3")).toBeVisible();

	await phone.page.reload();
	await phone.button(/^Unsaved document/).click();
	const shared = await saveAndShare(phone);
	expect(shared.name).toMatch(/^Lease[^:/]+Street\.pdf$/);
	expect(await leasePagesIn(shared.bytes)).toEqual([3, 2, 1]);
	await expect(phone.text(/^3 pages · \d+ kB/)).toBeVisible();

	await phone.button("More").click();
	await phone.button("Rename").click();
	await phone.field("Name").fill("Signed lease");
	await phone.button("Save").click();
	await phone.button("Back").click();
	await phone.tab("Library").click();
	await phone.text(/^Documents$/).click();
	await phone.button(/^Signed lease/).click();
	await phone.button("More").click();
	await phone.button("Delete").click();
	await expect(phone.text("Delete this document?")).toBeVisible();
	await phone.button("Delete").click();
	await expect(phone.tab("Library")).toBeVisible();
	await expect(phone.text("Signed lease")).toHaveCount(0);
});

test("a draft from photos survives edits, a lapse and a full disk", async ({
	phone,
}) => {
	await phone.start();
	await phone.choice("Document").click();
	await phone.pickPhotos(
		() => phone.button("From photo").click(),
		await photoOf("lease-page-1"),
		await photoOf("empty-desk"),
		await photoOf("lease-page-2"),
	);
	await phone.button("Page 2, check the corners").click();
	await phone.button("Adjust corners").click();
	await expect(
		phone.text(/^No page was found, so this is the whole photo/),
	).toBeVisible();

	const opposite = await centreOf(phone.button("Bottom right corner"));
	const start = await centreOf(phone.button("Top left corner"));
	await drag(phone, phone.button("Top left corner"), opposite);
	const stopped = await centreOf(phone.button("Top left corner"));
	expect(stopped.x).toBeGreaterThan(start.x + 20);
	expect(stopped.x).toBeLessThan((start.x + opposite.x) / 2);
	await phone.button("Whole photo").click();
	await phone.button("Rotate").click();
	await phone.button("Keep").click();

	await phone.button("Page 2").click();
	await phone.button("Delete").click();
	await expect(phone.text("2 of 50 pages")).toBeVisible();
	await phone.button("Undo").click();
	await expect(phone.text("3 of 50 pages")).toBeVisible();

	await phone.showCamera("lease-page-3");
	await phone.button("Page 1").click();
	await phone.button("Retake").click();
	await expect(phone.text("Retaking page 1")).toBeVisible();
	await expect(phone.text("3 of 50 pages")).toBeVisible({ timeout: 20_000 });

	await phone.letSubscriptionLapse();
	await phone.button(/^Subscribe/).click();
	await phone.button(/^Unsaved document/).click();

	await phone.setSwitches({ diskFull: true });
	await phone.button("Save PDF · 3 pages").click();
	await expect(phone.text(/storage is full/)).toBeVisible();
	await phone.setSwitches({ diskFull: false });
	await phone.button("Discard document").click();
	await phone.button("Cancel").click();

	const { bytes } = await saveAndShare(phone);
	expect(await leasePagesIn(bytes)).toEqual([3, null, 2]);
	const turned = await sharp((await readPdf(bytes))[1].pictures[0]).metadata();
	expect([turned.width, turned.height]).toEqual([1600, 900]);
});

test("a relaunch at any step loses no page", async ({ phone, page }) => {
	async function relaunchAndExpect(count) {
		await page.reload();
		await phone.button(/^Unsaved document/).click();
		await expect(phone.text(RegExp(`^${count} of 50 pages`))).toBeVisible();
	}
	await phone.start();
	await phone.choice("Document").click();
	await page.getByLabel("Auto-capture").click();
	await phone.showCamera("lease-page-1");
	await phone.button("Take photo").click();
	await phone.button("Done · 1").waitFor();
	await phone.showCamera("empty-desk");
	await phone.button("Take photo").click();
	await phone.button("Rotate").click();
	await phone.button("Keep").click();
	await relaunchAndExpect(2);

	await phone.showCamera("lease-page-1");
	await phone.button("Page 1").click();
	await phone.button("Retake").click();
	await phone.showCamera("lease-page-1");
	await phone.button("Take photo").click();
	await relaunchAndExpect(2);

	await phone.button("Page 1").click();
	await phone.button("Delete").click();
	await phone.text("1 of 50 pages").waitFor();
	await phone.button("Undo").click();
	await phone.text("2 of 50 pages").waitFor();
	await relaunchAndExpect(2);

	await phone.button("Add page").click();
	await phone.pickPhotos(
		() => phone.button("From photo").click(),
		...Array(3).fill(await photoOf("lease-page-3")),
	);
	await phone
		.text(/^Done · [345]|^5 of 50/)
		.first()
		.waitFor();
	await relaunchAndExpect("[345]");

	const { bytes } = await saveAndShare(phone);
	expect((await leasePagesIn(bytes)).slice(0, 3)).toEqual([1, null, 3]);
});
