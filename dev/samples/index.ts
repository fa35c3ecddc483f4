/** Draws a picture for the stand-in camera, as SVG text or as an image file's bytes. */
export type DrawSample = () => Promise<string | Buffer>;

export const SAMPLES: Record<string, DrawSample> = {};

export function sampleAddress(name: string): string {
	return `/generated/samples/${name}.jpg`;
}
