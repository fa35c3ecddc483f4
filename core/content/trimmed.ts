const LEADING_MARKS = /^[\s\u200b\u200e\u200f]+/;

/** Drops the blanks, byte-order mark and NUL padding that generators leave around a payload. */
export function trimmed(raw: string): string {
	let end = raw.length;
	while (end > 0 && (raw[end - 1] <= " " || /\s/.test(raw[end - 1]))) end--;
	return raw.slice(0, end).replace(LEADING_MARKS, "");
}
