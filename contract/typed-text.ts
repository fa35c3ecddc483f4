const FORMAT_MARKS =
	/[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Arabic, Persian, Devanagari and full-width. */
const OTHER_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９";
const ANY_OTHER_DIGIT = new RegExp(`[${OTHER_DIGITS}]`, "g");

/** Removes the invisible direction and spacing marks that come along with pasted text. */
export function withoutFormatMarks(text: string): string {
	return text.replace(FORMAT_MARKS, "");
}

export function withAsciiDigits(text: string): string {
	return text.replace(ANY_OTHER_DIGIT, (digit) =>
		String(OTHER_DIGITS.indexOf(digit) % 10),
	);
}
