import path from "node:path";
import sharp from "sharp";
import { createWorker, type Line, OEM, PSM, type Worker } from "tesseract.js";
import type { Language } from "@/contract/languages";
import { withoutFormatMarks } from "@/contract/typed-text";
import { CJK } from "../vocabulary/words";
import { type Bitmap, cutOut } from "./bitmap";
import { blackOnWhite } from "./ink";
import { confidenceOf, type Piece } from "./piece";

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

type Attempt = { mode: PSM; stretch: number };

/** Wide Arabic faces read better when narrowed, or without the layout step, which cuts their words. */
const ARABIC_RETRIES: Attempt[] = [
	{ mode: PSM.SINGLE_LINE, stretch: 0.72 },
	{ mode: PSM.RAW_LINE, stretch: 1 },
];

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
function toPng(strip: Bitmap): Promise<Buffer> {
	const { width, height } = strip;
	return sharp(blackOnWhite(strip), { raw: { width, height, channels: 1 } })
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
		const joined =
			position > 0 &&
			CJK.test(line.text) &&
			line.text.startsWith(text, position);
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

async function recognise(
	worker: Worker,
	strip: Bitmap,
	{ mode, stretch }: Attempt,
): Promise<Piece[]> {
	const { width, height } = strip;
	const whole = { x: width / 2, y: height / 2, width, height, angle: 0 };
	const png = await toPng(
		cutOut(strip, whole, Math.round(width * stretch), height),
	);
	await worker.setParameters({ tessedit_pageseg_mode: mode });
	const { data } = await worker.recognize(
		png,
		{},
		{ text: false, blocks: true },
	);
	return (data.blocks ?? [])
		.flatMap((block) => block.paragraphs)
		.flatMap((paragraph) => paragraph.lines)
		.flatMap(wordsOf)
		.map((word) => ({
			...word,
			// The raw mode reads the margins as stray marks.
			text:
				mode === PSM.RAW_LINE
					? word.text.replace(/^[._]|[._]$/g, "")
					: word.text,
			left: word.left / stretch,
			right: word.right / stretch,
		}));
}

/** A lone letter is the sign of an Arabic word cut at one of its inner gaps. */
function arabicQuality(words: Piece[]): number {
	return (
		confidenceOf(words) -
		0.3 * words.filter((word) => /^\p{L}$/u.test(word.text)).length
	);
}

/** Reads a strip's words, in reading order. */
export async function readWithTesseract(
	language: TesseractLanguage,
	strip: Bitmap,
): Promise<Piece[]> {
	const worker = await workerFor(language);
	let best = await recognise(worker, strip, {
		mode: PSM.SINGLE_LINE,
		stretch: 1,
	});
	for (const attempt of language === "ar" ? ARABIC_RETRIES : []) {
		if (arabicQuality(best) > 0.88) break;
		const words = await recognise(worker, strip, attempt);
		if (arabicQuality(words) > arabicQuality(best)) best = words;
	}
	return best;
}
