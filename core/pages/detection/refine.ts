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

const STATIONS = 40;
const END_STATIONS = 10;
/** In pixels: points this close to a line agree with it. */
const AGREEMENT = 1.2;
const FAINTEST_STEP = 3;

type BorderPoint = Point & { weight: number };
/** Where the border was found at each station along a side, if at all. */
type Stations = (BorderPoint | null)[];

/** A side as it runs near each of its corners. On curled paper the two differ. */
type Side = { start: Line; end: Line };

/** Moves each side of a rough outline, by at most `reach` pixels, onto the page's true border. */
export function refineCorners(photo: Pixels, rough: Quad, reach: number): Quad {
	const sides = rough.map((corner, index) =>
		refineSide(photo, corner, rough[(index + 1) % 4], reach),
	);
	const refined = mapQuad(rough, (corner, index) => {
		const moved = crossing(sides[(index + 3) % 4].end, sides[index].start);
		return distance(moved, corner) < 3 * reach ? moved : corner;
	});
	return isConvex(refined) ? refined : rough;
}

function refineSide(
	photo: Pixels,
	from: Point,
	to: Point,
	reach: number,
): Side {
	const out = outward(from, to);
	const points = Array.from({ length: STATIONS }, (_, station) =>
		sharpestStep(
			photo,
			between(from, to, (station + 1) / (STATIONS + 1)),
			out,
			reach,
		),
	);
	const straight = largestRow(points);
	const whole =
		straight.length < STATIONS * 0.45
			? lineThrough(from, to)
			: fitLine(straight);
	return {
		start: followCurl(whole, points.slice(0, END_STATIONS)),
		end: followCurl(whole, points.slice(-END_STATIONS)),
	};
}

/** The line through one end of a side, where that end clearly leaves the rest. */
function followCurl(whole: Line, end: Stations): Line {
	const own = largestRow(end);
	return own.length >= end.length * 0.8 &&
		own.length > pointsOn(whole, end).length
		? fitLine(own)
		: whole;
}

/** Some points land on a finger or on print. This keeps the largest group that shares a line. */
function largestRow(stations: Stations): BorderPoint[] {
	const points = stations.filter((point) => point !== null);
	let row: BorderPoint[] = [];
	for (let first = 0; first < points.length - row.length; first += 2) {
		for (let second = first + 5; second < points.length; second += 2) {
			const near = pointsOn(lineThrough(points[first], points[second]), points);
			if (near.length > row.length) row = near;
		}
	}
	return row;
}

function pointsOn(line: Line, stations: Stations): BorderPoint[] {
	return stations.filter(
		(point): point is BorderPoint =>
			point !== null && distanceToLine(line, point) < AGREEMENT,
	);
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
