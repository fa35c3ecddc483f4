import type { Point, Size } from "@/core/pages/geometry";
import type { Channels } from "./channels";

/** A pixel on which the picture changes from one shade to another. */
export type Edge = Point & {
	/** The direction of the change, as a unit step. */
	acrossX: number;
	acrossY: number;
	/** From 0 to 1: how much this looks like the border of something. */
	weight: number;
};

export type EdgeMap = Size & {
	edges: Edge[];
	/** For each pixel, its place in `edges`, or -1. */
	indexAt: Int32Array;
};

/** In grey levels of 255. Smaller steps are noise. */
const FAINTEST_STEP = 2;
/** Larger steps count no more, so that a long faint edge beats a short strong one. */
const FULL_STEP = 10;
/** How far to each side of an edge, in pixels, to look for texture. */
const TEXTURE_REACH = 3;

export function findEdges(channels: Channels): EdgeMap {
	const { width, height } = channels;
	const { steepness, slopeX, slopeY } = measureSlopes(channels);
	const edges: Edge[] = [];
	const indexAt = new Int32Array(width * height).fill(-1);
	for (let y = 2; y < height - 2; y++) {
		for (let x = 2, i = y * width + 2; x < width - 2; x++, i++) {
			const step = steepness[i];
			if (step < FAINTEST_STEP) continue;
			const acrossX = slopeX[i] / step;
			const acrossY = slopeY[i] / step;
			// The nearest of the eight neighbours in that direction (sin 22.5° is 0.38).
			const next =
				(acrossX > 0.38 ? 1 : acrossX < -0.38 ? -1 : 0) +
				(acrossY > 0.38 ? width : acrossY < -0.38 ? -width : 0);
			// A blurred edge is several pixels wide. Keep its steepest one, the ridge.
			if (step < steepness[i + next] || step <= steepness[i - next]) continue;

			// Paper is smooth on at least one side of its border. Wood grain and carpet are not.
			const far = next * TEXTURE_REACH;
			const texture = Math.min(
				(steepness[i + far] ?? 0) + (steepness[i + far + next] ?? 0),
				(steepness[i - far] ?? 0) + (steepness[i - far - next] ?? 0),
			);
			const weight =
				Math.min(1, step / FULL_STEP) *
				Math.min(1, 1.25 - (0.7 * texture) / step);
			if (weight < 0.1) continue;
			indexAt[i] = edges.length;
			edges.push({ x: x + 0.5, y: y + 0.5, acrossX, acrossY, weight });
		}
	}
	return { width, height, edges, indexAt };
}

type Slopes = Record<"steepness" | "slopeX" | "slopeY", Float32Array>;

/** The Sobel gradient of whichever channel changes faster at each pixel. */
function measureSlopes({ width, height, brightness, tint }: Channels): Slopes {
	const steepness = new Float32Array(width * height);
	const slopeX = new Float32Array(width * height);
	const slopeY = new Float32Array(width * height);
	const end = width * (height - 1) - 1;
	for (const values of [brightness, tint]) {
		for (let i = width + 1; i < end; i++) {
			const above = i - width;
			const below = i + width;
			const falling = values[below + 1] - values[above - 1];
			const rising = values[above + 1] - values[below - 1];
			const x = falling + rising + 2 * (values[i + 1] - values[i - 1]);
			const y = falling - rising + 2 * (values[below] - values[above]);
			const squared = x * x + y * y;
			// Sobel's sums are four times the step, so this is under one grey level.
			if (squared <= 16) continue;
			const step = Math.sqrt(squared) / 4;
			if (step <= steepness[i]) continue;
			steepness[i] = step;
			slopeX[i] = x / 4;
			slopeY[i] = y / 4;
		}
	}
	return { steepness, slopeX, slopeY };
}
