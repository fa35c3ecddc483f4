import { type Box, type Point, remapped } from "./gray";
import type { Picture, View } from "./types";

/** iOS refuses a canvas of more than 4096 × 4096 pixels. */
const TILE = 4096;
const TILE_OVERLAP = 600;

export function viewOf(
	picture: Picture,
	box: Box,
	scale: number,
	backdrop?: "black",
): View {
	return {
		gray: picture.draw(box, scale, backdrop),
		toPicture: ({ x, y }) => ({
			x: box.left + x / scale,
			y: box.top + y / scale,
		}),
	};
}

export function remappedView(
	view: View,
	width: number,
	height: number,
	source: (point: Point) => Point,
): View {
	return {
		gray: remapped(view.gray, Math.ceil(width), Math.ceil(height), source),
		toPicture: (point) => view.toPicture(source(point)),
	};
}

export function turnedView(view: View, degrees: number): View {
	const [cos, sin] = [
		Math.cos((degrees * Math.PI) / 180),
		Math.sin((degrees * Math.PI) / 180),
	];
	const { gray } = view;
	const width = gray.width * cos + gray.height * sin;
	const height = gray.width * sin + gray.height * cos;
	return remappedView(view, width, height, ({ x, y }) => ({
		x: gray.width / 2 + (x - width / 2) * cos - (y - height / 2) * sin,
		y: gray.height / 2 + (x - width / 2) * sin + (y - height / 2) * cos,
	}));
}

/** Undoes the squeeze and shear of a square code seen from far to one side, above or below. */
export function* slantedViews(view: View): Generator<View> {
	const { width, height } = view.gray;
	for (const shear of [0, 0.3, -0.3]) {
		const wide = remappedView(view, 2 * width, height, ({ x, y }) => ({
			x: x / 2,
			y: y + shear * (x - width),
		}));
		yield { ...wide, only: "square" };
		const tall = remappedView(view, width, 2 * height, ({ x, y }) => ({
			x: x + shear * (y - height),
			y: y / 2,
		}));
		yield { ...tall, only: "square" };
	}
}

/** The picture at full size, in overlapping pieces that a canvas can hold. */
export function* fullSizeViews(picture: Picture): Generator<View> {
	const starts = (length: number): number[] =>
		Array.from(
			{
				length: Math.max(
					1,
					Math.ceil((length - TILE_OVERLAP) / (TILE - TILE_OVERLAP)),
				),
			},
			(_, at) => at * (TILE - TILE_OVERLAP),
		);
	for (const top of starts(picture.height)) {
		for (const left of starts(picture.width)) {
			const width = Math.min(TILE, picture.width - left);
			const height = Math.min(TILE, picture.height - top);
			yield viewOf(picture, { left, top, width, height }, 1);
		}
	}
}
