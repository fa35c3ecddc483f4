// Real Skia draws each design, and the real zxing-wasm reads it.
import fc from "fast-check";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { QUIET_ZONE } from "@/core/designer/layout";
import { DOT_STYLES, EYE_STYLES, PLAIN_LOOK } from "@/core/designer/look";
import { buildMatrix } from "@/core/designer/matrix";
import { WASM_BASE64 } from "@/services/decoder/page/wasm.generated";
import { drawCode, toPngBytes } from "./draw-code";

vi.mock("@shopify/react-native-skia", async () =>
	(await import("@/dev/pages/headless-skia")).loadHeadlessSkia(),
);
prepareZXingModule({
	overrides: { wasmBinary: Buffer.from(WASM_BASE64, "base64") },
});

const redLogo = (width, height) =>
	sharp({ create: { width, height, channels: 3, background: "#f00" } })
		.png()
		.toBuffer();
const LOGO = await redLogo(200, 200);
const textOf = (length) =>
	fc.sample(fc.string({ minLength: length, maxLength: length }), {
		seed: length,
		numRuns: 1,
	})[0];

function draw(text, changes) {
	const look = { ...PLAIN_LOOK, ...changes };
	const matrix = buildMatrix(text, look.logo !== null);
	return { size: matrix.size, png: toPngBytes(drawCode(matrix, look)) };
}

async function expectToDecode(text, look) {
	const results = await readBarcodes(draw(text, look).png, {
		formats: ["QRCode"],
		textMode: "Plain",
	});
	expect
		.soft(
			results.map((result) => [result.text === text, result.ecLevel]),
			`${text.length} characters, logo: ${Boolean(look.logo)}`,
		)
		.toEqual([[true, look.logo ? "H" : "M"]]);
}

test.each(DOT_STYLES.flatMap((dots) => EYE_STYLES.map((eyes) => [dots, eyes])))(
	"%s dots with %s eyes decode, at level H with a logo and M without",
	async (dotStyle, eyeStyle) => {
		for (const text of [
			"a",
			"مرحبا, 世界 🙂 https://example.com/",
			textOf(1200),
		])
			for (const logo of [null, LOGO])
				await expectToDecode(text, { dotStyle, eyeStyle, logo });
	},
);

test("the palest colour that may be saved decodes", async () => {
	await expectToDecode(textOf(80), { fg: "#949494", dotStyle: "dots" });
});

test.each([
	[1, 200, 200],
	[60, 400, 50],
	[1200, 50, 400],
])(
	"%i characters keep a quiet zone, and a %i×%i logo within a fifth of the code",
	async (length, ...shape) => {
		const { size, png } = draw(textOf(length), {
			logo: await redLogo(...shape),
		});
		const { width } = await sharp(png).metadata();
		const extent = async (picture) => {
			const { info } = await sharp(picture)
				.trim()
				.toBuffer({ resolveWithObject: true });
			return Math.max(info.width, info.height);
		};
		const onlyRed = await sharp(png)
			.recomb([
				[1, -1, 0],
				[1, -1, 0],
				[1, -1, 0],
			])
			.toBuffer();
		const codeWidth = await extent(png);
		expect(codeWidth).toBe((width * size) / (size + 2 * QUIET_ZONE));
		expect(await extent(onlyRed)).toBeLessThanOrEqual(0.2 * codeWidth);
		expect(await extent(onlyRed)).toBeGreaterThan(0.1 * codeWidth);
	},
);
