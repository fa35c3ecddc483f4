import {
	distance,
	mapQuad,
	type Quad,
	type Size,
	startAt,
	toPixels,
} from "./geometry";
import type { Crop } from "./page";

/** Pictures fill 99% of the sheet, which makes this 200 dpi. */
const DOTS_PER_POINT = 198 / 72;
/** A till roll, 80 mm, in points. A long receipt keeps this width rather than shrink to a sheet's height. */
const ROLL_WIDTH = 227;
/** Focal lengths, as multiples of the photo's longer side. Most phones' main lens is near 0.75. */
const LENS = { shortest: 0.55, usual: 0.75, longest: 2.2 };

/** The crop's corners in pixels, starting from the one that ends up top left. */
export function uprightCorners({ corners, turns }: Crop, photo: Size): Quad {
	return startAt(toPixels(corners, photo), (4 - turns) % 4);
}

/** The 3×3 matrix, row by row, that takes the unit square's corners to the quad's. */
function squareToQuad([a, b, c, d]: Quad): number[] {
	const skewX = a.x - b.x + c.x - d.x;
	const skewY = a.y - b.y + c.y - d.y;
	const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
	// How much farther from the camera the page gets along its width, and along its height.
	const depthU = (skewX * (d.y - c.y) - skewY * (d.x - c.x)) / determinant;
	const depthV = (skewY * (b.x - c.x) - skewX * (b.y - c.y)) / determinant;
	return [
		[b.x * (1 + depthU) - a.x, d.x * (1 + depthV) - a.x, a.x],
		[b.y * (1 + depthU) - a.y, d.y * (1 + depthV) - a.y, a.y],
		[depthU, depthV, 1],
	].flat();
}

/** The matrix that lays the quad flat on a rectangle: the inverse of the one above, scaled. */
export function quadToRectangle(quad: Quad, { width, height }: Size): number[] {
	const [a, b, c, d, e, f, g, h] = squareToQuad(quad);
	const determinant = a * (e - f * h) - b * (d - f * g) + c * (d * h - e * g);
	return [
		[e - f * h, c * h - b, b * f - c * e].map((value) => value * width),
		[f * g - d, a - c * g, c * d - a * f].map((value) => value * height),
		[d * h - e * g, b * g - a * h, a * e - b * d],
	]
		.flat()
		.map((value) => value / determinant);
}

/** The real sheet's width over its height. A tilted page looks shorter than it is. */
export function trueProportions(corners: Quad, photo: Size): number {
	const side = Math.max(photo.width, photo.height);
	const [ux, vx, , uy, vy, , uz, vz] = squareToQuad(
		mapQuad(corners, ({ x, y }) => ({
			x: (x - photo.width / 2) / side,
			y: (y - photo.height / 2) / side,
		})),
	);
	// The sheet's sides are square to each other, which fixes the focal length,
	// unless two of them look parallel.
	const measured = Math.sqrt(-(ux * vx + uy * vy) / (uz * vz));
	const focal =
		measured > LENS.shortest && measured < LENS.longest ? measured : LENS.usual;
	return Math.hypot(ux, uy, uz * focal) / Math.hypot(vx, vy, vz * focal);
}

/** The flat page's size in pixels: what the photo holds, up to 200 dpi on the paper. */
export function flatSize(crop: Crop, photo: Size, paper: Size): Size {
	const corners = uprightCorners(crop, photo);
	const [a, b, c, d] = corners;
	const ratio = trueProportions(corners, photo);
	const captured = Math.max(
		distance(a, d),
		distance(b, c),
		distance(a, b) / ratio,
		distance(d, c) / ratio,
	);
	const elongation = Math.max(ratio, 1 / ratio);
	const shortSide =
		DOTS_PER_POINT *
		Math.min(paper.width, Math.max(ROLL_WIDTH, paper.height / elongation));
	const height = Math.min(captured, shortSide / Math.min(1, ratio));
	return {
		width: Math.max(1, Math.round(height * ratio)),
		height: Math.max(1, Math.round(height)),
	};
}
