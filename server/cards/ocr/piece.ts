/** A character or word that an engine read, with its place in the line's strip, in pixels. */
export type Piece = {
	text: string;
	/** Whether a space comes before it. */
	spaced: boolean;
	left: number;
	right: number;
	/** From 0 to 1. */
	confidence: number;
};

export function textOf(pieces: Piece[]): string {
	return pieces
		.map(({ text, spaced }) => (spaced ? ` ${text}` : text))
		.join("")
		.trim();
}

/** The mean over all characters. */
export function confidenceOf(pieces: Piece[]): number {
	const total = pieces.reduce(
		(sum, piece) => sum + piece.confidence * piece.text.length,
		0,
	);
	return (
		total /
		Math.max(
			1,
			pieces.reduce((sum, piece) => sum + piece.text.length, 0),
		)
	);
}

export function centreOf(piece: Piece): number {
	return (piece.left + piece.right) / 2;
}
