import type { Pixels, Size } from "@/core/pages/geometry";

/** Two grey pictures of one photo, a number a pixel. */
export type Channels = Size & {
	/** Light and dark, with the print erased. */
	brightness: Int16Array;
	/** Light and dark, with the print. */
	unerased: Int16Array;
	/** Blue against a warm hue: white paper on a pale desk differs mostly in this. */
	tint: Int16Array;
};

/** Tint varies far less than brightness, so it is amplified to compete. */
const TINT_GAIN = 2;

/** What blue is set against, as the share of red in a mix with green. */
export const WARM_HUES = { yellow: 0.5, red: 1 };

export function splitChannels(
	{ data, width, height }: Pixels,
	warmHue: number,
): Channels {
	const count = width * height;
	const brightness = new Int16Array(count);
	const tint = new Int16Array(count);
	for (let pixel = 0, byte = 0; pixel < count; pixel++, byte += 4) {
		const red = data[byte];
		const green = data[byte + 1];
		const blue = data[byte + 2];
		brightness[pixel] = (red + green + blue) / 3;
		tint[pixel] = (blue - green + (green - red) * warmHue) * TINT_GAIN;
	}
	return {
		width,
		height,
		brightness: erasePrint(brightness, width),
		unerased: brightness,
		tint,
	};
}

/**
 * A 3×3 "closing". Light spreads by a pixel, which swallows thin dark strokes,
 * and then retreats by a pixel, which puts large shapes back where they were.
 */
function erasePrint(values: Int16Array, width: number): Int16Array {
	const spread = lightest(lightest(values, 1), width);
	return darkest(darkest(spread, 1), width);
}

/** Each value, or a lighter neighbour's: `step` is 1 along rows and the width along columns. */
function lightest(values: Int16Array, step: number): Int16Array {
	const result = values.slice();
	for (let i = step, end = values.length - step; i < end; i++) {
		const before = values[i - step];
		const after = values[i + step];
		if (before > result[i]) result[i] = before;
		if (after > result[i]) result[i] = after;
	}
	return result;
}

function darkest(values: Int16Array, step: number): Int16Array {
	const result = values.slice();
	for (let i = step, end = values.length - step; i < end; i++) {
		const before = values[i - step];
		const after = values[i + step];
		if (before < result[i]) result[i] = before;
		if (after < result[i]) result[i] = after;
	}
	return result;
}
