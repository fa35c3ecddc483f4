import { create } from "qrcode";

export const MAX_CHARACTERS = 1200;

/** What the largest code, version 40, holds at each level (ISO/IEC 18004, table 7). */
const MAX_BYTES = { M: 2331, H: 1273 };

export type Overflow = "too_long" | "too_many_bytes" | "too_long_for_logo";

/** A square of modules, row by row. */
export interface Matrix {
	size: number;
	dark: Uint8Array;
	/** The patterns that a scanner finds its way by, as opposed to data. */
	structural: Uint8Array;
}

export function countCharacters(encoded: string): number {
	return Array.from(encoded).length;
}

export function overflowOf(encoded: string, hasLogo: boolean): Overflow | null {
	if (countCharacters(encoded) > MAX_CHARACTERS) return "too_long";
	const bytes = new TextEncoder().encode(encoded).length;
	if (bytes > MAX_BYTES.M) return "too_many_bytes";
	return hasLogo && bytes > MAX_BYTES.H ? "too_long_for_logo" : null;
}

/** Throws on an overflow. */
export function buildMatrix(encoded: string, hasLogo: boolean): Matrix {
	// One run of UTF-8: scanners guess the character set of each run, and guess worse on short ones.
	const { modules } = create(
		[{ mode: "byte", data: new TextEncoder().encode(encoded) }],
		{ errorCorrectionLevel: hasLogo ? "H" : "M" },
	);
	return {
		size: modules.size,
		dark: modules.data,
		structural: modules.reservedBit,
	};
}
