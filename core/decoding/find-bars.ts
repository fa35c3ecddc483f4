import { blankGray, type Gray, type Point, sampleAt } from "./gray";

/** A patch of parallel stripes. */
export interface Bars {
	centre: Point;
	/** The direction across the bars, in radians. */
	angle: number;
	length: number;
	height: number;
	/** How the bars' lean changes along the patch, as it does in perspective. */
	fan: number;
	/** Near 1 for true bars, and lower for lettering. */
	coherence: number;
}

interface Tile extends Point {
	angle: number;
	/** How much more the brightness changes along `angle` than across it. */
	strength: number;
	coherence: number;
}

const ROWS_PER_TILE = 4;
const LEAST_COHERENCE = 0.7;
const LEAST_STRENGTH = 2;
const LEAST_TILES = 12;
const LEAST_STRIPES = 7;
const WIDEST_TURN = 0.25;
/** Room for the quiet zones, as a share of the patch's length on each side. */
export const STRIP_MARGIN = 0.25;

function turnBetween(a: number, b: number): number {
	return a - b - Math.PI * Math.round((a - b) / Math.PI);
}

/** The structure tensor of one square, from Scharr gradients. */
function measureTile(
	{ width, height, data }: Gray,
	left: number,
	top: number,
	size: number,
): Tile {
	let xx = 0;
	let yy = 0;
	let xy = 0;
	const rowStep = size / ROWS_PER_TILE;
	for (let row = 0; row < ROWS_PER_TILE; row++) {
		const y = Math.min(height - 2, Math.floor(top + (row + 0.5) * rowStep));
		for (let x = Math.max(1, left); x < Math.min(width - 1, left + size); x++) {
			const at = y * width + x;
			const falling = data[at + width + 1] - data[at - width - 1];
			const rising = data[at - width + 1] - data[at + width - 1];
			const dx = 3 * (falling + rising) + 10 * (data[at + 1] - data[at - 1]);
			const dy =
				3 * (falling - rising) + 10 * (data[at + width] - data[at - width]);
			xx += dx * dx;
			yy += dy * dy;
			xy += dx * dy;
		}
	}
	const directed = Math.sqrt((xx - yy) ** 2 + 4 * xy * xy);
	return {
		x: left + size / 2,
		y: top + size / 2,
		angle: Math.atan2(2 * xy, xx - yy) / 2,
		strength: Math.sqrt(directed / (size * ROWS_PER_TILE)) / 32,
		coherence: directed / (xx + yy + 1),
	};
}

function meanOf(tiles: Tile[], measure: (tile: Tile) => number): number {
	let [sum, weights] = [0, 0];
	for (const tile of tiles) {
		// Tiles that hold nothing but bars count most.
		const weight = tile.strength / (1.02 - tile.coherence);
		sum += weight * measure(tile);
		weights += weight;
	}
	return sum / weights;
}

function outline(tiles: Tile[], size: number): Bars {
	const angle =
		tiles[0].angle +
		meanOf(tiles, (tile) => turnBetween(tile.angle, tiles[0].angle));
	const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
	const across = ({ x, y }: Point): number => x * cos + y * sin;
	const us = tiles.map(across);
	const vs = tiles.map(({ x, y }) => y * cos - x * sin);
	const u = (Math.min(...us) + Math.max(...us)) / 2;
	const v = (Math.min(...vs) + Math.max(...vs)) / 2;
	const middle = meanOf(tiles, across);
	const fan =
		meanOf(
			tiles,
			(tile) => (across(tile) - middle) * turnBetween(tile.angle, angle),
		) /
		(meanOf(tiles, (tile) => (across(tile) - middle) ** 2) + 1);
	return {
		centre: { x: u * cos - v * sin, y: u * sin + v * cos },
		angle: angle + fan * (u - middle),
		length: Math.max(...us) - Math.min(...us) + size,
		height: Math.max(...vs) - Math.min(...vs) + size,
		fan,
		coherence:
			tiles.reduce((sum, tile) => sum + tile.coherence, 0) / tiles.length,
	};
}

