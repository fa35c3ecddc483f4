import { CJK } from "../vocabulary/words";

/** A line of text, or a part of one, on the straightened card. */
export type TextLine = {
	text: string;
	/** From 0 to 1. */
	confidence: number;
	left: number;
	right: number;
	/** Of its middle. */
	y: number;
	/** The height of its box, which grows with the type. */
	size: number;
};

export function sizeRatio(a: TextLine, b: TextLine): number {
	return Math.max(a.size, b.size) / Math.min(a.size, b.size);
}

function shareRow(a: TextLine, b: TextLine): boolean {
	return Math.abs(a.y - b.y) < 0.35 * Math.max(a.size, b.size);
}

export function readingOrder(a: TextLine, b: TextLine): number {
	return shareRow(a, b) ? a.left - b.left : a.y - b.y;
}

/** Whether `lower` is under `upper` in the same column, at most `reach` line heights away. */
export function isUnder(
	lower: TextLine,
	upper: TextLine,
	reach = 1.5,
): boolean {
	const overlap =
		Math.min(lower.right, upper.right) - Math.max(lower.left, upper.left);
	const drop = lower.y - upper.y;
	return (
		overlap > 0 &&
		drop > 0 &&
		!shareRow(lower, upper) &&
		drop < (reach * (lower.size + upper.size)) / 2
	);
}

/** Whether `next` comes after `first` on its row, at most `reach` line heights away. */
export function isAfter(next: TextLine, first: TextLine, reach = 1.5): boolean {
	return (
		shareRow(next, first) &&
		next.left > first.left &&
		next.left - first.right < reach * Math.max(first.size, next.size)
	);
}

/** The characters from `start` to `end`, at about their place. */
export function partOf(line: TextLine, start: number, end: number): TextLine {
	const placeOf = (index: number): number =>
		line.left + ((line.right - line.left) * index) / line.text.length;
	return {
		...line,
		text: line.text.slice(start, end).trim(),
		left: placeOf(start),
		right: placeOf(end),
	};
}

export function splitLine(line: TextLine, separator: RegExp): TextLine[] {
	let start = 0;
	const parts: TextLine[] = [];
	for (const match of line.text.matchAll(separator)) {
		parts.push(partOf(line, start, match.index));
		start = match.index + match[0].length;
	}
	return [...parts, partOf(line, start, line.text.length)].filter(
		(part) => part.text,
	);
}

/** Joins the lines of one wrapped phrase. Chinese and Japanese wrap without a space. */
export function joinWrapped(lines: TextLine[]): string {
	const unspaced = lines.every(
		({ text }) => CJK.test(text) && !/\p{sc=Hangul}/u.test(text),
	);
	return lines.map((line) => line.text).join(unspaced ? "" : " ");
}
