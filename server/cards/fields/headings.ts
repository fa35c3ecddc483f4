import { type Fit, fitOf, type Links } from "./clues";
import { isAfter, isUnder, type TextLine } from "./layout";
import { nameAndTitleIn, type Phrase, phrasesOf } from "./phrases";

export type Headings = Record<keyof Fit, string>;

type Choice = { text: string; lines: TextLine[]; score: number };
type Person = { name: string; title: string; lines: TextLine[]; score: number };

const NOTHING: Choice = { text: "", lines: [], score: 0 };
const SHORTLIST = 6;

/** What twice the usual type size adds. */
const SIZE_WEIGHT: Fit = { name: 1.8, company: 1, title: -0.5 };
/** What each further line adds when only the layout says that it belongs. */
const WRAP_WEIGHT: Fit = { name: -0.7, company: 0.3, title: -0.3 };

function overlap(a: { lines: TextLine[] }, b: { lines: TextLine[] }): boolean {
	return a.lines.some((line) => b.lines.includes(line));
}

/** A title sits by its name: mostly under it, and in smaller type. */
function closeness(name: Choice, title: Choice): number {
	if (name === NOTHING || title === NOTHING) return 0;
	const [nameTop, nameBottom] = [
		name.lines[0],
		name.lines[name.lines.length - 1],
	];
	const [titleTop, titleBottom] = [
		title.lines[0],
		title.lines[title.lines.length - 1],
	];
	if (titleTop.size > 1.2 * nameTop.size) return 0;
	if (isUnder(titleTop, nameBottom, 1.7)) return 1.8;
	return isUnder(nameTop, titleBottom) ||
		isAfter(titleTop, nameBottom) ||
		isAfter(nameTop, titleBottom)
		? 0.8
		: 0;
}

function rate(
	phrase: Phrase,
	fit: Fit,
	field: keyof Fit,
	usualSize: number,
): Choice {
	const doublings = Math.log2(phrase.lines[0].size / usualSize);
	const doubt = Math.max(
		0,
		0.85 - Math.min(...phrase.lines.map((line) => line.confidence)),
	);
	const wrapping =
		(phrase.lines.length - 1) * (phrase.runsOn ? 0.8 : WRAP_WEIGHT[field]);
	return {
		...phrase,
		score:
			fit[field] +
			SIZE_WEIGHT[field] * Math.min(1, doublings) +
			wrapping -
			5 * doubt,
	};
}

/** Gives name, company and title the phrases that fit them best together, each line used once. */
export function findHeadings(
	lines: TextLine[],
	links: Links,
	usualSize: number,
): Headings {
	const phrases = phrasesOf(lines).map((phrase) => ({
		phrase,
		fit: fitOf(phrase.text, links),
	}));
	const [names, titles, companies] = (
		["name", "title", "company"] as const
	).map((field) => [
		NOTHING,
		...phrases
			.map(({ phrase, fit }) => rate(phrase, fit, field, usualSize))
			.sort((a, b) => b.score - a.score)
			.slice(0, SHORTLIST),
	]);

	const people: Person[] = names.flatMap((name) =>
		titles
			.filter((title) => !overlap(name, title))
			.map((title) => ({
				name: name.text,
				title: title.text,
				lines: [...name.lines, ...title.lines],
				score: name.score + title.score + closeness(name, title),
			})),
	);
	for (const line of lines) {
		const halves = nameAndTitleIn(line);
		if (!halves) continue;
		const [name, title] = (["name", "title"] as const).map((field) =>
			rate(
				phrasesOf([halves[field]])[0],
				fitOf(halves[field].text, links),
				field,
				usualSize,
			),
		);
		people.push({
			name: name.text,
			title: title.text,
			lines: [line],
			score: name.score + title.score + 1,
		});
	}

	const [best] = people
		.flatMap((person) =>
			companies
				.filter((company) => !overlap(person, company))
				.map((company) => ({
					...person,
					company: company.text,
					score: person.score + company.score,
				})),
		)
		.sort((a, b) => b.score - a.score);
	return { name: best.name, company: best.company, title: best.title };
}
