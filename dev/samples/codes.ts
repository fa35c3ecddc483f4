import { readFileSync } from "node:fs";
import {
	prepareZXingModule,
	type WriteInputBarcodeFormat,
	writeBarcode,
} from "zxing-wasm/writer";
import type { DrawSample } from ".";

type Code = [text: string, format?: WriteInputBarcodeFormat];

const [WIDTH, HEIGHT] = [720, 1280];
const STICKER = 300;

prepareZXingModule({
	overrides: {
		wasmBinary: new Uint8Array(
			readFileSync(require.resolve("zxing-wasm/writer/zxing_writer.wasm")),
		).buffer,
	},
});

async function drawSticker(
	[text, format = "QRCode"]: Code,
	y: number,
): Promise<string> {
	const { symbol } = await writeBarcode(text, { format });
	const rows = symbol.height > 1 ? symbol.height : symbol.width / 2;
	const module = Math.max(3, Math.floor((STICKER - 50) / symbol.width));
	const [width, height] = [symbol.width * module + 64, rows * module + 64];
	const bar = rows / symbol.height;
	const squares = Array.from(symbol.data, (shade, at) =>
		shade
			? ""
			: `M${at % symbol.width} ${Math.floor(at / symbol.width)}h1v${bar}h-1z`,
	);
	return `<g transform="translate(${WIDTH / 2} ${y}) rotate(-4) translate(${-width / 2} ${-height / 2})">
		<rect width="${width}" height="${height}" rx="20" fill="#f8f7f3"/>
		<path transform="translate(32 32) scale(${module})" d="${squares.join("")}" fill="#0b1020"/>
	</g>`;
}

/** Stickers on a desk, one below the other, as SVG. */
export async function drawCodes(...codes: Code[]): Promise<string> {
	const stickers = await Promise.all(
		codes.map((code, at) =>
			drawSticker(code, 600 + (at - (codes.length - 1) / 2) * (STICKER + 50)),
		),
	);
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
		<linearGradient id="desk" x2="1" y2="1"><stop stop-color="#7a5c40"/><stop offset="1" stop-color="#3b2a1c"/></linearGradient>
		<rect width="100%" height="100%" fill="url(#desk)"/>${stickers.join("")}
	</svg>`;
}

const MENU: Code = ["https://menu.example.com/table/12"];
const WIFI: Code = ["WIFI:T:WPA;S:Home\\;Net;P:plum-tree-42;;"];
const PRODUCT: Code = ["2001234567893", "EAN13"];

export const CODE_SAMPLES: Record<string, DrawSample> = {
	"code-link": () => drawCodes(MENU),
	"code-link-not-https": () => drawCodes(["http://example.test/a"]),
	"code-link-deceptive": () =>
		drawCodes(["https://city.example@pay.meter-fees.test/zone/14?ref=sign"]),
	"code-wifi": () => drawCodes(WIFI),
	"code-contact": () =>
		drawCodes([
			"BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Amara Okafor\r\nORG:Northgate Bank\r\nTITLE:Risk Lead\r\nTEL:+12025550142\r\nEMAIL:amara@northgate.example\r\nEND:VCARD",
		]),
	"code-payment": () =>
		drawCodes([
			"BCD\n002\n1\nSCT\n\nHarbour Choir\nDE02000000000000001234\nEUR12.50\n\n\nSpring dues",
		]),
	"code-product": () => drawCodes(PRODUCT),
	"code-several": () => drawCodes(MENU, WIFI, PRODUCT),
};
