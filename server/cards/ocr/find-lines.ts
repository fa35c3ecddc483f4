import {
	type Bitmap,
	type Box,
	boxAround,
	cornersOf,
	cutOut,
	type Point,
	pointOf,
} from "./bitmap";
import type { Network } from "./paddle-models";

const ROUGH_PIXELS = 300_000;
const FINE_PIXELS = 480_000;
/** The detector's input sides are multiples of this. */
const STRIDE = 32;
const TEXT_THRESHOLD = 0.3;
const MIN_MEAN_SCORE = 0.6;
/** The detector marks a shrunken core of each line (DBNet), which this ratio grows back. */
const UNCLIP_RATIO = 1.6;

/** Removes the connected text pixels around `start` from the map. */
function takeBlob(
	scores: Float32Array,
	width: number,
	start: number,
): { points: Point[]; meanScore: number } {
	const points: Point[] = [];
	let total = 0;
	const open = [start];
	for (let at = open.pop(); at !== undefined; at = open.pop()) {
		if (!(scores[at] > TEXT_THRESHOLD)) continue;
		total += scores[at];
		scores[at] = 0;
		const x = at % width;
		points.push([x + 0.5, Math.floor(at / width) + 0.5]);
		open.push(at - width, at + width);
		if (x > 0) open.push(at - 1);
		if (x < width - 1) open.push(at + 1);
	}
	return { points, meanScore: total / points.length };
}

function principalAngle(points: Point[]): number {
	const meanX = points.reduce((sum, [x]) => sum + x, 0) / points.length;
	const meanY = points.reduce((sum, [, y]) => sum + y, 0) / points.length;
	let [spread, skew] = [0, 0];
	for (const [x, y] of points) {
		spread += (x - meanX) ** 2 - (y - meanY) ** 2;
		skew += 2 * (x - meanX) * (y - meanY);
	}
	return Math.atan2(skew, spread) / 2;
}

function lineAround(points: Point[]): Box {
	const fitted = boxAround(points, principalAngle(points));
	// A stubby blob has no direction of its own.
	const core = fitted.width > 3 * fitted.height ? fitted : boxAround(points, 0);
	const [width, height] = [core.width + 1, core.height + 1];
	const growth = (width * height * UNCLIP_RATIO) / (width + height);
	return { ...core, width: width + growth, height: height + growth };
}

/** Runs the detector on a region, scaled to about `pixels`. The boxes are in the picture's frame. */
async function detect(
	detector: Network,
	picture: Bitmap,
	region: Box,
	pixels: number,
): Promise<Box[]> {
	const scale = Math.sqrt(pixels / (region.width * region.height));
	const [width, height] = [region.width, region.height].map(
		(side) => Math.ceil((side * scale) / STRIDE) * STRIDE,
	);
	const scores = await detector(
		cutOut(
			picture,
			{ ...region, width: width / scale, height: height / scale },
			width,
			height,
		),
	);

	const boxes: Box[] = [];
	for (let at = 0; at < scores.length; at++) {
		if (scores[at] <= TEXT_THRESHOLD) continue;
		const { points, meanScore } = takeBlob(scores, width, at);
		if (points.length < 16 || meanScore < MIN_MEAN_SCORE) continue;
		const line = lineAround(points);
		const [x, y] = pointOf(
			region,
			(line.x - width / 2) / scale,
			(line.y - height / 2) / scale,
		);
		boxes.push({
			x,
			y,
			width: line.width / scale,
			height: line.height / scale,
			angle: region.angle + line.angle,
		});
	}
	return boxes;
}

/** The detector finds the words of a large line one by one. */
function joinWords(boxes: Box[], angle: number): Box[] {
	const placeOf = (box: Box): Point =>
		pointOf({ x: 0, y: 0, angle: -angle }, box.x, box.y);
	const lines: Box[] = [];
	for (const box of boxes.toSorted((a, b) => placeOf(a)[0] - placeOf(b)[0])) {
		const [x, y] = placeOf(box);
		const index = lines.findIndex((line) => {
			const [lineX, lineY] = placeOf(line);
			const height = Math.min(line.height, box.height);
			const gap = x - lineX - (line.width + box.width) / 2;
			const areWords = [line, box].every(
				({ width }) => width > 1.3 * height && width < 7 * height,
			);
			return (
				areWords &&
				gap < 0.3 * height &&
				Math.abs(y - lineY) < 0.35 * height &&
				Math.max(line.height, box.height) < 1.6 * height
			);
		});
		if (index < 0) lines.push(box);
		else
			lines[index] = boxAround([lines[index], box].flatMap(cornersOf), angle);
	}
	return lines;
}

/** Angles are doubled for the mean, since a line reads the same to the detector upside down. */
function commonAngle(lines: Box[]): number {
	const total = (part: (angle: number) => number): number =>
		lines.reduce(
			(sum, line) => sum + (line.width - line.height) * part(2 * line.angle),
			0,
		);
	return Math.atan2(total(Math.sin), total(Math.cos)) / 2;
}

/**
 * A rough pass finds where the text is and how it slants; a fine pass on that part alone,
 * straightened and enlarged, separates small lines. The result may be upside down.
 */
export async function findLines(
	detector: Network,
	picture: Bitmap,
): Promise<{ angle: number; boxes: Box[] }> {
	const { width, height } = picture;
	const rough = await detect(
		detector,
		picture,
		{ x: width / 2, y: height / 2, width, height, angle: 0 },
		ROUGH_PIXELS,
	);
	if (rough.length === 0) return { angle: 0, boxes: [] };

	const text = boxAround(rough.flatMap(cornersOf), commonAngle(rough));
	const margin = 0.12 * Math.max(text.width, text.height);
	const region = {
		...text,
		width: text.width + margin,
		height: text.height + margin,
	};
	return {
		angle: text.angle,
		boxes: joinWords(
			await detect(detector, picture, region, FINE_PIXELS),
			text.angle,
		),
	};
}
