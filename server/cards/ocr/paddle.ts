import { type Bitmap, type Box, cutOut } from "./bitmap";
import { gapsBefore } from "./ink";
import type { PaddleModels } from "./paddle-models";
import type { Piece } from "./piece";

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 2400;
/** Trained mostly on Chinese, the recogniser ranks real spaces well below the blank. */
const SPACE_THRESHOLD = 0.1;

/** A line, upright and at the height that both engines read. */
export function cutStrip(picture: Bitmap, box: Box): Bitmap {
	const width = Math.round((box.width / box.height) * STRIP_HEIGHT);
	return cutOut(
		picture,
		box,
		Math.max(16, Math.min(MAX_STRIP_WIDTH, width)),
		STRIP_HEIGHT,
	);
}

/** The recogniser both drops and invents spaces; the paper between the letters tells. */
function withSpacesChecked(strip: Bitmap, characters: Piece[]): Piece[] {
	const gaps = gapsBefore(strip, characters);
	const usual = gaps.toSorted((a, b) => a - b)[Math.floor(gaps.length / 2)];
	return characters.map((piece, index) => {
		// Punctuation and the digit 1 leave wide gaps by themselves.
		const narrow = /[^\p{L}02-9]/u.test(
			piece.text + (characters[index - 1]?.text ?? ""),
		);
		const wide = !narrow && gaps[index] >= 1.5 * usual + 6;
		const inLowerCaseWord = /^[a-z]{2}$/.test(
			characters[index - 1]?.text + piece.text,
		);
		return {
			...piece,
			spaced: inLowerCaseWord
				? piece.spaced && gaps[index] > usual + 2
				: piece.spaced || wide,
		};
	});
}

/** Reads a strip's characters by greedy CTC decoding. */
export async function readWithPaddle(
	{ recogniser, alphabet }: PaddleModels,
	strip: Bitmap,
): Promise<Piece[]> {
	const output = await recogniser(strip);
	const steps = output.length / alphabet.length;
	const stepWidth = strip.width / steps;
	const space = alphabet.length - 1;
	const characters: Piece[] = [];
	let previous = 0;
	let spaced = false;
	for (let step = 0; step < steps; step++) {
		const chances = output.subarray(
			step * alphabet.length,
			(step + 1) * alphabet.length,
		);
		let best = 0;
		for (let index = 1; index < chances.length; index++) {
			if (chances[index] > chances[best]) best = index;
		}
		if (best === 0 && chances[space] > SPACE_THRESHOLD) best = space;
		const confidence = chances[best];
		const right = (step + 1) * stepWidth;
		if (best === space) {
			spaced = true;
		} else if (best !== 0 && best === previous) {
			const last = characters[characters.length - 1];
			last.right = right;
			last.confidence = Math.max(last.confidence, confidence);
		} else if (best !== 0) {
			characters.push({
				text: alphabet[best],
				spaced,
				left: right - stepWidth,
				right,
				confidence,
			});
			spaced = false;
		}
		previous = best;
	}
	return withSpacesChecked(strip, characters);
}
