import type { AskRequest, Summary } from "@/contract/assistant";
import { LANGUAGES, type Language } from "@/contract/languages";
import type { Cue } from "./languages/phrasebook";
import { LEXICONS, type Lexicon, type Phrase } from "./lexicon";
import { findPeriod, type Period } from "./period";
import { nameOf, type Term } from "./terms";
import { foldedWords, splitWords, type Word } from "./words";

export type Query = { cues: Set<Cue>; terms: Term[]; period?: Period };

const HAN = /^\p{sc=Han}+$/u;
const HIRAGANA = /^\p{sc=Hiragana}+$/u;
const CAPITALISED = /^\p{Lu}\p{Ll}/u;

/** The app's language, unless the question is clearly in another. */
function chooseLexicon(words: Word[], locale: Language): Lexicon {
	const scores = LANGUAGES.map(
		(language) =>
			LEXICONS[language]
				.phrasesOf(words)
				.flatMap((phrase) => (phrase.meaning ? phrase.words : [])).length +
			(language === locale ? 1.5 : 0),
	);
	return LEXICONS[LANGUAGES[scores.indexOf(Math.max(...scores))]];
}

function pairsOfWordsIn(items: Summary[]): Set<string> {
	return new Set(
		items
			.flatMap(({ title, company = "", jobTitle = "" }) => [
				title,
				company,
				jobTitle,
			])
			.map(foldedWords)
			.flatMap((words) =>
				words.slice(1).map((word, at) => `${words[at]} ${word}`),
			),
	);
}

/** In "Mr Banks", "product manager" and "First National", known words only name an item. */
function takeNamesLiterally(phrases: Phrase[], items: Summary[]): Phrase[] {
	const names = new Set(items.flatMap(nameOf));
	const pairs = pairsOfWordsIn(items);
	const isPair = (first?: Phrase, second?: Phrase): boolean =>
		[first, second].every(
			(phrase) => phrase && phrase.meaning?.cue !== "filler",
		) && pairs.has(`${first?.words.at(-1)?.folded} ${second?.words[0].folded}`);

	return phrases.map((phrase, at) => {
		const { words } = phrase;
		const next: Phrase | undefined = phrases[at + 1];
		// A sentence starts with a capital anyway.
		const capitalCounts = at > 0 || !next || next.words[0].isEnding;
		const isName =
			capitalCounts &&
			words.every(
				({ written, folded }) => CAPITALISED.test(written) && names.has(folded),
			);
		return isName || isPair(phrases[at - 1], phrase) || isPair(phrase, next)
			? { words }
			: phrase;
	});
}

/** Puts unknown ideographs, and unknown hiragana, back together. */
function joinRuns(phrases: Phrase[]): Phrase[] {
	const joined: Phrase[] = [];
	for (const phrase of phrases) {
		const run = joined.at(-1);
		const [last, next] = [run?.words.at(-1), phrase.words[0]];
		const continuesRun =
			!run?.meaning &&
			!phrase.meaning &&
			last?.end === next.start &&
			[HAN, HIRAGANA].some((script) =>
				script.test(last.written + next.written),
			);
		if (continuesRun) run?.words.push(...phrase.words);
		else joined.push(phrase);
	}
	return joined;
}

function toTerm({ words, meaning }: Phrase, lexicon: Lexicon): Term {
	const folded = words.map((word) => word.folded).join("");
	const [{ written, start }] = words;
	if (HIRAGANA.test(written)) {
		// Mostly grammar, but it can be a name with a particle after it.
		const forms = [folded, folded.replace(/(さん.*|.)$/, "")];
		return {
			forms: forms.filter((form) => form.length > 2),
			weight: "grammar",
		};
	}
	const isName = start > 1 && CAPITALISED.test(written);
	return {
		forms: lexicon.formsOf(folded),
		trade: meaning?.trade,
		weight: isName || meaning?.trade ? "essential" : "ordinary",
	};
}

/** The ways to take a question, likeliest first: "the March invoice" may name a date or a title. */
export function readQuestion(request: AskRequest): Query[] {
	const words = splitWords(request.question);
	const lexicon = chooseLexicon(words, request.locale);
	const phrases = joinRuns(
		takeNamesLiterally(lexicon.phrasesOf(words), request.items),
	).filter(
		({ meaning, words: [first] }) =>
			meaning?.cue !== "filler" && !first.isEnding,
	);

	function query(period?: Period): Query {
		const rest = phrases.filter((phrase) => !period?.phrases.includes(phrase));
		return {
			period,
			cues: new Set(rest.flatMap(({ meaning }) => meaning?.cue ?? [])),
			terms: rest
				.filter(({ meaning }) => !meaning?.cue)
				.map((phrase) => toTerm(phrase, lexicon)),
		};
	}

	const period = findPeriod(phrases, request);
	if (!period || period.phrases.some(({ meaning }) => meaning?.cue))
		return [query(period)];
	const literal = query();
	for (const term of literal.terms)
		if (term.weight === "ordinary") term.weight = "essential";
	return [query(period), literal];
}
