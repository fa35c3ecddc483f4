import { diffArrays } from "diff";
import { fold } from "../vocabulary/words";
import { centreOf, confidenceOf, type Piece, textOf } from "./piece";

const ACCENTED = /(?![a-zA-Z])\p{sc=Latin}/u;

function charactersOf(words: Piece[]): Piece[] {
	return words.flatMap((word) =>
		[...word.text].map((text, index) => ({
			...word,
			text,
			spaced: word.spaced && index === 0,
		})),
	);
}

/** Settles a stretch on which the engines disagree. Either side may be empty. */
function settle(paddle: Piece[], tesseract: Piece[], atEdge: boolean): Piece[] {
	const sureness = confidenceOf(tesseract);
	// Paddle skips icons and logos, which Tesseract takes for letters.
	if (paddle.length === 0)
		return sureness > (ACCENTED.test(textOf(tesseract)) ? 0.5 : 0.88) && !atEdge
			? tesseract
			: [];
	if (ACCENTED.test(textOf(tesseract)) && sureness > 0.3) return tesseract;
	if (/[\d@+&]/.test(textOf(paddle)) && confidenceOf(paddle) > 0.85)
		return paddle;
	return sureness > Math.min(0.89, confidenceOf(paddle) - 0.05)
		? tesseract
		: paddle;
}

/** Paddle has the surer shapes, digits and symbols; Tesseract knows accents, words and spacing. */
export function mergeLatin(paddle: Piece[], words: Piece[]): string {
	const tesseract = charactersOf(words);
	const [paddleLeft, tesseractLeft] = [[...paddle], [...tesseract]];
	const merged: Piece[] = [];
	let [onlyPaddle, onlyTesseract]: Piece[][] = [[], []];
	const folded = (pieces: Piece[]): string[] =>
		pieces.map((piece) => fold(piece.text));

	for (const { added, removed, count } of diffArrays(
		folded(paddle),
		folded(tesseract),
	)) {
		if (removed) onlyPaddle = paddleLeft.splice(0, count);
		else if (added) onlyTesseract = tesseractLeft.splice(0, count);
		else {
			merged.push(
				...settle(
					onlyPaddle,
					onlyTesseract,
					merged.length === 0 && tesseractLeft[0].spaced,
				),
			);
			[onlyPaddle, onlyTesseract] = [[], []];
			const twins = paddleLeft.splice(0, count);
			for (const [index, piece] of tesseractLeft.splice(0, count).entries()) {
				const twin = twins[index];
				const sure = piece.confidence > 0.85;
				merged.push({
					...piece,
					text:
						piece.confidence > 0.5 || ACCENTED.test(piece.text)
							? piece.text
							: twin.text,
					spaced:
						piece.spaced || (twin.spaced && (!sure || /\d/.test(piece.text))),
				});
			}
		}
	}
	return textOf([
		...merged,
		...settle(onlyPaddle, onlyTesseract, onlyTesseract[0]?.spaced ?? false),
	]);
}

/** The numbers and Latin words that Paddle is sure of, amid a script that it cannot read. */
export function sureRuns(paddle: Piece[]): Piece[] {
	const runs: Piece[][] = [[]];
	for (const piece of paddle) {
		const last = runs[runs.length - 1].at(-1);
		const usable =
			/^[\w@+().\-/]$/.test(piece.text.normalize("NFKC")) &&
			piece.confidence > 0.5;
		if (!usable || (last && piece.left - last.right > 36)) runs.push([]);
		if (usable) runs[runs.length - 1].push(piece);
	}
	return runs
		.filter(
			(run) =>
				confidenceOf(run) > 0.9 && /\d\d|\d\W\d|[\w.@]{5}/.test(textOf(run)),
		)
		.map((run) => ({
			text: textOf(run),
			spaced: true,
			left: run[0].left - 6,
			right: run[run.length - 1].right + 6,
			confidence: confidenceOf(run),
		}));
}

/** Within right-to-left text, the groups of a number and Latin words still run left to right. */
function withNumbersLeftToRight(words: Piece[], script: RegExp): Piece[] {
	const stretches: Piece[][] = [[]];
	for (const word of words) {
		if (script.test(word.text)) stretches.push([word], []);
		else stretches[stretches.length - 1].push(word);
	}
	return stretches.flatMap((stretch) =>
		stretch.sort((a, b) => a.left - b.left),
	);
}

/** Tesseract's words in its own script, with Paddle's reading of the numbers and Latin among them. */
export function mergeOtherScript(
	paddle: Piece[],
	words: Piece[],
	script: RegExp,
	rightToLeft: boolean,
): string {
	const isOwnWord = (word: Piece): boolean =>
		script.test(word.text) && word.confidence > 0.7 && !/\d/.test(word.text);
	let merged = words;
	for (const run of sureRuns(paddle)) {
		const isCovered = (word: Piece): boolean =>
			!isOwnWord(word) &&
			word.left < run.right - 6 &&
			word.right > run.left + 6;
		const covered = merged.filter(isCovered);
		const alphanumerics = (text: string): string =>
			text.replace(/[^\w+@]/g, "");
		if (
			!rightToLeft &&
			alphanumerics(textOf(covered)) === alphanumerics(run.text)
		)
			continue;

		merged = merged.filter((word) => !isCovered(word));
		const before = merged.filter(
			(word) => centreOf(word) < centreOf(run) !== rightToLeft,
		);
		const comma = textOf(covered).match(/[,،]$/)?.[0] ?? "";
		merged.splice(before.length, 0, {
			...run,
			text: run.text + comma,
			spaced: covered[0]?.spaced ?? true,
		});
	}
	return textOf(rightToLeft ? withNumbersLeftToRight(merged, script) : merged);
}
