import type { Language } from "@/contract/languages";
import type { Bitmap, Box } from "./bitmap";
import { centreOf, confidenceOf, type Piece } from "./piece";
import { readWithTesseract } from "./tesseract";

/** A line after its first reading, by Paddle. */
export type Draft = { box: Box; strip: Bitmap; characters: Piece[] };

/** The scripts that Paddle cannot read, or only in part. */
export const OTHER_SCRIPTS = {
	ko: /\p{sc=Hangul}/u,
	ja: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u,
	ar: /(?=\p{L})\p{sc=Arabic}/u,
	hi: /(?=\p{L})\p{sc=Devanagari}/u,
};
export type OtherScript = keyof typeof OTHER_SCRIPTS;

const TRIAL_LINES = 3;

export function isOtherScript(language: string): language is OtherScript {
	return language in OTHER_SCRIPTS;
}

export function hanOf({ characters }: Draft): Piece[] {
	return characters.filter((piece) => /\p{sc=Han}/u.test(piece.text));
}

/** The share of the line that lies in wide gaps between the characters that Paddle is sure of. */
export function unreadShare({ strip, characters }: Draft): number {
	const sure = characters
		.filter((piece) => piece.confidence > 0.8)
		.map(centreOf);
	const stops = [0, ...sure, strip.width];
	const gaps = stops.slice(1).map((stop, index) => stop - stops[index]);
	return (
		gaps
			.filter((gap) => gap > 1.1 * strip.height)
			.reduce((sum, gap) => sum + gap, 0) / strip.width
	);
}

/** From 0 to 1: how much of these lines reads as sure words of the script. */
async function trial(language: OtherScript, drafts: Draft[]): Promise<number> {
	let [sure, all] = [0, 0];
	for (const { strip } of drafts) {
		for (const { text, confidence } of await readWithTesseract(
			language,
			strip,
		)) {
			if (!/\p{L}/u.test(text)) continue;
			all += text.length;
			if (confidence > 0.8 && OTHER_SCRIPTS[language].test(text))
				sure += text.length;
		}
	}
	// The constant keeps a logo that reads as one or two letters from deciding.
	return sure / (all + 3);
}

/** Which script the card has besides Latin and Chinese, if any. */
export async function findOtherScript(
	drafts: Draft[],
	likely: Language[],
): Promise<OtherScript | undefined> {
	const han = drafts.flatMap(hanOf);
	if (han.filter((piece) => piece.confidence > 0.9).length >= 4) {
		const hinted = likely.find(
			(language) => language === "ja" || language === "zh" || language === "ko",
		);
		// Paddle hesitates over Japanese forms of the characters.
		const language = hinted ?? (confidenceOf(han) > 0.96 ? "zh" : "ja");
		return language === "zh" ? undefined : language;
	}

	const unread = drafts
		.filter(
			(draft) =>
				unreadShare(draft) > 0.5 &&
				draft.strip.width > 1.4 * draft.strip.height,
		)
		.sort((a, b) => b.box.width * unreadShare(b) - a.box.width * unreadShare(a))
		.slice(0, TRIAL_LINES);
	let best: { language?: OtherScript; score: number } = { score: 0.35 };
	for (const language of new Set(
		[...likely, ...Object.keys(OTHER_SCRIPTS)].filter(isOtherScript),
	)) {
		const score = await trial(language, unread);
		if (score > best.score) best = { language, score };
		if (score > 0.6) break;
	}
	return best.language;
}
