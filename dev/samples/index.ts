import { CARD_SAMPLES } from "./cards";
import { CODE_SAMPLES } from "./codes";
import { PAGE_SAMPLES } from "./pages";

/** Draws a picture for the stand-in camera, as SVG text or as an image file's bytes. */
export type DrawSample = () => Promise<string | Buffer>;

export const SAMPLES: Record<string, DrawSample> = {
	...CARD_SAMPLES,
	...CODE_SAMPLES,
	...PAGE_SAMPLES,
};

export function sampleAddress(name: string): string {
	return `/generated/samples/${name}.jpg`;
}
