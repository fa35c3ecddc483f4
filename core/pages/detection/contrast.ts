import { between, outward, type Point, type Quad } from "@/core/pages/geometry";
import type { Channels } from "./channels";

const SAMPLES = 14;
/** How far to each side of a border its colours are read, in pixels. */
const REACH = 2.5;
/** A step of this many grey levels is as convincing as any larger one. */
const CLEAR_STEP = 12;
/** Paper is seldom both darker and yellower than what it lies on. */
const DARK_PAGE_TRUST = 0.6;
/** A side that is lighter here and darker there may be a striped card, but is more often clutter. */
const MIXED_TRUST = 0.35;
const DARKEST_PAPER = 60;
const FAINTEST_PRINT = 0.04;

/**
 * For each side, from 0 to 1, how steadily the inside differs from the outside.
 * A ruled line or a cable has the same colour on both sides, and scores 0.
 * A side along the photo's border can't be judged, and gives null.
 */
export function sideContrasts(
	channels: Channels,
	corners: Quad,
): (number | null)[] {
	return corners.map((corner, index) =>
		contrastAcross(channels, corner, corners[(index + 1) % 4]),
	);
}

function contrastAcross(
	{ width, height, brightness, tint }: Channels,
	from: Point,
	to: Point,
): number | null {
	const out = outward(from, to);
	const indexOf = (x: number, y: number): number =>
		x < 0 || y < 0 || x >= width || y >= height
			? -1
			: (y | 0) * width + (x | 0);
	let seen = 0;
	let lighter = 0;
	let bluer = 0;
	let anyWay = 0;
	for (let sample = 0; sample < SAMPLES; sample++) {
		const { x, y } = between(from, to, (sample + 0.5) / SAMPLES);
		const inside = indexOf(x - out.x * REACH, y - out.y * REACH);
		const outside = indexOf(x + out.x * REACH, y + out.y * REACH);
		if (inside < 0 || outside < 0) continue;
		const light = brightness[inside] - brightness[outside];
		const blue = tint[inside] - tint[outside];
		const scale = Math.max(CLEAR_STEP, Math.hypot(light, blue));
		// Signs are kept, so that steps which point both ways cancel out.
		lighter += light / scale;
		bluer += blue / scale;
		anyWay += Math.hypot(light, blue) / scale;
		seen++;
	}
	if (seen < SAMPLES / 4) return null;
	const oneWay =
		Math.hypot(lighter, bluer) *
		(lighter + bluer < 0 && lighter < 0 ? DARK_PAGE_TRUST : 1);
	return (oneWay + MIXED_TRUST * (anyWay - oneWay)) / seen;
}

/** The share of the inside that holds print on a light ground, which desks and floors lack. */
export function printInside(
	{ width, height, brightness, unerased }: Channels,
	[a, b, c, d]: Quad,
): number {
	let printed = 0;
	for (let row = 2; row < SAMPLES + 2; row++) {
		const left = between(a, d, row / (SAMPLES + 3));
		const right = between(b, c, row / (SAMPLES + 3));
		for (let column = 2; column < SAMPLES + 2; column++) {
			const x = left.x + ((right.x - left.x) * column) / (SAMPLES + 3);
			const y = left.y + ((right.y - left.y) * column) / (SAMPLES + 3);
			if (x < 0 || y < 0 || x >= width || y >= height) continue;
			const pixel = (y | 0) * width + (x | 0);
			if (
				brightness[pixel] > DARKEST_PAPER &&
				unerased[pixel] < brightness[pixel] * (1 - FAINTEST_PRINT)
			)
				printed++;
		}
	}
	return printed / SAMPLES ** 2;
}
