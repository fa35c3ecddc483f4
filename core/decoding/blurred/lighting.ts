// Turns brightness along a symbol into darkness: 0 for its paper, 1 for its ink.

const TERMS = 6;

/** A first guess: the paper is as bright as the quiet zones, and ink covers a known share. */
export function guessDarkness(
	brightness: Float32Array,
	inkShare: number,
): Float32Array {
	const { length } = brightness;
	const first = (brightness[0] + brightness[1] + brightness[2]) / 3;
	const last =
		(brightness[length - 1] + brightness[length - 2] + brightness[length - 3]) /
		3;
	const darkness = new Float32Array(length);
	let sum = 0;
	for (let at = 0; at < length; at++) {
		darkness[at] =
			1 - brightness[at] / (first + ((last - first) * at) / length);
		sum += darkness[at];
	}
	const gain = (inkShare * length) / Math.abs(sum);
	for (let at = 0; at < length; at++) darkness[at] *= gain;
	return darkness;
}

/** Gauss-Jordan elimination. Normal equations need no pivoting. */
function solve(rows: number[][]): number[] {
	rows.forEach((pivot, column) => {
		for (const row of rows) {
			if (row === pivot) continue;
			const factor = row[column] / pivot[column];
			for (let at = column; at <= TERMS; at++) row[at] -= factor * pivot[at];
		}
	});
	return rows.map((row, at) => row[TERMS] / row[at]);
}

/** Fits brightness = paper + contrast × ink by least squares, each a parabola along the symbol. */
export function fitDarkness(
	brightness: Float32Array,
	ink: Float32Array,
): Float32Array {
	const { length } = brightness;
	// The sums of x^n × ink^k at [5k + n], and of x^n × ink^k × brightness at [3k + n].
	const moments = new Float64Array(15);
	const targets = new Float64Array(TERMS);
	for (let at = 0; at < length; at++) {
		const x = (2 * at) / length - 1;
		for (let n = 0, power = 1; n < 5; n++, power *= x) {
			moments[n] += power;
			moments[5 + n] += power * ink[at];
			moments[10 + n] += power * ink[at] * ink[at];
			if (n > 2) continue;
			targets[n] += power * brightness[at];
			targets[3 + n] += power * ink[at] * brightness[at];
		}
	}
	const places = [0, 1, 2, 5, 6, 7];
	const [p0, p1, p2, c0, c1, c2] = solve(
		places.map((row, at) => [
			...places.map((column) => moments[row + column]),
			targets[at],
		]),
	);
	const darkness = new Float32Array(length);
	for (let at = 0; at < length; at++) {
		const x = (2 * at) / length - 1;
		darkness[at] =
			(p0 + x * (p1 + x * p2) - brightness[at]) /
			Math.abs(c0 + x * (c1 + x * c2));
	}
	return darkness;
}
