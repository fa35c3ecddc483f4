import type { Size } from "./geometry";

/** In points, 72 to the inch. */
export const PAPERS = {
	a4: { width: 595, height: 842 },
	letter: { width: 612, height: 792 },
} satisfies Record<string, Size>;

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function paperOf(region: string | null): Size {
	return LETTER_REGIONS.includes(region?.toUpperCase() ?? "")
		? PAPERS.letter
		: PAPERS.a4;
}
