import {
	clamp,
	distanceToLine,
	isConvex,
	lineThrough,
	mapQuad,
	type Point,
	type Quad,
	type Size,
} from "./geometry";

// How corners, kept as fractions of a photo, appear and move on screen.

/** A corner stays this far from the line between its neighbours, so the page never collapses. */
const LEAST_CORNER_DEPTH = 0.03;

/** In the view's points, where the photo fills the view and loses its overflow, as the camera preview does. */
export function throughCover(corners: Quad, photo: Size, view: Size): Quad {
	const scale = Math.max(view.width / photo.width, view.height / photo.height);
	return mapQuad(corners, ({ x, y }) => ({
		x: view.width / 2 + (x - 0.5) * photo.width * scale,
		y: view.height / 2 + (y - 0.5) * photo.height * scale,
	}));
}

export function fitInside(photo: Size, view: Size): Size {
	const scale = Math.min(view.width / photo.width, view.height / photo.height);
	return { width: photo.width * scale, height: photo.height * scale };
}

export function turnSize({ width, height }: Size, turns: number): Size {
	return turns % 2 ? { width: height, height: width } : { width, height };
}

/** Where a point of the photo is after clockwise quarter turns. */
export function turnPoint(point: Point, turns: number): Point {
	return turns === 0
		? point
		: turnPoint({ x: 1 - point.y, y: point.x }, turns - 1);
}

export function insidePhoto({ x, y }: Point): Point {
	return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** The corners with one moved, or unchanged where the move would cross them. */
export function moveCorner(corners: Quad, index: number, to: Point): Quad {
	const moved = mapQuad(corners, (corner, at) =>
		at === index ? insidePhoto(to) : corner,
	);
	const hasDepth = moved.every(
		(corner, at) =>
			distanceToLine(
				lineThrough(moved[(at + 1) % 4], moved[(at + 3) % 4]),
				corner,
			) >= LEAST_CORNER_DEPTH,
	);
	return isConvex(moved) && hasDepth ? moved : corners;
}
