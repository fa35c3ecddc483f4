import type { Bitmap } from "./bitmap";
import { centreOf, type Piece } from "./piece";

/** The paper's brightness in each column, judged from the rows above and below the text. */
function paperLevels(
	grey: Uint8Array,
	width: number,
	height: number,
): number[] {
	const rows = [1, 4, height - 5, height - 2].map((row) =>
		grey.subarray(row * width, (row + 1) * width),
	);
	return Array.from({ length: width }, (_, x) => {
		const around = Uint8Array.from(
			rows.flatMap((row) => [...row.subarray(Math.max(0, x - 16), x + 16)]),
		).sort();
		return around[around.length >> 1];
	});
}

/** A strip as one grey channel, with its ink black and its paper white, whatever their colours. */
export function blackOnWhite({
	data,
	width,
	height,
}: Bitmap): Uint8ClampedArray {
	const grey = new Uint8Array(width * height).map(
		(_, at) =>
			0.3 * data[at * 3] + 0.59 * data[at * 3 + 1] + 0.11 * data[at * 3 + 2],
	);
	// Dividing by the paper takes out a shadow that falls across the line.
	const levels = paperLevels(grey, width, height);
	const even = Float32Array.from(
		grey,
		(value, at) => (value + 20) / (levels[at % width] + 20),
	);
	const sorted = even.toSorted();
	const level = (share: number): number =>
		sorted[Math.floor(share * sorted.length)];
	const darkInk = level(0.5) - level(0.02) > level(0.98) - level(0.5);
	const [ink, paper] = darkInk
		? [level(0.01), level(0.6)]
		: [level(0.99), level(0.4)];
	return Uint8ClampedArray.from(
		even,
		(value) => (255 * (value - ink)) / (paper - ink),
	);
}

/** For each character, the widest stretch of bare paper between it and the one before. */
export function gapsBefore(strip: Bitmap, characters: Piece[]): number[] {
	const { width, height } = strip;
	const grey = blackOnWhite(strip);
	const inked = new Uint8Array(width);
	// The outer rows may hold parts of the neighbouring lines.
	for (
		let at = Math.round(0.2 * height) * width;
		at < 0.88 * height * width;
		at++
	) {
		if (grey[at] < 170) inked[at % width] = 1;
	}
	return characters.map((piece, index) => {
		let [widest, stretch] = [0, 0];
		for (
			let x = Math.round(centreOf(characters[index - 1] ?? piece));
			x < centreOf(piece);
			x++
		) {
			stretch = inked[x] ? 0 : stretch + 1;
			widest = Math.max(widest, stretch);
		}
		return widest;
	});
}
