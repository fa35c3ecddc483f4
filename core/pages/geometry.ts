export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];
/** A picture as rows of red, green, blue and alpha bytes. */
export type Pixels = Size & { data: Uint8Array | Uint8ClampedArray };

/** Stored corners are fractions of the photo, so they fit every copy of it. */
export const WHOLE_PHOTO: Quad = [
	{ x: 0, y: 0 },
	{ x: 1, y: 0 },
	{ x: 1, y: 1 },
	{ x: 0, y: 1 },
];

export function mapQuad(
	quad: Quad,
	change: (corner: Point, index: number) => Point,
): Quad {
	return quad.map(change) as Quad;
}

export function toPixels(quad: Quad, { width, height }: Size): Quad {
	return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

export function toFractions(quad: Quad, { width, height }: Size): Quad {
	return mapQuad(quad, ({ x, y }) => ({ x: x / width, y: y / height }));
}

export function clamp(value: number, low: number, high: number): number {
	return value < low ? low : Math.min(value, high);
}

export function distance(a: Point, b: Point): number {
	return Math.hypot(a.x - b.x, a.y - b.y);
}

export function between(a: Point, b: Point, share: number): Point {
	return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

/** Positive where the path a → b → c turns clockwise on screen. */
export function turn(a: Point, b: Point, c: Point): number {
	return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
}

/** Positive for a clockwise polygon, negative for an anticlockwise one. */
export function signedArea(polygon: Point[]): number {
	return polygon.reduce((sum, a, index) => {
		const b = polygon[(index + 1) % polygon.length];
		return sum + (a.x * b.y - b.x * a.y) / 2;
	}, 0);
}

/** True when the corners run clockwise, with no dent and no crossing. */
export function isConvex([a, b, c, d]: Quad): boolean {
	return (
		turn(a, b, c) > 0 &&
		turn(b, c, d) > 0 &&
		turn(c, d, a) > 0 &&
		turn(d, a, b) > 0
	);
}

/** The same corners, with the one at `first` leading. */
export function startAt(quad: Quad, first: number): Quad {
	return mapQuad(quad, (_, index) => quad[(first + index) % 4]);
}

/** Clockwise, starting with the side that runs most nearly left to right. */
export function orderCorners(quad: Quad): Quad {
	const clockwise = signedArea(quad) > 0 ? quad : ([...quad].reverse() as Quad);
	const rightward = clockwise.map((corner, index) => {
		const next = clockwise[(index + 1) % 4];
		return (next.x - corner.x) / distance(corner, next);
	});
	return startAt(clockwise, rightward.indexOf(Math.max(...rightward)));
}

/** The unit step that leaves a clockwise quad across its side a → b. */
export function outward(a: Point, b: Point): Point {
	const length = distance(a, b);
	return { x: (b.y - a.y) / length, y: (a.x - b.x) / length };
}

/** The size scaled down, never up, until its longer side is at most `side`. */
export function shrinkTo({ width, height }: Size, side: number): Size {
	const scale = Math.min(1, side / Math.max(width, height));
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}

/** Every point with `normal · point = offset`. The normal has length 1. */
export type Line = { normal: Point; offset: number };

export function lineThrough(a: Point, b: Point): Line {
	const normal = outward(a, b);
	return { normal, offset: normal.x * a.x + normal.y * a.y };
}

export function distanceToLine(
	{ normal, offset }: Line,
	{ x, y }: Point,
): number {
	return Math.abs(normal.x * x + normal.y * y - offset);
}

/** Where two lines meet. Parallel lines give a point that is not finite. */
export function crossing(a: Line, b: Line): Point {
	const sine = a.normal.x * b.normal.y - a.normal.y * b.normal.x;
	return {
		x: (a.offset * b.normal.y - b.offset * a.normal.y) / sine,
		y: (b.offset * a.normal.x - a.offset * b.normal.x) / sine,
	};
}

/** The line that passes closest to the points (total least squares). */
export function fitLine(points: (Point & { weight: number })[]): Line {
	let total = 0;
	let sumX = 0;
	let sumY = 0;
	let sumXY = 0;
	let sumSquareGap = 0;
	for (const { x, y, weight } of points) {
		total += weight;
		sumX += weight * x;
		sumY += weight * y;
		sumXY += weight * x * y;
		sumSquareGap += weight * (x * x - y * y);
	}
	const x = sumX / total;
	const y = sumY / total;
	const direction =
		Math.atan2(
			2 * (sumXY / total - x * y),
			sumSquareGap / total - (x * x - y * y),
		) / 2;
	const normal = { x: -Math.sin(direction), y: Math.cos(direction) };
	return { normal, offset: normal.x * x + normal.y * y };
}
