import { LANGUAGES, type Language } from "@/contract/languages";
import { PHRASEBOOKS } from "./languages";
import { type Cue, TRADES, type Trade } from "./languages/phrasebook";
import { fold, type Word } from "./words";

/** Months count from 0 and weekdays from Sunday, as in `Date`. */
export type Meaning = {
	cue?: Cue;
	trade?: Trade;
	month?: number;
	weekday?: number;
};
export type Phrase = { words: Word[]; meaning?: Meaning };

export type Lexicon = {
	/** Groups words into the longest phrases known. An unknown word stands alone. */
	phrasesOf(words: Word[]): Phrase[];
	/** A folded word, and what is left of it without the language's affixes. */
	formsOf(word: string): string[];
};

const LONGEST_PHRASE = 5;

function calendarNames(language: Language): [string, Meaning][] {
	const months = new Intl.DateTimeFormat(language, { month: "long" });
	const weekdays = new Intl.DateTimeFormat(language, { weekday: "long" });
	// The firsts of a year's months fall on all seven weekdays.
	return Array.from(
		{ length: 12 },
		(_, month) => new Date(2001, month),
	).flatMap((date): [string, Meaning][] => [
		[months.format(date), { month: date.getMonth() }],
		[weekdays.format(date), { weekday: date.getDay() }],
	]);
}

function createLexicon(language: Language): Lexicon {
	const { cues, trades, prefixes = "", suffixes = "" } = PHRASEBOOKS[language];
	const [starts, ends] = [prefixes, suffixes].map((list) => [
		...new Set(["", ...fold(list).split(" ")]),
	]);
	const wholes = new Map<string, Meaning>();
	const stems = new Map<string, Meaning>();

	function learn(list: string, meaning: Meaning): void {
		for (const entry of fold(list).split(" "))
			(entry.endsWith("*") ? stems : wholes).set(
				entry.replace(/[*_'-]/g, ""),
				meaning,
			);
	}
	for (const [name, meaning] of calendarNames(language)) learn(name, meaning);
	for (const trade of TRADES) learn(trades[trade], { trade });
	for (const [cue, list] of Object.entries(cues))
		learn(list, { cue: cue as Cue });

	function formsOf(word: string): string[] {
		return starts
			.filter((start) => word.startsWith(start))
			.flatMap((start) =>
				ends
					.filter((end) => word.endsWith(end))
					.map((end) => word.slice(start.length, word.length - end.length)),
			)
			.filter((form) => form === word || form.length > 1);
	}

	function meaningOf(words: Word[]): Meaning | undefined {
		const folded = words.map((word) => word.folded);
		const lastWordStart = folded.slice(0, -1).join("").length;
		for (const form of formsOf(folded.join(""))) {
			if (wholes.has(form)) return wholes.get(form);
			// A stem must reach into the last word, or it would swallow the words after it.
			for (let end = form.length; end > lastWordStart; end--) {
				const meaning = stems.get(form.slice(0, end));
				if (meaning) return meaning;
			}
		}
		return undefined;
	}

	function firstPhrase(words: Word[]): Phrase {
		const meaning = meaningOf(words);
		return meaning || words.length === 1
			? { words, meaning }
			: firstPhrase(words.slice(0, -1));
	}

	return {
		formsOf,
		phrasesOf(words) {
			const phrases: Phrase[] = [];
			for (let at = 0; at < words.length;) {
				const phrase = firstPhrase(words.slice(at, at + LONGEST_PHRASE));
				phrases.push(phrase);
				at += phrase.words.length;
			}
			return phrases;
		},
	};
}

export const LEXICONS = Object.fromEntries(
	LANGUAGES.map((language) => [language, createLexicon(language)]),
) as Record<Language, Lexicon>;
