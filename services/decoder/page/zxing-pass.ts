import { type ReadInputBarcodeFormat, readBarcodes } from "zxing-wasm/reader";
import { normaliseCode } from "@/core/content/normalise";
import type { Symbology } from "@/core/content/symbology";
import type { Gray } from "@/core/decoding/gray";
import type { PassOptions, Sighting } from "@/core/decoding/types";

const LINEAR: Partial<Record<ReadInputBarcodeFormat, Symbology>> = {
	EAN13: "ean13",
	EAN8: "ean8",
	UPCA: "upc_a",
	UPCE: "upc_e",
	Code128: "code128",
	// The cameras do not expand "+A" to "a" either.
	Code39Std: "code39",
	Code93: "code93",
	Codabar: "codabar",
	ITF: "itf",
};
const SQUARE: typeof LINEAR = {
	QRCode: "qr",
	DataMatrix: "datamatrix",
	AztecCode: "aztec",
	PDF417: "pdf417",
};
const FORMATS = {
	linear: LINEAR,
	square: SQUARE,
	all: { ...LINEAR, ...SQUARE },
};
/** A result may name the family in place of the format that was asked for. */
const NAMES: Record<string, Symbology | undefined> = {
	...FORMATS.all,
	Aztec: "aztec",
	Code39: "code39",
};

function asImageData({ width, height, data }: Gray): ImageData {
	const pixels = new Uint32Array(data.length);
	for (let at = 0; at < data.length; at++) pixels[at] = data[at] * 0x010101;
	return {
		width,
		height,
		data: new Uint8ClampedArray(pixels.buffer),
		colorSpace: "srgb",
	};
}

export async function zxingPass(
	gray: Gray,
	options: PassOptions,
): Promise<Sighting[]> {
	const results = await readBarcodes(asImageData(gray), {
		formats: Object.keys(
			FORMATS[options.only ?? "all"],
		) as ReadInputBarcodeFormat[],
		binarizer: options.globalThreshold ? "GlobalHistogram" : "LocalAverage",
		textMode: "Plain",
		returnErrors: true,
		// Only strips are read for linear codes alone, and they already stand upright.
		tryRotate: options.only !== "linear",
		tryDownscale: options.only !== "linear",
	});
	return results.map((result) => {
		const symbology = NAMES[result.format] ?? NAMES[result.symbology];
		const { topLeft, topRight, bottomRight, bottomLeft } = result.position;
		const isRead = result.isValid && result.text !== "" && symbology;
		return {
			code: isRead ? normaliseCode({ symbology, raw: result.text }) : null,
			corners: [topLeft, topRight, bottomRight, bottomLeft],
			isLinear: Object.values(LINEAR).some((linear) => linear === symbology),
			lines: result.lineCount,
		};
	});
}
