// The whole ladder on the real zxing-wasm, over drawn pictures.
import fc from "fast-check";
import QRCode from "qrcode";
import { expect, test } from "vitest";
import { prepareZXingModule } from "zxing-wasm/reader";
import { blurred, inverted } from "@/core/decoding/filters";
import { blankGray, remapped } from "@/core/decoding/gray";
import { findCodes } from "@/core/decoding/ladder";
import { WASM_BASE64 } from "./wasm.generated";
import { zxingPass } from "./zxing-pass";

prepareZXingModule({
	overrides: { wasmBinary: Buffer.from(WASM_BASE64, "base64") },
});

const EAN = "4006381333931";
const EAN_BARS =
	"10100011010100111010111101111010001001011001101010100001010000101000010111010010000101100110101";

const ean = (u, v) =>
	Math.abs(v) < 25 && EAN_BARS[Math.floor(u + 47.5)] === "1";

function qr(text) {
	const { modules } = QRCode.create(text);
	const half = modules.size / 2;
	return (u, v) =>
		Math.abs(u) < half &&
		Math.abs(v) < half &&
		modules.get(Math.floor(v + half), Math.floor(u + half));
}

function scene(width, height, ...symbols) {
	const gray = blankGray(width, height);
	gray.data.fill(220);
	for (const {
		isDark,
		x = width / 2,
		y = height / 2,
		module = 4,
		degrees = 0,
	} of symbols) {
		const [cos, sin] = [Math.cos, Math.sin].map(
			(part) => part((degrees * Math.PI) / 180) / module,
		);
		for (let at = 0; at < gray.data.length; at++) {
			const dx = (at % width) - x;
			const dy = Math.floor(at / width) - y;
			if (isDark(dx * cos + dy * sin, dy * cos - dx * sin)) gray.data[at] = 30;
		}
	}
	return gray;
}

async function read(gray, options) {
	const draw = (box, scale) =>
		remapped(
			gray,
			Math.ceil(box.width * scale),
			Math.ceil(box.height * scale),
			({ x, y }) => ({
				x: box.left + x / scale,
				y: box.top + y / scale,
			}),
		);
	const codes = await findCodes(
		{ width: gray.width, height: gray.height, draw },
		zxingPass,
		options,
	);
	return codes.map(({ raw }) => raw);
}

test.each([
	["slanted", () => scene(640, 480, { isDark: ean, degrees: 42 })],
	["light on dark", () => inverted(scene(640, 480, { isDark: ean }))],
	[
		"out of focus",
		() =>
			blurred(blurred(scene(640, 480, { isDark: ean, degrees: 187 }), 7), 3),
	],
])(
	"a barcode that is %s needs the retries, and is read by them",
	async (_, draw) => {
		expect(await read(draw(), { quick: true })).toEqual([]);
		expect(await read(draw())).toEqual([EAN]);
	},
);

test("an easy code does not end the search for a hard one beside it", async () => {
	const picture = scene(
		900,
		700,
		{ isDark: qr("menu"), x: 120, y: 100 },
		{ isDark: ean, x: 560, y: 400, degrees: 40 },
	);
	expect(await read(picture)).toEqual(["menu", EAN]);
});

test("a small code at the end of a very long picture is read", async () => {
	const picture = scene(
		900,
		9000,
		{ isDark: qr("top"), y: 200, module: 9 },
		{ isDark: qr("end"), y: 8800, module: 2 },
	);
	expect(await read(picture)).toEqual(["top", "end"]);
});

test("random blurred stripes and a single pixel hold no code", async () => {
	const patterns = fc.sample(
		fc.array(fc.boolean(), { minLength: 95, maxLength: 95 }),
		{ seed: 3, numRuns: 2 },
	);
	for (const stripes of patterns) {
		const isDark = (u, v) => Math.abs(v) < 25 && stripes[Math.floor(u + 47.5)];
		expect(
			await read(blurred(scene(400, 240, { isDark, module: 3 }), 4)),
		).toEqual([]);
	}
	expect(await read(scene(1, 1))).toEqual([]);
});

test("the search stops when it is no longer wanted", async () => {
	let passes = 0;
	await read(scene(200, 200), { shouldGoOn: async () => ++passes < 2 });
	expect(passes).toBe(2);
});
