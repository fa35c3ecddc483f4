import {
	between,
	crossing,
	distance,
	distanceToLine,
	fitLine,
	isConvex,
	type Line,
	lineThrough,
	mapQuad,
	outward,
	type Pixels,
	type Point,
	type Quad,
} from "@/core/pages/geometry";

const STATIONS = 32;
/** In pixels: points this close to a line agree with it. */
const AGREEMENT = 1.5;
const FAINTEST_STEP = 3;

type BorderPoint = Point & { weight: number };

/** Moves each side of a rough outline, by at most `reach` pixels, onto the page's true border. */
export function refineCorners(photo: Pixels, rough: Quad, reach: number): Quad {
	const sides = rough.map((corner, index) =>
		refineSide(photo, corner, rough[(index + 1) % 4], reach),
	);
	const refined = mapQuad(rough, (corner, index) => {
		const moved = crossing(sides[(index + 3) % 4], sides[index]);
		return distance(moved, corner) < 3 * reach ? moved : corner;
	});
	return isConvex(refined) ? refined : rough;
}

function refineSide(
	photo: Pixels,
	from: Point,
	to: Point,
	reach: number,
): Line {
	const out = outward(from, to);
	const points = Array.from({ length: STATIONS }, (_, station) =>
		sharpestStep(
			photo,
			between(from, to, (station + 1) / (STATIONS + 1)),
			out,
			reach,
		),
	).filter((point) => point !== null);

	// Some points land on a finger or on print. Keep the largest group that shares a line.
	let agreeing: BorderPoint[] = [];
	for (let first = 0; first < points.length; first += 2) {
		for (let second = first + 5; second < points.length; second += 2) {
			const line = lineThrough(points[first], points[second]);
			const near = points.filter(
				(point) => distanceToLine(line, point) < AGREEMENT,
			);
			if (near.length > agreeing.length) agreeing = near;
		}
	}
	return agreeing.length < STATIONS * 0.45
		? lineThrough(from, to)
		: fitLine(agreeing);
}

/** Walks across the border at one place, and returns where the colour changes most. */
function sharpestStep(
	photo: Pixels,
	at: Point,
	out: Point,
	reach: number,
): BorderPoint | null {
	const shifted = (by: number): Point => ({
		x: at.x + out.x * by,
		y: at.y + out.y * by,
	});
	const colours = Array.from({ length: 2 * reach + 3 }, (_, index) =>
		colourAlong(photo, shifted(index - reach - 1), out),
	);
	let best: BorderPoint | null = null;
	let bestStep = FAINTEST_STEP;
	for (let shift = -reach; shift <= reach; shift++) {
		const inner = colours[shift + reach];
		const outer = colours[shift + reach + 2];
		if (!inner || !outer) continue;
		const nearness = 1 - (0.5 * Math.abs(shift)) / reach;
		const step =
			nearness * Math.hypot(inner.light - outer.light, inner.blue - outer.blue);
		if (step <= bestStep) continue;
		bestStep = step;
		best = { ...shifted(shift), weight: 1 };
	}
	return best;
}

/** The mean of five pixels parallel to the border, which calms noise without blurring the border. */
function colourAlong(
	{ data, width, height }: Pixels,
	at: Point,
	out: Point,
): { light: number; blue: number } | null {
	let yellow = 0;
	let blue = 0;
	for (let along = -4; along <= 4; along += 2) {
		const x = Math.floor(at.x - out.y * along);
		const y = Math.floor(at.y + out.x * along);
		if (x < 0 || y < 0 || x >= width || y >= height) return null;
		const byte = (y * width + x) * 4;
		yellow += data[byte] + data[byte + 1];
		blue += data[byte + 2];
	}
	return { light: (yellow + blue) / 15, blue: (2 * blue - yellow) / 5 };
}
