import type { Language } from "@/contract/languages";
import type { TextLine } from "../fields/layout";
import { type Bitmap, type Box, pointOf } from "./bitmap";
import { findLines } from "./find-lines";
import { likelyLanguages } from "./language-hints";
import { mergeLatin, mergeOtherScript, sureRuns } from "./merge";
import { cutStrip, readWithPaddle } from "./paddle";
import type { PaddleModels } from "./paddle-models";
import { confidenceOf, type Piece, textOf } from "./piece";
import {
	type Draft,
	findOtherScript,
	hanOf,
	isOtherScript,
	OTHER_SCRIPTS,
	type OtherScript,
	unreadShare,
} from "./scripts";
import { readWithTesseract, type TesseractLanguage } from "./tesseract";

/** In line heights. A full card has about 200; this keeps a page of print from taking minutes. */
const MAX_TEXT_LENGTH = 360;
const MAX_LINES = 40;
const MAX_LATIN_LANGUAGES = 2;

type Languages = { latin: TesseractLanguage[]; other?: OtherScript };
type Reading = { text: string; confidence: number };

function lengthOf(box: Box): number {
	return box.width / box.height;
}

/** The largest lines that run in the card's direction, up to the limits; then the longest first. */
function linesWorthReading(boxes: Box[], angle: number): Box[] {
	let total = 0;
	return boxes
		.filter((box) => Math.abs(box.angle - angle) < 0.5 && lengthOf(box) > 0.7)
		.sort((a, b) => b.height - a.height)
		.slice(0, MAX_LINES)
		.filter((box) => {
			total += lengthOf(box);
			return total <= MAX_TEXT_LENGTH;
		})
		.sort((a, b) => lengthOf(b) - lengthOf(a));
}

/** Reads lines both ways up until one way is clearly ahead, and the rest only that way. */
async function draftUpright(
	models: PaddleModels,
	picture: Bitmap,
	boxes: Box[],
): Promise<{ turn: number; drafts: Draft[] }> {
	let ways = [0, Math.PI].map((turn) => ({
		turn,
		drafts: [] as Draft[],
		sureCharacters: 0,
	}));
	for (const line of boxes) {
		for (const way of ways) {
			const box = { ...line, angle: line.angle + way.turn };
			const strip = cutStrip(picture, box);
			const characters = await readWithPaddle(models, strip);
			way.drafts.push({ box, strip, characters });
			way.sureCharacters += characters.filter(
				(piece) => piece.confidence > 0.95,
			).length;
		}
		ways.sort((a, b) => b.sureCharacters - a.sureCharacters);
		ways = ways.filter(
			(way) => way.sureCharacters > ways[0].sureCharacters - 12,
		);
	}
	return ways[0];
}

async function readLatinWords(
	strip: Bitmap,
	languages: TesseractLanguage[],
): Promise<Piece[]> {
	let best: Piece[] = [];
	for (const language of languages) {
		const words = await readWithTesseract(language, strip);
		if (best.length === 0 || confidenceOf(words) > confidenceOf(best) + 0.15)
			best = words;
		if (confidenceOf(best) > 0.8) break;
	}
	return best;
}

/** Paddle loses numbers amid long foreign text, so it reads again with that text blanked out. */
async function charactersAmid(
	models: PaddleModels,
	{ strip, characters }: Draft,
	words: Piece[],
	ownWords: Piece[],
): Promise<Piece[]> {
	const runs = sureRuns(characters);
	const lost = words.some(
		(word) =>
			/\d/.test(word.text) &&
			word.confidence < 0.85 &&
			!runs.some((run) => run.left < word.right && run.right > word.left),
	);
	if (!lost) return characters;
	const data = strip.data.map((value, at) => {
		const x = Math.floor(at / 3) % strip.width;
		return ownWords.some((word) => x >= word.left && x <= word.right)
			? strip.data[at % (strip.width * 3)]
			: value;
	});
	const again = await readWithPaddle(models, { ...strip, data });
	return textOf(sureRuns(again)).length > textOf(runs).length
		? again
		: characters;
}

async function finishLine(
	models: PaddleModels,
	draft: Draft,
	{ latin, other }: Languages,
): Promise<Reading> {
	const { strip, characters } = draft;
	const byPaddle = {
		text: textOf(characters),
		confidence: confidenceOf(characters),
	};
	const besidesLinks = byPaddle.text.replace(/\S*(@ ?|www\.)\S+/gi, "");
	if (besidesLinks !== byPaddle.text && besidesLinks.length < 14)
		return byPaddle;

	if (
		other &&
		(unreadShare(draft) > 0 ||
			hanOf(draft).length > 0 ||
			byPaddle.confidence < 0.9 ||
			/\d{3}/.test(byPaddle.text))
	) {
		const words = await readWithTesseract(other, strip);
		const ownWords = words.filter((word) =>
			OTHER_SCRIPTS[other].test(word.text),
		);
		const paddleIsSurer =
			unreadShare(draft) === 0 &&
			byPaddle.confidence > 0.95 &&
			confidenceOf(ownWords) < 0.8;
		if (ownWords.length > 0 && !paddleIsSurer) {
			return {
				text: mergeOtherScript(
					await charactersAmid(models, draft, words, ownWords),
					words,
					OTHER_SCRIPTS[other],
					other === "ar",
				),
				confidence: confidenceOf(ownWords),
			};
		}
	}
	if (hanOf(draft).length > 1 || hanOf(draft).length === characters.length)
		return byPaddle;
	return {
		...byPaddle,
		text: mergeLatin(characters, await readLatinWords(strip, latin)),
	};
}

/** Every line of text on a card, placed as if the card lay straight. */
export async function readText(
	models: PaddleModels,
	picture: Bitmap,
	locale?: Language,
): Promise<TextLine[]> {
	const { angle, boxes } = await findLines(models.detector, picture);
	const { turn, drafts } = await draftUpright(
		models,
		picture,
		linesWorthReading(boxes, angle),
	);

	const likely = likelyLanguages(
		drafts.map((draft) => textOf(draft.characters)).join("\n"),
		locale,
	);
	const languages: Languages = {
		latin: likely
			.filter((language) => language !== "zh")
			.filter((language) => !isOtherScript(language))
			.slice(0, MAX_LATIN_LANGUAGES),
		other: await findOtherScript(drafts, likely),
	};

	const lines: TextLine[] = [];
	for (const draft of drafts) {
		const { box } = draft;
		const [x, y] = pointOf({ x: 0, y: 0, angle: -angle - turn }, box.x, box.y);
		lines.push({
			...(await finishLine(models, draft, languages)),
			left: x - box.width / 2,
			right: x + box.width / 2,
			y,
			size: box.height,
		});
	}
	return lines;
}
