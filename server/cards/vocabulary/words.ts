import { LANGUAGES, type Language } from "@/contract/languages";

/**
 * Words by language, with spaces between them. `*` stands for any letters before or after,
 * and `_` for a space. Case and accents are ignored. The lists are model-written.
 */
export type WordLists = Partial<Record<Language, string>>;

export type Vocabulary = {
	occursIn(text: string): boolean;
	/** True when the text has no other word. */
	fills(text: string): boolean;
	languagesIn(text: string): Language[];
};

export const CJK = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;

/** Lower case without accents, which the engines get wrong most often. */
export function fold(text: string): string {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f\u064b-\u0655]/g, "")
		.normalize("NFC")
		.toLowerCase()
		.replaceAll("ı", "i")
		.replaceAll("ى", "ي");
}

function patternOf(list: string): RegExp {
	const entries = fold(list).split(" ");
	const anyOf = (words: string[]): string =>
		words
			.map((word) =>
				word
					.replace(/[.()]/g, "\\$&")
					.replaceAll("_", " ?")
					.replaceAll("*", "[^ ]{0,30}"),
			)
			.join("|") || "(?!)";
	// CJK is written without spaces, so its words match anywhere.
	const anywhere = anyOf(entries.filter((word) => CJK.test(word)));
	const whole = anyOf(entries.filter((word) => !CJK.test(word)));
	return new RegExp(
		`${anywhere}|(?<![\\p{L}\\p{M}])(?:${whole})(?![\\p{L}\\p{M}])`,
		"gu",
	);
}

export function vocabulary(lists: WordLists): Vocabulary {
	const patterns = LANGUAGES.flatMap((language) => {
		const list = lists[language];
		return list ? [{ language, pattern: patternOf(list) }] : [];
	});
	function languagesIn(text: string): Language[] {
		const folded = fold(text);
		return patterns
			.filter(({ pattern }) => folded.search(pattern) >= 0)
			.map(({ language }) => language);
	}
	return {
		languagesIn,
		occursIn: (text) => languagesIn(text).length > 0,
		fills: (text) =>
			!/\p{L}/u.test(
				patterns.reduce(
					(rest, { pattern }) => rest.replace(pattern, " "),
					fold(text),
				),
			),
	};
}
