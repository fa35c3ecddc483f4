// Blur spreads a digit's bars only into its neighbours, so the squared error of a whole symbol
// is a sum over single cells and adjacent pairs, and Viterbi's method finds its least exactly.
import type { Cell, Layout } from "./layouts";

export const SAMPLES_PER_MODULE = 2;
/** How far blur carries, in samples. */
const REACH = 5 * SAMPLES_PER_MODULE;
const DISC_SHARE = 0.8;

interface BlurredCell {
	/** The sample at which its shapes begin. */
	start: number;
	shapes: Float32Array[];
	energies: number[];
	/** Twice the overlap of each shape with each of the previous cell's. */
	overlaps: number[][];
}

export type Template = BlurredCell[];

/** An edge through a lens out of focus, which spreads each point over a disc with a soft halo. */
function softStep(distance: number, blur: number): number {
	const x = Math.min(1, Math.max(-1, distance / (2 * blur)));
	const disc = 0.5 + (x * Math.sqrt(1 - x * x) + Math.asin(x)) / Math.PI;
	const halo = 1 / (1 + Math.exp((-1.7 * distance) / blur));
	return DISC_SHARE * disc + (1 - DISC_SHARE) * halo;
}

function shapeOf(bits: string, blur: number, spread: number): Float32Array {
	const shape = new Float32Array(bits.length * SAMPLES_PER_MODULE + 2 * REACH);
	for (const { 0: bar, index } of bits.matchAll(/1+/g)) {
		for (let at = 0; at < shape.length; at++) {
			const x = (at - REACH + 0.5) / SAMPLES_PER_MODULE - index;
			shape[at] +=
				softStep(x + spread / 2, blur) -
				softStep(x - bar.length - spread / 2, blur);
		}
	}
	return shape;
}

function overlap(
	shape: Float32Array,
	other: Float32Array,
	offset: number,
): number {
	let sum = 0;
	const end = Math.min(shape.length, other.length - offset);
	for (let at = Math.max(0, -offset); at < end; at++)
		sum += shape[at] * other[at + offset];
	return sum;
}

/** How a layout's patterns look under a blur, with bars widened by `spread`. Both are in modules. */
export function templateOf(
	{ cells }: Layout,
	blur: number,
	spread: number,
): Template {
	const shapesOf = new Map<Cell | undefined, Float32Array[]>(
		Array.from(new Set(cells), (cell) => [
			cell,
			cell.map((bits) => shapeOf(bits, blur, spread)),
		]),
	);
	const template: Template = [];
	let start = -REACH;
	cells.forEach((cell, at) => {
		const shapes = shapesOf.get(cell) ?? [];
		const before = shapesOf.get(cells[at - 1]) ?? [new Float32Array()];
		const repeats = cell === cells[at - 1] && cell === cells[at - 2];
		template.push({
			start,
			shapes,
			energies: shapes.map((shape) => overlap(shape, shape, 0)),
			overlaps: repeats
				? template[at - 1].overlaps
				: shapes.map((shape) =>
						before.map(
							(other) => 2 * overlap(shape, other, other.length - 2 * REACH),
						),
					),
		});
		start += cell[0].length * SAMPLES_PER_MODULE;
	});
	return template;
}

export interface Match {
	/** The pattern chosen in each cell. */
	choices: number[];
	squaredError: number;
}

/** The patterns that best explain `darkness`. `barred` rules one pattern of one cell out. */
export function bestPatterns(
	template: Template,
	darkness: Float32Array,
	barred?: { cell: number; choice: number },
): Match {
	let costs = [overlap(darkness, darkness, 0)];
	const origins = template.map(
		({ start, shapes, energies, overlaps }, cell) => {
			const origin: number[] = [];
			const next: number[] = [];
			for (let choice = 0; choice < shapes.length; choice++) {
				const pairs = overlaps[choice];
				let best = 0;
				let least = Number.POSITIVE_INFINITY;
				for (let before = 0; before < costs.length; before++) {
					const cost = costs[before] + pairs[before];
					if (cost < least) {
						least = cost;
						best = before;
					}
				}
				if (barred?.cell === cell && barred.choice === choice)
					least = Number.POSITIVE_INFINITY;
				origin.push(best);
				next.push(
					least +
						energies[choice] -
						2 * overlap(shapes[choice], darkness, start),
				);
			}
			costs = next;
			return origin;
		},
	);
	const choices = [0];
	for (let cell = template.length - 1; cell > 0; cell--)
		choices.unshift(origins[cell][choices[0]]);
	return { choices, squaredError: costs[0] };
}

export function drawPatterns(
	template: Template,
	choices: number[],
	length: number,
): Float32Array {
	const ink = new Float32Array(length);
	template.forEach(({ start, shapes }, cell) => {
		const shape = shapes[choices[cell]];
		const end = Math.min(shape.length, length - start);
		for (let at = Math.max(0, -start); at < end; at++)
			ink[start + at] += shape[at];
	});
	return ink;
}
