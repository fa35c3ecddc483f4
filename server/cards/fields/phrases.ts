import { BUSINESS_WORDS, LEGAL_FORMS } from "../vocabulary/companies";
import { DEPARTMENT_WORDS, JOB_WORDS } from "../vocabulary/people";
import { CJK } from "../vocabulary/words";
import { nameShape, soundsLikeSlogan } from "./clues";
import {
	isAfter,
	isUnder,
	joinWrapped,
	partOf,
	sizeRatio,
	type TextLine,
} from "./layout";

/** One line, or neighbours that may be one wrapped phrase. */
export type Phrase = {
	text: string;
	lines: TextLine[];
	/** Whether the wording shows that the lines belong together. */
	runsOn: boolean;
};

const OPEN_END = /(?:[&,-]|\b(?:of|and|for|the|de|del|di|van|von|und|et))$/i;
const OPEN_START = /^(?:&|(?:of|and|for|de|del|di|van|von|und|et)\b)/;
const MONOGRAM = /^[A-Z]{1,2}$/i;

function isPlainName(text: string): boolean {
	return (
		nameShape(text) >= 0.8 &&
		![JOB_WORDS, DEPARTMENT_WORDS, BUSINESS_WORDS, LEGAL_FORMS].some((words) =>
			words.occursIn(text),
		)
	);
}

/** The two halves of a line such as "Ann Lee, Director" or "部長 山田 太郎". */
export function nameAndTitleIn(
	line: TextLine,
): { name: TextLine; title: TextLine } | undefined {
	const cuts = [
		...line.text.matchAll(CJK.test(line.text) ? /[ /]+/g : /, | [-–—/] /g),
	];
	return cuts
		.flatMap((cut) => {
			const [first, second] = [
				partOf(line, 0, cut.index),
				partOf(line, cut.index + cut[0].length, line.text.length),
			];
			return [
				{ name: first, title: second },
				...(CJK.test(line.text) ? [{ name: second, title: first }] : []),
			];
		})
		.filter(
			({ name, title }) =>
				isPlainName(name.text) && JOB_WORDS.occursIn(title.text),
		)
		.sort((a, b) => b.name.text.length - a.name.text.length)[0];
}

function runsOn(first: TextLine, next: TextLine): boolean {
	return (
		OPEN_END.test(first.text) ||
		OPEN_START.test(next.text) ||
		LEGAL_FORMS.fills(next.text) ||
		BUSINESS_WORDS.fills(next.text) ||
		(LEGAL_FORMS.fills(first.text) && !/\p{sc=Latin}/u.test(first.text))
	);
}

function mayContinue(first: TextLine, next: TextLine): boolean {
	if (
		MONOGRAM.test(first.text) ||
		!(isUnder(next, first, 1.4) || isAfter(next, first, 1.2))
	)
		return false;
	if (runsOn(first, next)) return sizeRatio(first, next) < 2.5;
	const isShort = joinWrapped([first, next]).split(" ").length <= 5;
	return (
		isShort && sizeRatio(first, next) < 1.2 && !soundsLikeSlogan(next.text)
	);
}

/** Every line, and every run of two or three that may have wrapped. */
export function phrasesOf(lines: TextLine[]): Phrase[] {
	const longer = (runs: TextLine[][]): TextLine[][] =>
		runs.flatMap((run) =>
			lines
				.filter((next) => mayContinue(run[run.length - 1], next))
				.slice(0, 2)
				.map((next) => [...run, next]),
		);
	const singles = lines.map((line) => [line]);
	const pairs = longer(singles);
	return [...singles, ...pairs, ...longer(pairs)].map((run) => ({
		text: joinWrapped(run),
		lines: run,
		runsOn:
			run.length > 1 &&
			run.slice(1).every((next, index) => runsOn(run[index], next)),
	}));
}
