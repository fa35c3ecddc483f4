import {
	type Bars,
	countStripes,
	findBars,
	STRIP_MARGIN,
	straightened,
	stripPoint,
} from "./find-bars";
import type { Gray, Point } from "./gray";
import { Tally } from "./tally";
import type { Picture, View } from "./types";
import { viewOf } from "./views";

/** 2000 × 1500. By area, so that a long screenshot is not shrunk to a thread. */
const FIRST_PIXELS = 3_000_000;
const MOST_PATCHES = 4;

function isPlainlyBarcode(gray: Gray, bars: Bars): boolean {
	return bars.coherence > 0.9 && countStripes(gray, bars) >= 14;
}

/** What the rungs share while they work on one picture. */
export class Search {
	readonly tally = new Tally();
	readonly firstScale: number;
	/** The unread symbols that have had their close-ups. */
	readonly examined = new Set<Point[]>();
	private readonly views = new Map<number, View>();
	private patches: Bars[] | undefined;

	constructor(readonly picture: Picture) {
		this.firstScale = Math.min(
			1,
			this.scaleFor(FIRST_PIXELS),
			16_000 / Math.max(picture.width, picture.height),
		);
	}

	scaleFor(pixels: number): number {
		return Math.sqrt(pixels / (this.picture.width * this.picture.height));
	}

	whole(scale = this.firstScale): View {
		const { width, height } = this.picture;
		const view =
			this.views.get(scale) ??
			viewOf(this.picture, { left: 0, top: 0, width, height }, scale);
		this.views.set(scale, view);
		return view;
	}

	/** Each patch of stripes that is not read yet, stood upright. Once a code is read, only plain ones. */
	strips(rows: number, width?: number): View[] {
		const { gray, toPicture } = this.whole();
		this.patches ??= findBars(gray).slice(0, MOST_PATCHES);
		const isChoosy = this.tally.codes().length > 0;
		return this.patches
			.filter(({ centre }) => !this.tally.isSettledAt(toPicture(centre)))
			.filter((bars) => !isChoosy || isPlainlyBarcode(gray, bars))
			.map((bars) => {
				const length = bars.length * (1 + 2 * STRIP_MARGIN);
				const columns =
					width ?? Math.round(Math.min(2400, Math.max(700, 1.5 * length)));
				return {
					gray: straightened(gray, bars, columns, rows),
					only: "linear",
					toPicture: ({ x, y }) =>
						toPicture(stripPoint(bars, x / columns, (y + 0.5) / rows)),
				};
			});
	}
}
