import { withAsciiDigits, withoutFormatMarks } from "@/contract/typed-text";

export const DOT_STYLES = ["square", "rounded", "dots"] as const;
export const EYE_STYLES = ["square", "rounded", "circle"] as const;
export type DotStyle = (typeof DOT_STYLES)[number];
export type EyeStyle = (typeof EYE_STYLES)[number];

/** Each as #RRGGBB. */
export interface Colours {
	fg: string;
	bg: string;
}

export interface Look extends Colours {
	dotStyle: DotStyle;
	eyeStyle: EyeStyle;
	/** A PNG file. */
	logo: Uint8Array | null;
}

export const PLAIN_LOOK: Look = {
	fg: "#000000",
	bg: "#FFFFFF",
	dotStyle: "square",
	eyeStyle: "square",
	logo: null,
};

export const MIN_CONTRAST = 3;

/** Takes three or six hex digits, with or without the #. */
export function parseColour(typed: string): string | null {
	const text = withAsciiDigits(withoutFormatMarks(typed))
		.normalize("NFKC")
		.replace(/\s/g, "")
		.toUpperCase();
	const digits = /^#?((?:[\dA-F]{3}){1,2})$/.exec(text)?.[1];
	if (!digits) return null;
	return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

/** WCAG 2's relative luminance. */
function luminance(colour: string): number {
	const [red, green, blue] = [1, 3, 5].map((at) => {
		const value = Number.parseInt(colour.slice(at, at + 2), 16) / 255;
		return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Rounded down to a tenth, so that a refused 2.96 is never shown as 3. */
export function contrastOf({ fg, bg }: Colours): number {
	const levels = [luminance(fg) + 0.05, luminance(bg) + 0.05];
	return Math.floor((10 * Math.max(...levels)) / Math.min(...levels)) / 10;
}

export function isInverted({ fg, bg }: Colours): boolean {
	return luminance(fg) > luminance(bg);
}
