// Runs in Chromium: the shipped decoder, and one plain pass of its library to compare it with.
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { decodePicture } from "@/services/decoder/page/decode-picture";
import type { DecodeOutcome } from "@/services/decoder/types";

export interface Timed<Result> {
	result: Result;
	ms: number;
}

/** Times from the file's bytes to its codes, with the wasm already compiled. */
async function timed<Result>(
	read: (file: Blob) => Promise<Result>,
): Promise<Timed<Result>> {
	await prepareZXingModule({ fireImmediately: true });
	const [file] = document.querySelector("input")?.files ?? [];
	const inMemory = new Blob([await file.arrayBuffer()]);
	const start = performance.now();
	const result = await read(inMemory);
	const ms = performance.now() - start;
	return { result, ms };
}

async function readOnce(file: Blob): Promise<string[]> {
	const image = await createImageBitmap(file, { colorSpaceConversion: "none" });
	const context = new OffscreenCanvas(image.width, image.height).getContext(
		"2d",
		{ willReadFrequently: true },
	);
	if (!context) throw new Error("Chromium gave no canvas.");
	context.drawImage(image, 0, 0);
	const pixels = context.getImageData(0, 0, image.width, image.height);
	image.close();
	return (await readBarcodes(pixels, { textMode: "Plain" })).map(
		({ text }) => text,
	);
}

export function quadrel(): Promise<Timed<DecodeOutcome>> {
	return timed(decodePicture);
}

export function plainZxing(): Promise<Timed<string[]>> {
	return timed(readOnce);
}
