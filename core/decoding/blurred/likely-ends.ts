const MOST_ENDS = 3;

/** The likeliest places where blank paper gives way to bars, going along the line in `direction`. */
export function likelyEnds(
	line: ArrayLike<number>,
	direction: 1 | -1,
): number[] {
	// About one module, on a line that a symbol mostly fills.
	const unit = Math.max(1, Math.round(line.length / 200));
	const stretch = (x: number, from: number, to: number): number[] =>
		Array.from(
			{ length: (to - from) * unit },
			(_, step) =>
				line[
					Math.min(
						line.length - 1,
						Math.max(0, x + direction * (from * unit + step)),
					)
				],
		);
	const falls = Array.from(
		{ length: line.length },
		(_, x) => line[x - direction * unit] - line[x + direction * unit] || 0,
	);

	return Array.from(falls.keys())
		.filter((x) => falls[x] > 1 && direction * (x / line.length - 0.5) < 0.05)
		.filter(
			(x) =>
				falls.slice(x - unit, x).every((fall) => fall < falls[x]) &&
				falls.slice(x, x + unit + 1).every((fall) => fall <= falls[x]),
		)
		.map((x) => {
			const paper = stretch(x, -5, -2);
			const ahead = stretch(x, 0, 20);
			const darkestPaper = Math.min(...paper);
			const firstBar = Math.min(...ahead.slice(0, 3 * unit));
			const drop =
				darkestPaper - firstBar - (Math.max(...paper) - darkestPaper);
			// The edge of a label falls too, but does not rise again.
			const rise = Math.max(
				...ahead.map(
					(value, at) => value - Math.min(...ahead.slice(0, at + 1)),
				),
			);
			// A wide gap inside the symbol looks the same from close by, but not from further back.
			const wideDrop = Math.min(...stretch(x, -9, -2)) - firstBar;
			return { x, score: Math.min(drop + Math.max(0, wideDrop) / 2, 4 * rise) };
		})
		.filter(({ score }) => score > 0)
		.sort((a, b) => b.score - a.score)
		.filter(({ x }, rank, all) =>
			all.slice(0, rank).every((better) => Math.abs(better.x - x) > 2 * unit),
		)
		.slice(0, MOST_ENDS)
		.map(({ x }) => x);
}
