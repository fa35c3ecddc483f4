import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { createAutoCapture } from "@/core/pages/auto-capture";
import { PAPERS } from "@/core/pages/paper";
import { loadHeadlessSkia } from "@/dev/pages/headless-skia";
import { overlap } from "@/dev/pages/overlap";
import { drawDesk, drawScene, SHADOW } from "@/dev/samples/pages";
import { createDarkroom } from "./darkroom";

let darkroom: ReturnType<typeof createDarkroom>;
beforeAll(async () => {
	darkroom = createDarkroom(await loadHeadlessSkia());
});

const photograph = (svg) =>
	sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();

describe("finding the page", () => {
	test.each([
		["on a dark desk", {}],
		["turned by 40°", { degrees: 40, scale: 0.8 }],
		["on a desk that differs only in tint", { desk: "#f8f4e6" }],
		["on a pale pink desk", { desk: "#fcebf4" }],
		["under a shadow", { above: SHADOW }],
		[
			"under a thumb",
			{ above: '<ellipse cx="110" cy="900" rx="130" ry="60" fill="#c89070"/>' },
		],
		[
			"under a cable",
			{ above: '<path d="M0 500L900 800" stroke="#111" stroke-width="14"/>' },
		],
		[
			"with a corner out of the frame",
			{ degrees: 15, centre: { x: 370, y: 740 } },
		],
		[
			"with a dark band",
			{ onSheet: '<rect y="110" width="595" height="130"/>' },
		],
	])("%s", async (_, scene) => {
		const { svg, corners } = drawScene(scene);
		expect(
			overlap(darkroom.findPage(await photograph(svg)).corners, corners),
		).toBeGreaterThan(0.98);
	});

	test("the corners of a sheet with curled sides are its own", async () => {
		const sheet =
			'<path d="M150 300H750Q710 750 750 1200H150Q190 750 150 300" fill="#f2f2f4"/>';
		const { corners } = darkroom.findPage(
			await photograph(drawDesk("#7a5a3c", sheet)),
		);
		for (const [index, x] of [150, 750, 750, 150].entries())
			expect(Math.abs(corners[index].x * 900 - x)).toBeLessThan(6);
	});

	test.each([
		["a bare desk", ""],
		["a plate", '<circle cx="450" cy="800" r="330" fill="#eee"/>'],
		["a table's edge", '<path d="M0 0H900V500L0 700Z" fill="#ddd"/>'],
	])("%s is no page", async (_, content) => {
		expect(
			darkroom.findPage(await photograph(drawDesk("#7a5a3c", content))),
		).toBeNull();
	});

	test("follows the photo's EXIF orientation", async () => {
		const { svg, corners } = drawScene();
		const sideways = await sharp(await photograph(svg))
			.rotate(-90)
			.withMetadata({ orientation: 6 })
			.toBuffer();
		expect(
			overlap(darkroom.findPage(sideways).corners, corners),
		).toBeGreaterThan(0.98);
	});

	test("refuses a file that is no picture", () => {
		expect(() => darkroom.findPage(Buffer.from("a lease"))).toThrow();
	});
});

describe("the printed page", () => {
	const { svg, corners } = drawScene({
		above: SHADOW,
		onSheet:
			'<rect x="60" y="660" width="200" height="130" fill="#909090"/><path d="M290 700H390" stroke="#c4c4c4" stroke-width="3"/><path d="M290 740H390" stroke="#e2e2e4" stroke-width="3"/>',
	});

	async function print(filter, maxBytes = Infinity) {
		const jpeg = darkroom.makePage(
			await photograph(svg),
			{ corners, turns: 0 },
			{ filter, paper: PAPERS.a4, maxBytes },
		);
		const data = await sharp(jpeg)
			.resize(595, 842, { fit: "fill" })
			.raw()
			.toBuffer();
		return {
			jpeg,
			at: (x, y) => [...data.subarray((y * 595 + x) * 3).subarray(0, 3)],
		};
	}

	test("Colour whitens lit and shaded paper, and keeps pencil, faded print, a stamp and a photo", async () => {
		const { at } = await print("colour");
		expect(
			Math.min(...at(300, 30), ...at(300, 815), ...at(25, 500)),
		).toBeGreaterThan(248);
		expect(at(340, 700)[1]).toBeLessThan(215);
		expect(at(340, 740)[1]).toBeLessThan(246);
		expect(at(470, 682)[0] - at(470, 682)[1]).toBeGreaterThan(150);
		expect(Math.abs(at(160, 725)[1] - 0x90)).toBeLessThan(35);
	});

	test("Grey drops colour, B&W drops shades, and Original keeps the shadow", async () => {
		const [red, green] = (await print("grey")).at(470, 682);
		expect(Math.abs(red - green)).toBeLessThan(3);
		expect((await print("black_white")).at(160, 725)[1]).toBeLessThan(10);
		expect((await print("original")).at(300, 815)[1]).toBeLessThan(140);
	});

	test("gives up quality to fit its share of the PDF", async () => {
		const share = (await print("colour")).jpeg.length * 0.7;
		expect((await print("colour", share)).jpeg.length).toBeLessThan(share);
	});
});

describe("auto-capture", () => {
	/** For each scene, shown for `glances` preview shots, how often the shutter fires. */
	async function shotsOf(scenes, glances = 6) {
		const autoCapture = createAutoCapture();
		const shots = [];
		let now = 0;
		for (const scene of scenes) {
			const glance =
				scene && darkroom.glance(await photograph(drawScene(scene).svg));
			let count = 0;
			for (let i = 0; i < glances; i++) {
				now += 400;
				if (!autoCapture.observe(glance, now)) continue;
				autoCapture.markTaken();
				count++;
			}
			shots.push(count);
		}
		return shots;
	}

	test("fires once for a page, even if it is moved or shaded", async () => {
		expect(
			await shotsOf([{}, { degrees: 8, scale: 0.9 }, { above: SHADOW }]),
		).toEqual([1, 0, 0]);
	});

	test("fires again for a new page in the same place, and after an empty desk", async () => {
		expect(
			await shotsOf([{}, { page: 2 }, { page: 3 }, null, { page: 3 }]),
		).toEqual([1, 1, 1, 0, 1]);
	});

	test("waits while the page moves", async () => {
		expect(
			await shotsOf(
				[0, 6, 12, 6].map((degrees) => ({ degrees })),
				2,
			),
		).toEqual([0, 0, 0, 0]);
	});
});
