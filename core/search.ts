import { withAsciiDigits, withoutFormatMarks } from "@/contract/typed-text";

export const MAX_SEARCH_LENGTH = 200;

// Latin accents, Arabic vowel marks and tatweel, the Devanagari nukta, and joiners.
const IGNORED_MARKS =
	/[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\u093c|\u200c|\u200d/g;

/** Letters that people type for one another and that Unicode does not decompose. */
const EQUAL_LETTERS: Record<string, string> = {
	ı: "i",
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	đ: "d",
	ł: "l",
	ς: "σ",
	"’": "'",
	ى: "ي",
	ی: "ي",
	ک: "ك",
	ة: "ه",
	ٱ: "ا",
};
const ANY_EQUAL_LETTER = new RegExp(
	`[${Object.keys(EQUAL_LETTERS).join("")}]`,
	"g",
);

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

function fold(text: string): string {
	return withAsciiDigits(withoutFormatMarks(text))
		.normalize("NFKD")
		.toLowerCase()
		.replace(IGNORED_MARKS, "")
		.replace(ANY_EQUAL_LETTER, (letter) => EQUAL_LETTERS[letter])
		.replace(KATAKANA, (kana) =>
			String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
		)
		.replaceAll("\0", " ")
		.normalize("NFC");
}

/** What a record stores to be found by: its texts without case, accents or script variants. */
export function toSearchText(texts: string[]): string {
	return fold(texts.join("\n"));
}

/** The pieces of a query, each of which must occur in a record's search text. */
export function toSearchTerms(query: string): string[] {
	return fold(query).split(/\s+/).filter(Boolean);
}
