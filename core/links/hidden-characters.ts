const HIDDEN =
	/[\p{Cc}\p{Default_Ignorable_Code_Point}\u2028\u2029\u2800\ufff9-\ufffb]/gu;
/** Joiners and variation selectors are ordinary spelling in Persian, Hindi and emoji. */
const SPELLING = "\u200c\u200d\ufe0e\ufe0f";
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LAYOUT = "\t\n\r";

export function hiddenCharactersIn(text: string): string[] {
	return text.match(HIDDEN) ?? [];
}

export function isSpellingMark(character: string): boolean {
	return SPELLING.includes(character);
}

function marker(character: string): string {
	if (character === "\u001d") return "‹GS›";
	const hex = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
	return `‹U+${hex.padStart(4, "0")}›`;
}

/** Writes out every invisible character, line breaks too. For addresses. */
export function revealAll(text: string): string {
	return text.replace(HIDDEN, marker);
}

/** Writes out invisible characters, but for those that running text needs. */
export function revealInText(text: string): string {
	return text.replace(HIDDEN, (character) =>
		isSpellingMark(character) || LAYOUT.includes(character)
			? character
			: marker(character),
	);
}

/**
 * The pieces of an address, ready to show. Arabic or Hebrew on both sides of a slash or dot would
 * swap places, and pass a path off as the host, so each separator is pinned left to right.
 */
export function inReadingOrder(pieces: string[]): string[] {
	const revealed = pieces.map(revealAll);
	if (!RIGHT_TO_LEFT.test(revealed.join(""))) return revealed;
	return revealed.map((piece) => piece.replace(/[./:@?#&=]+/g, "\u200e$&"));
}
