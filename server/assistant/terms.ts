import type { Summary } from "@/contract/assistant";
import { LANGUAGES } from "@/contract/languages";
import { CJK, type Vocabulary, vocabulary } from "../cards/vocabulary/words";
import { PHRASEBOOKS } from "./languages";
import { TRADES, type Trade } from "./languages/phrasebook";
import { fold, foldedWords } from "./words";

/** A word of the question to look for in the items. */
export type Term = {
	forms: string[];
	trade?: Trade;
	/** If no item has it: there is no answer, the answer is only the closest, or nothing changes. */
	weight: "essential" | "ordinary" | "grammar";
};

/** Shorter words would be found inside too many others. */
const SHORTEST_STEM = 4;
const LONGEST_ENDING = 2;

const TRADE_WORDS = Object.fromEntries(
	TRADES.map((trade) => [
		trade,
		vocabulary(
			Object.fromEntries(
				LANGUAGES.map((language) => [
					language,
					PHRASEBOOKS[language].trades[trade],
				]),
			),
		),
	]),
) as Record<Trade, Vocabulary>;

export function isPerson({ kind, type }: Summary): boolean {
	return kind === "contact" || type === "vcard";
}

export function nameOf(item: Summary): string[] {
	return isPerson(item) && item.title !== item.company
		? foldedWords(item.title)
		: [];
}

/** A person's trade shows in their company and job, never in their name or street. */
function tradeText(item: Summary): string {
	return (
		isPerson(item) ? [item.company, item.jobTitle] : [item.title, item.detail]
	).join(" \n ");
}

function allText({
	title,
	company,
	jobTitle,
	detail,
	emails = [],
	phones = [],
}: Summary): string {
	const digits = phones.map((phone) => phone.replace(/\P{Nd}/gu, ""));
	return [title, company, jobTitle, detail, ...emails, ...digits].join("\n");
}

function resembles(word: string, form: string): boolean {
	if (word === form) return true;
	if (Math.min(word.length, form.length) < SHORTEST_STEM) return false;
	if (form.startsWith(word)) return form.length - word.length <= LONGEST_ENDING;
	return form.length > SHORTEST_STEM || /\d/.test(form)
		? word.includes(form)
		: word.startsWith(form);
}

/** Gives a search for the items that have a term. */
export function searchIn(items: Summary[]): (term: Term) => Summary[] {
	const entries = items.map((item) => ({
		item,
		name: nameOf(item),
		words: foldedWords(allText(item)),
		unspaced: fold(allText(item)).replaceAll(" ", ""),
	}));
	return ({ forms, trade }) => {
		if (trade)
			return items.filter((item) =>
				TRADE_WORDS[trade].occursIn(tradeText(item)),
			);
		// Whoever asks for Leon, and has a Leon, does not mean Leonie.
		const isName = entries.some(({ name }) =>
			forms.some((form) => name.includes(form)),
		);
		return entries
			.filter(({ words, unspaced }) =>
				forms.some((form) => {
					if (CJK.test(form)) return unspaced.includes(form);
					return isName
						? words.includes(form)
						: words.some((word) => resembles(word, form));
				}),
			)
			.map(({ item }) => item);
	};
}
