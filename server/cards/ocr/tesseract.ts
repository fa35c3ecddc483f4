import path from "node:path";
import sharp from "sharp";
import { createWorker, type Line, OEM, PSM, type Worker } from "tesseract.js";
import type { Language } from "@/contract/languages";
import { withoutFormatMarks } from "@/contract/typed-text";
import type { Bitmap } from "./bitmap";
import type { Piece } from "./piece";

/** Paddle reads Chinese by itself. */
export type TesseractLanguage = Exclude<Language, "zh">;

const DATA_NAMES: Record<TesseractLanguage, string> = {
	en: "eng",
	es: "spa",
	ar: "ara",
	hi: "hin",
	de: "deu",
	fr: "fra",
	it: "ita",
	pt: "por",
	nl: "nld",
	tr: "tur",
	id: "ind",
	ja: "jpn",
	ko: "kor",
};

/** Each holds some 60 MB. */
const MAX_WORKERS = 6;
const MARGIN = 12;

/** In order of last use. */
const workers = new Map<TesseractLanguage, Worker>();

async function startWorker(language: TesseractLanguage): Promise<Worker> {
	const name = DATA_NAMES[language];
	const folder = path.dirname(require.resolve(`@tesseract.js-data/${name}`));
	const worker = await createWorker(name, OEM.LSTM_ONLY, {
		langPath: path.join(folder, "4.0.0_best_int"),
		cacheMethod: "none",
	});
	await worker.setParameters({
		tessedit_pageseg_mode: PSM.SINGLE_LINE,
		tessedit_do_invert: "0",
		preserve_interword_spaces: "1",
		user_defined_dpi: "300",
	});
	return worker;
}

async function workerFor(language: TesseractLanguage): Promise<Worker> {
	const worker = workers.get(language) ?? (await startWorker(language));
	workers.delete(language);
	workers.set(language, worker);
	if (workers.size > MAX_WORKERS) {
		const [[stalest, staleWorker]] = workers;
		workers.delete(stalest);
		await staleWorker.terminate();
	}
	return worker;
}

/** Tesseract wants black on white, with a margin. */
async function blackOnWhite({ data, width, height }: Bitmap): Promise<Buffer> {
	const grey = await sharp(data, { raw: { width, height, channels: 3 } })
		.greyscale()
		.raw()
		.toBuffer();
	const sorted = grey.toSorted();
	const level = (share: number): number =>
		sorted[Math.floor(share * sorted.length)];
	const darkInk = level(0.5) - level(0.02) > level(0.98) - level(0.5);
	const [ink, paper] = darkInk
		? [level(0.01), level(0.6)]
		: [level(0.99), level(0.4)];
	const stretched = Uint8ClampedArray.from(
		grey,
		(value) => (255 * (value - ink)) / (paper - ink),
	);
	return sharp(stretched, { raw: { width, height, channels: 1 } })
		.extend({
			top: MARGIN,
			bottom: MARGIN,
			left: MARGIN,
			right: MARGIN,
			background: "white",
		})
		.toColourspace("b-w")
		.png({ compressionLevel: 1 })
		.toBuffer();
}

/** Korean and Japanese are cut into words that have no space between them; the line's text knows. */
function wordsOf(line: Line): Piece[] {
	let position = 0;
	return line.words.map(({ text, bbox, confidence }) => {
		const joined = position > 0 && line.text.startsWith(text, position);
		position = Math.max(
			position,
			line.text.indexOf(text, position) + text.length,
		);
		return {
			text: withoutFormatMarks(text).replace(/\p{Join_Control}/gu, ""),
			spaced: !joined,
			left: bbox.x0 - MARGIN,
			right: bbox.x1 - MARGIN,
			confidence: confidence / 100,
		};
	});
}

/** Reads a strip's words, in reading order. */
export async function readWithTesseract(
	language: TesseractLanguage,
	strip: Bitmap,
): Promise<Piece[]> {
	const worker = await workerFor(language);
	const { data } = await worker.recognize(
		await blackOnWhite(strip),
		{},
		{ text: false, blocks: true },
	);
	return (data.blocks ?? [])
		.flatMap((block) => block.paragraphs)
		.flatMap((paragraph) => paragraph.lines)
		.flatMap(wordsOf);
}
