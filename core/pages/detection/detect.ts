import {
	between,
	distance,
	type Pixels,
	type Quad,
	toFractions,
	toPixels,
} from "@/core/pages/geometry";
import { type Channels, splitChannels, WARM_HUES } from "./channels";
import { printInside, sideContrasts } from "./contrast";
import { findEdges } from "./edges";
import { continuingEdges, findLines } from "./lines";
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

const { yellow, red } = WARM_HUES;

/**
 * At the first size print is a blur, and the page's sides are the longest lines left.
 * The second search tells paper from a pink desk, and finds short sides among clutter.
 * The third shows finer borders. `enough` is the certainty that ends the search.
 */
export const SEARCHES = [
	{ side: 160, hue: yellow, specks: true, lines: 40, enough: 0.75 },
	{ side: 160, hue: red, specks: false, lines: 60, enough: 0.65 },
	{ side: 240, hue: yellow, specks: true, lines: 60, enough: 0 },
];
export const REFINE_SIDE = 640;

const OUTLINES = 30;
/** Any two lines make an outline with the photo's borders, so such an outline needs more. */
const LEAST_CERTAINTY = { closed: 0.28, open: 0.35 };
const CONFIDENT = 0.55;

/** The quick search, for the live outline. */
export function detectInPreview(photo: ScaledPhoto): FoundPage | null {
	const best = search(photo, SEARCHES[0]);
	return (
		best && { corners: best.corners, confident: best.certainty >= CONFIDENT }
	);
}

/** The thorough search, for a photo that is kept. It looks closer while in doubt, then fits the sides again. */
export function detectInShot(photo: ScaledPhoto): FoundPage | null {
	let best: Verdict | null = null;
	for (const effort of SEARCHES) {
		const found = search(photo, effort);
		if (found && (!best || overrules(found, best))) best = found;
		if (best && best.certainty >= effort.enough) break;
	}
	if (!best) return null;
	const large = photo(REFINE_SIDE);
	const reach = Math.ceil(
		(1.5 * Math.max(large.width, large.height)) / SEARCHES[0].side,
	);
	const corners = refineCorners(large, toPixels(best.corners, large), reach);
	return {
		corners: toFractions(corners, large),
		confident: best.certainty >= CONFIDENT,
	};
}

/** Ranks grow with the copy's size, which favours the closer look unless it is much less sure. */
function overrules(later: Verdict, earlier: Verdict): boolean {
	return later.rank > earlier.rank && later.certainty > 0.8 * earlier.certainty;
}

/** Looks for four lines, since a finger or a shadow breaks a contour. */
function search(
	photo: ScaledPhoto,
	{ side, hue, specks, lines }: (typeof SEARCHES)[number],
): Verdict | null {
	const channels = splitChannels(photo(side), hue);
	const map = findEdges(channels);
	const voters = specks ? map.edges : continuingEdges(map);
	const [best] = proposeOutlines(map, findLines(map, voters, lines), OUTLINES)
		.map((outline) => judge(channels, outline))
		.filter(({ certainty, shape }) => certainty >= LEAST_CERTAINTY[shape])
		.sort((a, b) => b.rank - a.rank);
	return best ?? null;
}

/** The contrast assumed for a side along the photo's border. */
const UNSEEN_SIDE = 0.4;
const WEAKEST_SIDE_SHARE = 0.3;
const OFF_CENTRE_COST = 3;
const ENOUGH_PRINT = 0.1;
const BLANK_COST = 0.25;

type Verdict = {
	corners: Quad;
	/** Orders the outlines of one photo. Larger, surer and more central ones come first. */
	rank: number;
	/** From 0 to 1, whatever the size: how much the outline looks like paper. */
	certainty: number;
	shape: keyof typeof LEAST_CERTAINTY;
};

function judge(channels: Channels, outline: Outline): Verdict {
	const seen = sideContrasts(channels, outline.corners).filter(
		(side) => side !== null,
	);
	const mean =
		(seen.reduce((sum, side) => sum + side, 0) +
			UNSEEN_SIDE * (4 - seen.length)) /
		4;
	const contrast = mean - WEAKEST_SIDE_SHARE * (mean - Math.min(mean, ...seen));
	const blankness = Math.max(
		0,
		1 - printInside(channels, outline.corners) / ENOUGH_PRINT,
	);
	const perimeter = outline.corners.reduce(
		(sum, corner, index, all) => sum + distance(corner, all[(index + 1) % 4]),
		0,
	);
	const corners = toFractions(outline.corners, channels);
	const offCentre = distance(between(corners[0], corners[2], 0.5), {
		x: 0.5,
		y: 0.5,
	});
	const strength =
		outline.score *
		contrast *
		(1 - OFF_CENTRE_COST * offCentre ** 2) *
		(1 - BLANK_COST * blankness);
	const certainty = strength / perimeter;
	return {
		corners,
		rank: strength * Math.cbrt(certainty),
		certainty,
		shape: seen.length === 4 ? "closed" : "open",
	};
}
