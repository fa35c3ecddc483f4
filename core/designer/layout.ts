// Where a code has ink. Lengths are in modules, from the code's top left corner.
import type { DotStyle, EyeStyle } from "./look";
import type { Matrix } from "./matrix";

export const QUIET_ZONE = 4;
const EYE_SIDE = 7;
const MAX_LOGO_SHARE = 0.2;

export interface Square {
	x: number;
	y: number;
	side: number;
}

/** A square of cells, row by row: 255 for ink and 0 for none. */
export interface Mask {
	side: number;
	cells: Uint8Array;
}

/**
 * Every dot is a disc, squared off at some of its corners. Two masks say so for the whole
 * code, where a shape for each of up to 15,000 dots would be too slow for a live preview.
 */
export interface Dots {
	/** One cell a module. */
	discs: Mask;
	/** Four cells a module. */
	corners: Mask;
}

/** The whole modules that a logo may cover, in the middle of the code. */
export function logoSquare(size: number): Square {
	const margin = Math.ceil((size - Math.floor(size * MAX_LOGO_SHARE)) / 2);
	return { x: margin, y: margin, side: size - 2 * margin };
}

function eyeSquares(size: number): Square[] {
	const far = size - EYE_SIDE;
	return [
		{ x: 0, y: 0, side: EYE_SIDE },
		{ x: far, y: 0, side: EYE_SIDE },
		{ x: 0, y: far, side: EYE_SIDE },
	];
}

/** Of the ring's outside, the ring's inside and the pupil. */
const EYE_RADII: Record<EyeStyle, number[]> = {
	square: [0, 0, 0],
	rounded: [2, 1.2, 0.8],
	circle: [3.5, 2.5, 1.5],
};

/** To be painted in this order, each over the last. */
export function eyeLayers(
	size: number,
	style: EyeStyle,
): (Square & { radius: number; isInk: boolean })[] {
	return eyeSquares(size).flatMap(({ x, y, side }) =>
		EYE_RADII[style].map((radius, inset) => ({
			x: x + inset,
			y: y + inset,
			side: side - 2 * inset,
			radius,
			isInk: inset !== 1,
		})),
	);
}

function darkOutside({ size, dark }: Matrix, squares: Square[]): Uint8Array {
	const rest = dark.slice();
	for (const { x, y, side } of squares) {
		for (let row = y; row < y + side; row++)
			rest.fill(0, row * size + x, row * size + x + side);
	}
	return rest;
}

export function layOutDots(
	matrix: Matrix,
	style: DotStyle,
	hasLogo: boolean,
): Dots {
	const { size, structural } = matrix;
	const dark = darkOutside(
		matrix,
		eyeSquares(size).concat(hasLogo ? logoSquare(size) : []),
	);
	const isSquare = style === "square";
	// Alignment patterns stay in one piece even among dots, or scanners lose them.
	const joins = style === "dots" ? structural : dark;
	const isJoined = (at: number): number => dark[at] & joins[at];
	const discs = new Uint8Array(size * size);
	const corners = new Uint8Array(4 * size * size);

	for (let y = 0, at = 0; y < size; y++) {
		for (let x = 0; x < size; x++, at++) {
			if (!dark[at]) continue;
			discs[at] = 255;
			if (!joins[at]) continue;
			const left = isSquare || (x > 0 && isJoined(at - 1));
			const right = isSquare || (x < size - 1 && isJoined(at + 1));
			const up = y > 0 && isJoined(at - size);
			const down = y < size - 1 && isJoined(at + size);
			const top = 4 * y * size + 2 * x;
			const bottom = top + 2 * size;
			if (up || left) corners[top] = 255;
			if (up || right) corners[top + 1] = 255;
			if (down || left) corners[bottom] = 255;
			if (down || right) corners[bottom + 1] = 255;
		}
	}
	return {
		discs: { side: size, cells: discs },
		corners: { side: 2 * size, cells: corners },
	};
}
