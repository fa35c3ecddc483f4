/** A picture as one brightness byte a pixel, row by row. */
export interface Gray {
	width: number;
	height: number;
	data: Uint8ClampedArray;
}

export interface Point {
	x: number;
	y: number;
}

export interface Box {
	left: number;
	top: number;
	width: number;
	height: number;
}

export function blankGray(width: number, height: number): Gray {
	return { width, height, data: new Uint8ClampedArray(width * height) };
}

/** The brightness between pixels. Beyond the edge, the edge goes on. */
export function sampleAt(
	{ width, height, data }: Gray,
	x: number,
	y: number,
): number {
	const column = Math.min(width - 1, Math.max(0, x));
	const row = Math.min(height - 1, Math.max(0, y));
	const left = column | 0;
	const top = row | 0;
	const at = top * width + left;
	const right = left < width - 1 ? 1 : 0;
	const below = top < height - 1 ? at + width : at;
	const upper = data[at] + (data[at + right] - data[at]) * (column - left);
	const lower =
		data[below] + (data[below + right] - data[below]) * (column - left);
	return upper + (lower - upper) * (row - top);
}

/** A new picture whose every pixel is taken from the place that `source` names. */
export function remapped(
	gray: Gray,
	width: number,
	height: number,
	source: (point: Point) => Point,
): Gray {
	const result = blankGray(width, height);
	for (let y = 0; y < height; y++) {
		for (let x = 0; x < width; x++) {
			const from = source({ x, y });
			result.data[y * width + x] = sampleAt(gray, from.x, from.y);
		}
	}
	return result;
}

/** `margin` is a share of the longer side. */
export function boxAround(points: Point[], margin = 0): Box {
	const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
	const [left, top] = [Math.min(...xs), Math.min(...ys)];
	const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
	const extra = margin * Math.max(width, height);
	return {
		left: left - extra,
		top: top - extra,
		width: width + 2 * extra,
		height: height + 2 * extra,
	};
}

export function centreOf({ left, top, width, height }: Box): Point {
	return { x: left + width / 2, y: top + height / 2 };
}

export function contains(
	{ left, top, width, height }: Box,
	{ x, y }: Point,
): boolean {
	return x >= left && x <= left + width && y >= top && y <= top + height;
}
