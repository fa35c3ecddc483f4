import type { FoundPage } from "./detection/detect";
import { clamp, distance, type Pixels } from "./geometry";

/** The page in a preview shot, with a tiny flat copy that tells it from the next page. */
export type Glance = FoundPage & { likeness: Pixels };

const STEADY_MS = 900;
/** How far a steady corner may drift, as a share of the picture. */
const STEADY_DRIFT = 0.025;
/** One missed outline is a flicker. This many in a row mean that the page was taken away. */
const MISSES_UNTIL_GONE = 2;
const SAME_PAGE = 0.7;

export interface AutoCapture {
	/** True when the shutter should fire. */
	observe(glance: Glance | null, nowMs: number): boolean;
	/** The page in view has been photographed, by hand or not. */
	markTaken(): void;
	/** The page in view may be photographed again. */
	forget(): void;
	isTaken(): boolean;
}

export function createAutoCapture(): AutoCapture {
	let steady: { glance: Glance; sinceMs: number } | null = null;
	let latest: Glance | null = null;
	/** "unseen" when the shutter was pressed before any outline was found. */
	let taken: Pixels | "unseen" | null = null;
	let misses = 0;
	return {
		observe(glance, nowMs) {
			latest = glance;
			misses = glance ? 0 : misses + 1;
			if (misses >= MISSES_UNTIL_GONE) taken = null;
			if (!glance?.confident) {
				steady = null;
				return false;
			}
			if (taken === "unseen") taken = glance.likeness;
			if (!steady || !isUnmoved(steady.glance, glance))
				steady = { glance, sinceMs: nowMs };
			if (nowMs - steady.sinceMs < STEADY_MS) return false;
			if (taken && similarity(taken, glance.likeness) < SAME_PAGE) taken = null;
			return taken === null;
		},
		markTaken() {
			taken = latest?.confident ? latest.likeness : "unseen";
		},
		forget() {
			taken = null;
			steady = null;
		},
		isTaken: () => taken !== null,
	};
}

function isUnmoved(before: Glance, now: Glance): boolean {
	return (
		now.corners.every(
			(corner, index) => distance(corner, before.corners[index]) < STEADY_DRIFT,
		) && similarity(before.likeness, now.likeness) >= SAME_PAGE
	);
}

/** Near 1 for the same print and near 0 for another. It compares detail, so the light may change. */
function similarity(a: Pixels, b: Pixels): number {
	const margin = 4;
	// How much lighter a pixel is than those two rows above and below it, in per cent.
	const detail = ({ data, width }: Pixels, x: number, y: number): number => {
		const green = (row: number): number => data[(row * width + x) * 4 + 1] + 1;
		return clamp(
			(200 * green(y)) / (green(y - 2) + green(y + 2)) - 100,
			-10,
			10,
		);
	};
	// Starting above zero makes two blank pages alike, whatever their noise.
	let shared = a.width * a.height;
	let total = shared;
	for (let y = margin; y < a.height - margin; y++) {
		for (let x = margin; x < a.width - margin; x++) {
			const inA = detail(a, x, y);
			const inB = detail(b, x, y);
			shared += 2 * inA * inB;
			total += inA * inA + inB * inB;
		}
	}
	return shared / total;
}
