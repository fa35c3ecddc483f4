import type { ScannedCode } from "@/core/content/symbology";
import type { Box, Gray, Point } from "./gray";

export interface Picture {
	width: number;
	height: number;
	/** Draws a part of the picture. Clear pixels and all beyond its edge take the backdrop. */
	draw(box: Box, scale: number, backdrop?: "white" | "black"): Gray;
}

export interface PassOptions {
	/** One threshold for the whole picture, in place of one for each neighbourhood. */
	globalThreshold?: boolean;
	only?: "linear" | "square";
}

export interface Sighting {
	/** Null where a symbol was found and could not be read. */
	code: ScannedCode | null;
	/** Clockwise from the symbol's own top left. */
	corners: Point[];
	isLinear: boolean;
	/** For a linear code, how many scan lines gave this text. */
	lines: number;
}

/** One pass of a barcode reader over one rendering. */
export type ReadPass = (
	gray: Gray,
	options: PassOptions,
) => Promise<Sighting[]>;

/** A rendering of the picture, or of a part of it, to run a pass over. */
export interface View extends PassOptions {
	gray: Gray;
	toPicture(point: Point): Point;
}
