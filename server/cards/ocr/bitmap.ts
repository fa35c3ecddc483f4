/** Eight-bit RGB, row by row. */
export type Bitmap = { data: Uint8Array; width: number; height: number };

/** A rectangle around its centre (x, y), turned clockwise by `angle` radians. */
export type Box = {
	x: number;
	y: number;
	width: number;
	height: number;
	angle: number;
};

export type Point = [x: number, y: number];

/** The point that lies `along` and `across` from the box's centre, in the box's own directions. */
export function pointOf(
	box: Pick<Box, "x" | "y" | "angle">,
	along: number,
	across: number,
): Point {
	const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
	return [
		box.x + along * cos - across * sin,
		box.y + along * sin + across * cos,
	];
}

export function cornersOf(box: Box): Point[] {
	return [-0.5, 0.5].flatMap((along) =>
		[-0.5, 0.5].map((across) =>
			pointOf(box, along * box.width, across * box.height),
		),
	);
}

/** The smallest box at this angle that holds the points. */
export function boxAround(points: Point[], angle: number): Box {
	const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
	let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
	for (const [x, y] of points) {
		const along = x * cos + y * sin;
		const across = y * cos - x * sin;
		left = Math.min(left, along);
		right = Math.max(right, along);
		top = Math.min(top, across);
		bottom = Math.max(bottom, across);
	}
	const [x, y] = pointOf(
		{ x: 0, y: 0, angle },
		(left + right) / 2,
		(top + bottom) / 2,
	);
	return { x, y, width: right - left, height: bottom - top, angle };
}

/** Resamples a box of the picture into an upright bitmap. Past the picture, its edge repeats. */
export function cutOut(
	picture: Bitmap,
	box: Box,
	width: number,
	height: number,
): Bitmap {
	const { data: source, width: sourceWidth, height: sourceHeight } = picture;
	const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
	// When shrinking, several samples a pixel keep thin strokes from dropping out.
	const samples = Math.max(1, Math.round(box.height / height));
	const sums = new Float32Array(width * height * 3);
	for (let row = 0; row < height * samples; row++) {
		const across = ((row + 0.5) / (height * samples) - 0.5) * box.height;
		for (let column = 0; column < width * samples; column++) {
			const along = ((column + 0.5) / (width * samples) - 0.5) * box.width;
			const x = Math.max(
				0,
				Math.min(sourceWidth - 1.001, box.x + along * cos - across * sin - 0.5),
			);
			const y = Math.max(
				0,
				Math.min(
					sourceHeight - 1.001,
					box.y + along * sin + across * cos - 0.5,
				),
			);
			const rightShare = x - Math.floor(x);
			const lowerShare = y - Math.floor(y);
			const from = (Math.floor(y) * sourceWidth + Math.floor(x)) * 3;
			const to =
				(Math.floor(row / samples) * width + Math.floor(column / samples)) * 3;
			for (let channel = 0; channel < 3; channel++) {
				const upper = from + channel;
				const lower = upper + sourceWidth * 3;
				sums[to + channel] +=
					(source[upper] * (1 - rightShare) + source[upper + 3] * rightShare) *
						(1 - lowerShare) +
					(source[lower] * (1 - rightShare) + source[lower + 3] * rightShare) *
						lowerShare;
			}
		}
	}
	return {
		data: new Uint8Array(sums.map((sum) => Math.round(sum / samples ** 2))),
		width,
		height,
	};
}
