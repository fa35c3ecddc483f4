import type { Pixels } from "./geometry";

/** The longer side of the flat page that `measureLighting` expects. */
export const LIGHTING_SIDE = 480;
/** In pixels. A cell this wide nearly always holds some bare paper between the letters. */
const CELL = 4;
/** Light changes by less than this share from cell to cell. A picture's border changes more. */
const GENTLE_STEP = 0.045;
const DEEPEST_SHADOW = 0.3;
/** How far a cell's hue may be from the paper's: shadows are a little bluer or warmer. */
const HUE_DRIFT = 0.075;
/** With less bare paper than this, or a stronger colour, the page is a picture and keeps its light. */
const LEAST_PAPER = 0.25;
const STRONGEST_PAPER_COLOUR = 0.2;
/** Caps the gain, so that a dark page is not blown up into noise. */
const DIMMEST_LIGHT = 40;

type Colour = [red: number, green: number, blue: number];
type Grid = { cells: Colour[]; width: number; height: number };

/**
 * A small picture of how the page would look with nothing on it. Dividing the
 * page by it takes out shadows and the lamp's colour, and leaves ink and photos.
 */
export function measureLighting(page: Pixels): Pixels {
	const grid = lightestPerCell(page);
	const byLight = [...grid.cells].sort((a, b) => light(a) - light(b));
	const paperColour = byLight[Math.floor(byLight.length * 0.8)];
	const paper = findBarePaper(grid, paperColour);
	if (
		paper.size < LEAST_PAPER * grid.cells.length ||
		hueGap(paperColour, [255, 255, 255]) > STRONGEST_PAPER_COLOUR ||
		light(paperColour) < 0.4 * light(byLight[Math.floor(byLight.length * 0.99)])
	) {
		return { width: 1, height: 1, data: new Uint8Array(4).fill(255) };
	}
	paintOverTheRest(grid, paper);
	const data = new Uint8Array(grid.cells.length * 4).fill(255);
	grid.cells.forEach((colour, cell) => {
		for (let channel = 0; channel < 3; channel++)
			data[cell * 4 + channel] = Math.max(DIMMEST_LIGHT, colour[channel]);
	});
	return { width: grid.width, height: grid.height, data };
}

function lightestPerCell(page: Pixels): Grid {
	const { data } = page;
	const width = Math.ceil(page.width / CELL);
	const height = Math.ceil(page.height / CELL);
	const cells = new Array<Colour>(width * height).fill([0, 0, 0]);
	const lightest = new Uint16Array(cells.length);
	for (let y = 0, byte = 0; y < page.height; y++) {
		const row = Math.floor((y * height) / page.height) * width;
		for (let x = 0; x < page.width; x++, byte += 4) {
			const cell = row + (((x * width) / page.width) | 0);
			const sum = data[byte] + data[byte + 1] + data[byte + 2];
			if (sum <= lightest[cell]) continue;
			lightest[cell] = sum;
			cells[cell] = [data[byte], data[byte + 1], data[byte + 2]];
		}
	}
	return { cells, width, height };
}

/**
 * Spreads by gentle steps from the lightest cells and from the margins.
 * A shadow falls in from outside the page, so it is reached. A printed photo is not.
 */
function findBarePaper(grid: Grid, paperColour: Colour): Set<number> {
	const { cells, width, height } = grid;
	const couldBePaper = cells.map(
		(colour) =>
			light(colour) > DEEPEST_SHADOW * light(paperColour) &&
			hueGap(colour, paperColour) < HUE_DRIFT,
	);
	const paper = new Set<number>();
	cells.forEach((colour, cell) => {
		const x = cell % width;
		const y = Math.floor(cell / width);
		const inMargin = Math.min(x, y, width - 1 - x, height - 1 - y) === 1;
		if (
			couldBePaper[cell] &&
			(inMargin || light(colour) >= 0.97 * light(paperColour))
		)
			paper.add(cell);
	});
	// A set's loop also visits what is added on the way.
	for (const cell of paper) {
		for (const next of neighbours(grid, cell)) {
			if (
				couldBePaper[next] &&
				Math.abs(light(cells[next]) / light(cells[cell]) - 1) < GENTLE_STEP
			)
				paper.add(next);
		}
	}
	return paper;
}

/** Gives each covered cell the paper colour around it: the nearest in four directions, nearer counting more. */
function paintOverTheRest(
	{ cells, width, height }: Grid,
	paper: Set<number>,
): void {
	const sums = new Float32Array(cells.length * 4);
	const sweep = (first: number, step: number, count: number): void => {
		let source = -1;
		for (let i = 0, cell = first; i < count; i++, cell += step) {
			if (paper.has(cell)) source = cell;
			else if (source >= 0) {
				const weight = step / (cell - source);
				for (let channel = 0; channel < 3; channel++)
					sums[cell * 4 + channel] += weight * cells[source][channel];
				sums[cell * 4 + 3] += weight;
			}
		}
	};
	for (let y = 0; y < height; y++) {
		sweep(y * width, 1, width);
		sweep((y + 1) * width - 1, -1, width);
	}
	for (let x = 0; x < width; x++) {
		sweep(x, width, height);
		sweep((height - 1) * width + x, -width, height);
	}
	for (let cell = 0; cell < cells.length; cell++) {
		if (paper.has(cell)) continue;
		const [red, green, blue, weight] = sums.subarray(cell * 4, cell * 4 + 4);
		cells[cell] = weight
			? [red / weight, green / weight, blue / weight]
			: [255, 255, 255];
	}
}

function neighbours({ width, cells }: Grid, cell: number): number[] {
	const found: number[] = [];
	if (cell % width > 0) found.push(cell - 1);
	if (cell % width < width - 1) found.push(cell + 1);
	if (cell >= width) found.push(cell - width);
	if (cell + width < cells.length) found.push(cell + width);
	return found;
}

function light(colour: Colour): number {
	return colour[0] + colour[1] + colour[2] + 1;
}

/** How far apart two colours are, whatever their brightness. */
function hueGap(a: Colour, b: Colour): number {
	return (
		Math.abs(a[0] / light(a) - b[0] / light(b)) +
		Math.abs(a[2] / light(a) - b[2] / light(b))
	);
}