/** The most dark stripes in any band. An edge or a frame has direction too, but few stripes. */
export function countStripes(gray: Gray, bars: Bars): number {
	const { width, height, data } = straightened(
		gray,
		{ ...bars, length: bars.length / (1 + 2 * STRIP_MARGIN) },
		200,
		3,
	);
	const counts = Array.from({ length: height }, (_, row) => {
		const line = data.subarray(row * width, (row + 1) * width);
		const swing = Math.max(4, (Math.max(...line) - Math.min(...line)) / 12);
		let [turns, extreme, direction] = [0, line[0], 1];
		for (const value of line) {
			const gain = direction * (value - extreme);
			if (gain > 0 || gain < -swing) extreme = value;
			if (gain < -swing) [turns, direction] = [turns + 1, -direction];
		}
		return turns / 2;
	});
	return Math.max(...counts);
}

/** Finds what may be linear barcodes, at any angle and in or out of focus. Likeliest first. */
export function findBars(gray: Gray): Bars[] {
	const size = Math.max(
		8,
		Math.round(Math.sqrt(gray.width * gray.height) / 45),
	);
	const columns = Math.floor(gray.width / size);
	const tiles = Array.from(
		{ length: columns * Math.floor(gray.height / size) },
		(_, at) =>
			measureTile(
				gray,
				(at % columns) * size,
				Math.floor(at / columns) * size,
				size,
			),
	);
	const free = new Set(
		tiles
			.filter(
				({ coherence, strength }) =>
					coherence > LEAST_COHERENCE && strength > LEAST_STRENGTH,
			)
			.sort((a, b) => b.strength - a.strength),
	);

	const patches: { bars: Bars; weight: number }[] = [];
	for (const seed of free) {
		const patch = [seed];
		free.delete(seed);
		for (const { x, y } of patch) {
			const [column, row] = [Math.floor(x / size), Math.floor(y / size)];
			// Two tiles' reach bridges a wide bar.
			for (let r = row - 2; r <= row + 2; r++) {
				for (
					let c = Math.max(0, column - 2);
					c <= Math.min(columns - 1, column + 2);
					c++
				) {
					const tile = tiles[r * columns + c];
					if (!free.has(tile) || tile.strength < seed.strength / 8) continue;
					if (Math.abs(turnBetween(tile.angle, seed.angle)) > WIDEST_TURN)
						continue;
					free.delete(tile);
					patch.push(tile);
				}
			}
		}
		if (patch.length < LEAST_TILES) continue;
		const bars = outline(patch, size);
		const filled = (patch.length * size * size) / (bars.length * bars.height);
		const strength = patch.reduce((sum, tile) => sum + tile.strength, 0);
		if (countStripes(gray, bars) >= LEAST_STRIPES)
			patches.push({ bars, weight: filled * strength });
	}
	return patches.sort((a, b) => b.weight - a.weight).map(({ bars }) => bars);
}

/** Where a point of the strip lies in the picture. `along` and `down` run from 0 to 1. */
export function stripPoint(bars: Bars, along: number, down: number): Point {
	const v = (down - 0.5) * bars.height;
	const u =
		(along - 0.5) * bars.length * (1 + 2 * STRIP_MARGIN) * (1 - bars.fan * v);
	const [cos, sin] = [Math.cos(bars.angle), Math.sin(bars.angle)];
	return {
		x: bars.centre.x + u * cos - v * sin,
		y: bars.centre.y + u * sin + v * cos,
	};
}

/** Stands the bars upright. Each row is the mean of its own band, which removes noise and specks. */
export function straightened(
	gray: Gray,
	bars: Bars,
	width: number,
	rows: number,
): Gray {
	const strip = blankGray(width, rows);
	const linesPerRow = Math.min(6, Math.ceil(bars.height / rows / 2));
	for (let row = 0; row < rows; row++) {
		const sums = new Float32Array(width);
		for (let line = 0; line < linesPerRow; line++) {
			const down = (row + (line + 0.5) / linesPerRow) / rows;
			const [from, to] = [stripPoint(bars, 0, down), stripPoint(bars, 1, down)];
			const [stepX, stepY] = [(to.x - from.x) / width, (to.y - from.y) / width];
			for (let x = 0; x < width; x++) {
				sums[x] +=
					sampleAt(gray, from.x + x * stepX, from.y + x * stepY) / linesPerRow;
			}
		}
		strip.data.set(sums, row * width);
	}
	return strip;
}
