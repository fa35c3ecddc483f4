import {
	between,
	distance,
	type Pixels,
	type Quad,
	toFractions,
	toPixels,
} from "@/core/pages/geometry";
import { type Channels, splitChannels } from "./channels";
import { sideContrasts } from "./contrast";
import { findEdges } from "./edges";
import { findLines } from "./lines";
import { type Outline, proposeOutlines } from "./outlines";
import { refineCorners } from "./refine";

export type FoundPage = {
	/** In fractions of the photo. A corner may lie a little outside it. */
	corners: Quad;
	/** All four sides are plain to see, so nobody needs to check them. */
	confident: boolean;
};

/** Gives the photo scaled down, with averaging, until its longer side is at most `side`. */
export type ScaledPhoto = (side: number) => Pixels;

/**
 * At the first size print is a blur, and the page's sides are the longest lines left.
 * The others show borders that are too fine or too short for it.
 */
export const SEARCH_SIDES = [160, 240, 320];
export const REFINE_SIDE = 640;

const LINES = 22;
const OUTLINES = 20;
const LEAST_CERTAINTY = 0.3;
const CONFIDENT = 0.55;

/** The quick search, for the live outline. */
export function detectInPreview(photo: ScaledPhoto): FoundPage | null {
	const best = search(photo(SEARCH_SIDES[0]));
	return (
		best && { corners: best.corners, confident: best.certainty >= CONFIDENT }
	);
}

/** The thorough search, for a photo that is kept. It looks closer while in doubt, then fits the sides again. */
export function detectInShot(photo: ScaledPhoto): FoundPage | null {
	let best: Verdict | null = null;
	for (const side of SEARCH_SIDES) {
		const found = search(photo(side));
		if (found && found.rank > (best?.rank ?? 0)) best = found;
		if (best && best.certainty >= CONFIDENT) break;
	}
	if (!best) return null;
	const large = photo(REFINE_SIDE);
	const reach = Math.ceil(
		(1.5 * Math.max(large.width, large.height)) / SEARCH_SIDES[0],
	);
	const corners = refineCorners(large, toPixels(best.corners, large), reach);
	return {
		corners: toFractions(corners, large),
		confident: best.certainty >= CONFIDENT,
	};
}

/** Looks for four lines, since a finger or a shadow breaks a contour. */
function search(pixels: Pixels): Verdict | null {
	const channels = splitChannels(pixels);
	const edges = findEdges(channels);
	const [best] = proposeOutlines(edges, findLines(edges, LINES), OUTLINES)
		.map((outline) => judge(channels, outline))
		.filter(({ certainty }) => certainty >= LEAST_CERTAINTY)
		.sort((a, b) => b.rank - a.rank);
	return best ?? null;
}

type Verdict = {
	corners: Quad;
	/** Orders the outlines of one photo. Larger and more central ones come first. */
	rank: number;
	/** From 0 to 1, whatever the size: how much the outline looks like paper. */
	certainty: number;
};

function judge(channels: Channels, outline: Outline): Verdict {
	const seen = sideContrasts(channels, outline.corners).filter(
		(side) => side !== null,
	);
	const mean = seen.reduce((sum, side) => sum + side, 0) / 4;
	const contrast = 0.7 * mean + 0.3 * Math.min(mean, ...seen);
	const perimeter = outline.corners.reduce(
		(sum, corner, index, all) => sum + distance(corner, all[(index + 1) % 4]),
		0,
	);
	const corners = toFractions(outline.corners, channels);
	const offCentre = distance(between(corners[0], corners[2], 0.5), {
		x: 0.5,
		y: 0.5,
	});
	const strength = outline.score * contrast * (1 - 2 * offCentre ** 2);
	return {
		corners,
		rank: strength / (channels.width + channels.height),
		certainty: strength / perimeter,
	};
}
