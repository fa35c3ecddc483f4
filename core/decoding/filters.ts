import { blankGray, type Gray } from "./gray";

/** The mean of each pixel's square, by running sums: the radius costs nothing. */
export function blurred({ width, height, data }: Gray, radius: number): Gray {
	const result = blankGray(width, height);
	const share = 1 / (2 * radius + 1) ** 2;
	const columns = new Int32Array(width);
	const rowStart = (y: number): number =>
		Math.min(height - 1, Math.max(0, y)) * width;
	for (let y = -radius; y <= radius; y++) {
		const row = rowStart(y);
		for (let x = 0; x < width; x++) columns[x] += data[row + x];
	}
	for (let y = 0; y < height; y++) {
		let sum = 0;
		for (let x = -radius; x <= radius; x++)
			sum += columns[Math.min(width - 1, Math.max(0, x))];
		for (let x = 0; x < width; x++) {
			result.data[y * width + x] = sum * share;
			sum +=
				columns[Math.min(width - 1, x + radius + 1)] -
				columns[Math.max(0, x - radius)];
		}
		const entering = rowStart(y + radius + 1);
		const leaving = rowStart(y - radius);
		for (let x = 0; x < width; x++)
			columns[x] += data[entering + x] - data[leaving + x];
	}
	return result;
}

/** An unsharp mask. */
export function sharpened(gray: Gray, radius: number, amount: number): Gray {
	const result = blurred(blurred(gray, radius), radius);
	const { data } = gray;
	for (let at = 0; at < data.length; at++) {
		result.data[at] = data[at] + amount * (data[at] - result.data[at]);
	}
	return result;
}

/** Gives shadowed, faded and glaring parts the same mean and spread. */
export function withLocalContrast(gray: Gray, radius: number): Gray {
	const { data } = gray;
	const mean = blurred(gray, radius).data;
	const result = blankGray(gray.width, gray.height);
	for (let at = 0; at < data.length; at++)
		result.data[at] = Math.abs(data[at] - mean[at]);
	const spread = blurred(result, radius).data;
	for (let at = 0; at < data.length; at++) {
		// The 4 keeps the noise of blank paper from growing into specks.
		result.data[at] = 128 + (90 * (data[at] - mean[at])) / (spread[at] + 4);
	}
	return result;
}

export function inverted({ width, height, data }: Gray): Gray {
	const result = blankGray(width, height);
	for (let at = 0; at < data.length; at++) result.data[at] = 255 - data[at];
	return result;
}
