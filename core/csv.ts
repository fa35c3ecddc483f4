import { withAsciiDigits } from "@/contract/typed-text";
import { withLineFeeds } from "./line-breaks";

// RFC 4180, with guards that keep every cell text in a spreadsheet.

const SIGN = "[=+\\-@＝＋－＠]";
const STARTS_LIKE_FORMULA = new RegExp(`^\\s*${SIGN}`);
// Spreadsheets in many countries split at ";", whatever the quotes say.
const BREAK_BEFORE_SIGN = new RegExp(`[;\\t\\n](?="*${SIGN})`, "g");

const BOOLEAN =
	/^\s*(true|false|wahr|falsch|vrai|faux|verdadero|verdadeiro|falso|vero|waar|onwaar|doğru|yanl[ıi]ş)\s*$/i;
const ANY_DIGIT = /[\d\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/;
const NUMBER_PUNCTUATION = /[\d\s.,:/'’%()+\-−$€£¥₹₩₺٫٬]+/;
/** What else stands in a number or date: an exponent, a currency, a time of day, the start of a month. */
const NUMBER_WORD =
	/^([aept]?|r|rp|[ap]m|de|[年月日時时分秒년월일]|(jan|ene|gen|oca|f[eé][bv]|şub|m[aä]r|maa|mrt|a[pbv]r|nis|m[ae][yi]|mag|ju[nli]|giu|haz|lug|tem|aug|a[gğ][ou]|aoû|se[pt]|eyl|o[cktu]t|eki|nov|kas|d[eéi][czs]|ara)[a-zçıü]{0,7})$/i;

function looksLikeValue(text: string): boolean {
	if (!ANY_DIGIT.test(text)) return BOOLEAN.test(text);
	return withAsciiDigits(text)
		.normalize("NFKC")
		.split(NUMBER_PUNCTUATION)
		.every((word) => NUMBER_WORD.test(word));
}

function quoted(guard: string, text: string): string {
	return `"${guard}${withLineFeeds(text).replace(BREAK_BEFORE_SIGN, "$& ").replaceAll('"', '""')}"`;
}

/** A leading tab keeps a plus and leading zeros. Unlike an apostrophe it doesn't show, and importers trim it. */
export function digitsCell(text: string): string {
	return quoted(text && "\t", text);
}

export function textCell(text: string): string {
	if (looksLikeValue(text)) return digitsCell(text);
	return quoted(STARTS_LIKE_FORMULA.test(text) ? "'" : "", text);
}

export function csvRow(cells: string[]): string {
	return `${cells.join(",")}\r\n`;
}

/** Excel needs the BOM to read UTF-8. */
export function csvHeader(columns: string[]): string {
	return `\ufeff${csvRow(columns)}`;
}
