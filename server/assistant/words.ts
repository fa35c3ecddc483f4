import { withoutFormatMarks } from "@/contract/typed-text";
import { toSearchText } from "@/core/search";

export type Word = {
	written: string;
	folded: string;
	start: number;
	end: number;
	/** What follows the apostrophe in Leon's or Ayşe'nin, but not in l'hôtel. */
	isEnding: boolean;
};

/** Chinese and Japanese have no spaces, so each ideograph and hiragana stands alone. */
const WORD =
	/[\p{sc=Han}\p{sc=Hiragana}]|[\p{sc=Katakana}ー]+|\p{sc=Hangul}+|\p{Nd}+|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}])[\p{L}\p{M}])+/gu;

export function fold(text: string): string {
	return toSearchText([text]);
}

export function splitWords(text: string): Word[] {
	return Array.from(
		withoutFormatMarks(text).normalize("NFKC").matchAll(WORD),
		({ 0: written, index, input }) => ({
			written,
			folded: fold(written),
			start: index,
			end: index + written.length,
			isEnding:
				/\p{L}{3}['’]$/u.test(input.slice(Math.max(0, index - 4), index)) ||
				written === "s",
		}),
	);
}

export function foldedWords(text: string): string[] {
	return fold(text).match(WORD) ?? [];
}
