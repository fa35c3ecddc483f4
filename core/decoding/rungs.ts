import { fitLine } from "./blurred/fit-line";
import { closeUps } from "./close-up";
import { blurred, inverted, sharpened, withLocalContrast } from "./filters";
import type { Gray } from "./gray";
import type { Search } from "./search";
import type { ReadPass, View } from "./types";
import { fullSizeViews, slantedViews, turnedView, viewOf } from "./views";

export interface Rung {
	/**
	 * `always` rungs run on every picture, and cost little where they have nothing to do. `crowded`
	 * ones also run once two codes are found, since there may be a third. The rest stop at the first.
	 */
	runs?: "always" | "crowded";
	views(search: Search): Iterable<View>;
	/** A reader of its own, in place of the one that the ladder was given. */
	read?: ReadPass;
}

const STRIP_ROWS = 32;
const MOST_CLOSE_UPS = 12;
const MOST_UNBENT = 2;
/** A fitted row is the mean of a whole band, so it counts as several scan lines. */
const LINES_PER_FIT = 3;

function filtered(view: View, filter: (gray: Gray) => Gray): View {
	return { ...view, gray: filter(view.gray) };
}

function enlarged(search: Search): View {
	return search.whole(
		Math.min(2 * search.firstScale, search.scaleFor(1_500_000)),
	);
}

function evenlyLit(gray: Gray): Gray {
	return withLocalContrast(gray, Math.ceil(Math.sqrt(gray.data.length) / 36));
}

function* unreadSymbols(search: Search): Generator<View> {
	const { tally, picture, examined } = search;
	for (const corners of tally.unreadSymbols()) {
		if (examined.has(corners) || examined.size >= MOST_CLOSE_UPS) continue;
		examined.add(corners);
		for (const view of closeUps(
			picture,
			corners,
			examined.size <= MOST_UNBENT,
		)) {
			yield { ...view, only: "square" };
			if (!tally.unreadSymbols().includes(corners)) break;
		}
	}
}

const fitRows: ReadPass = async ({ width, height, data }) =>
	Array.from({ length: height }).flatMap((_, y) => {
		const reading = fitLine(data.subarray(y * width, (y + 1) * width));
		if (!reading) return [];
		const [from, to] = [
			{ x: reading.start, y },
			{ x: reading.end, y },
		];
		return {
			code: reading.code,
			corners: [from, to, to, from],
			isLinear: true,
			lines: LINES_PER_FIT,
		};
	});

/** Cheap and likely first. */
export const RUNGS: Rung[] = [
	{ runs: "always", views: (search) => [search.whole()] },
	{ runs: "always", views: (search) => search.strips(STRIP_ROWS) },
	{
		runs: "always",
		views: ({ firstScale, picture }) =>
			firstScale < 0.9 ? fullSizeViews(picture) : [],
	},
	{
		runs: "crowded",
		views: (search) => [{ ...search.whole(), globalThreshold: true }],
	},
	{ runs: "always", views: unreadSymbols },
	{
		runs: "always",
		views: (search) =>
			search
				.strips(STRIP_ROWS)
				.flatMap((strip) => [
					filtered(strip, (gray) => sharpened(gray, 3, 2)),
					filtered(strip, inverted),
				]),
	},
	{ views: (search) => [search.whole(search.firstScale / 2)] },
	{ views: (search) => [enlarged(search)] },
	{
		runs: "crowded",
		views: (search) => [
			filtered(enlarged(search), (gray) => sharpened(gray, 2, 2.5)),
		],
	},
	{ runs: "crowded", views: (search) => [filtered(search.whole(), evenlyLit)] },
	{
		views: (search) =>
			[1, 2].map((radius) => ({
				...filtered(search.whole(), (gray) => blurred(gray, radius)),
				only: "square",
			})),
	},
	// White modules on a clear background, and light bars on a dark one.
	{
		views({ picture, firstScale }) {
			const view = viewOf(
				picture,
				{ left: 0, top: 0, width: picture.width, height: picture.height },
				firstScale,
				"black",
			);
			return [{ ...view, only: "square" }, filtered(view, inverted)];
		},
	},
	{
		views: (search) =>
			search.strips(2 * STRIP_ROWS).flatMap((strip) => {
				const even = filtered(strip, (gray) => withLocalContrast(gray, 16));
				return [
					even,
					filtered(even, (gray) => sharpened(gray, 2, 3)),
					filtered(even, inverted),
				];
			}),
	},
	{ views: (search) => search.strips(16, 800).slice(0, 2), read: fitRows },
	{
		views: (search) =>
			slantedViews(search.whole(Math.min(1, search.scaleFor(800_000)))),
	},
	...[30, 60].map(
		(degrees): Rung => ({
			views: (search) => [turnedView(enlarged(search), degrees)],
		}),
	),
];
