import type { Quad } from "./geometry";

export const MAX_PAGES = 50;
export const MAX_TITLE_LENGTH = 80;

export const PAGE_FILTERS = [
	"colour",
	"grey",
	"black_white",
	"original",
] as const;
export type PageFilter = (typeof PAGE_FILTERS)[number];
export const DEFAULT_FILTER: PageFilter = "colour";

/** Which part of a photo is the page, and which way up. */
export type Crop = {
	/** In fractions of the photo. */
	corners: Quad;
	/** Clockwise quarter turns, 0 to 3. */
	turns: number;
};

/** Why a page's corners need a look. */
export type Doubt = "unsure" | "not_found";

export function cleanTitle(typed: string): string {
	return typed.replace(/\s+/g, " ").trim();
}
