import type { AskRequest } from "@/contract/assistant";
import type { Cue } from "./languages/phrasebook";
import type { Phrase } from "./lexicon";

/** Its first and last day in ISO 8601, and the phrases that named it. */
export type Period = { from: string; to: string; phrases: Phrase[] };

type Calendar = Pick<AskRequest, "today" | "weekStart">;
/** The user's days are reckoned as UTC midnights, so the server's own time zone plays no part. */
type Span = [from: number, to: number];

const DAY = 24 * 60 * 60 * 1000;

const oneDay = (day: number): Span => [day, day];
const months = (year: number, month: number, length = 1): Span => [
	Date.UTC(year, month),
	Date.UTC(year, month + length, 0),
];
const numberIn = (phrase?: Phrase): number =>
	phrase && !phrase.meaning ? Number(phrase.words[0].folded) : Number.NaN;
const isBetween =
	(low: number, high: number) =>
	(phrase?: Phrase): boolean =>
		numberIn(phrase) >= low && numberIn(phrase) <= high;
const isYear = isBetween(2000, 2099);
const isDayOfMonth = isBetween(1, 31);

function period(span: Span, ...phrases: (Phrase | undefined)[]): Period {
	const [from, to] = span.map((day) =>
		new Date(day).toISOString().slice(0, 10),
	);
	return {
		from,
		to,
		phrases: phrases.filter((phrase) => phrase !== undefined),
	};
}

/** "2027-03-05". Other orders of digits mean different days in different countries. */
function isoDay(phrases: Phrase[]): Period | undefined {
	const at = phrases.findIndex(isYear);
	const parts = phrases.slice(at, at + 3);
	if (at < 0 || !isBetween(1, 12)(parts[1]) || !isDayOfMonth(parts[2]))
		return undefined;
	const [year, month, day] = parts.map(numberIn);
	return period(oneDay(Date.UTC(year, month - 1, day)), ...parts);
}

/** "In March", "on 5 March", "March 2026". Without a year, the last one that has begun. */
function namedMonth(phrases: Phrase[], today: Date): Period | undefined {
	const at = phrases.findIndex(({ meaning }) => meaning?.month !== undefined);
	const month = phrases[at]?.meaning?.month;
	if (month === undefined) return undefined;
	const namedYear = phrases.find(isYear);
	const day = [phrases[at - 1], phrases[at + 1]].find(isDayOfMonth);
	const year =
		numberIn(namedYear) ||
		today.getUTCFullYear() - (month > today.getUTCMonth() ? 1 : 0);
	const span = day
		? oneDay(Date.UTC(year, month, numberIn(day)))
		: months(year, month);
	return period(span, phrases[at], day, namedYear);
}

/** "3 days ago", "in the last 10 days". */
function countedDays(phrases: Phrase[], today: number): Period | undefined {
	const count = phrases.find(
		(phrase, at) =>
			isBetween(1, 999)(phrase) && phrases[at + 1]?.meaning?.cue === "days",
	);
	if (!count) return undefined;
	const then = today - numberIn(count) * DAY;
	const isAgo = phrases.some(({ meaning }) => meaning?.cue === "ago");
	return period(
		isAgo ? oneDay(then) : [then + DAY, today],
		count,
		wordForLast(phrases),
	);
}

function namedWeekday(phrases: Phrase[], today: Date): Period | undefined {
	const named = phrases.find(({ meaning }) => meaning?.weekday !== undefined);
	if (named?.meaning?.weekday === undefined) return undefined;
	const last = wordForLast(phrases);
	const daysBack =
		(today.getUTCDay() - named.meaning.weekday + 7) % 7 || (last ? 7 : 0);
	return period(oneDay(today.getTime() - daysBack * DAY), named, last);
}

/** In "last Friday" it belongs to the date, and does not ask for the newest item. */
function wordForLast(phrases: Phrase[]): Phrase | undefined {
	return phrases.find(({ meaning }) => meaning?.cue === "newest");
}

function relativePeriod(
	phrases: Phrase[],
	today: Date,
	week: number,
): Period | undefined {
	const [now, year, month] = [
		today.getTime(),
		today.getUTCFullYear(),
		today.getUTCMonth(),
	];
	const spans: Partial<Record<Cue, Span>> = {
		today: oneDay(now),
		yesterday: oneDay(now - DAY),
		twoDaysAgo: oneDay(now - 2 * DAY),
		thisWeek: [week, week + 6 * DAY],
		lastWeek: [week - 7 * DAY, week - DAY],
		thisMonth: months(year, month),
		lastMonth: months(year, month - 1),
		thisYear: months(year, 0, 12),
		lastYear: months(year - 1, 0, 12),
	};
	for (const phrase of phrases) {
		const span = phrase.meaning?.cue && spans[phrase.meaning.cue];
		if (span) return period(span, phrase);
	}
	const namedYear = phrases.find(isYear);
	return namedYear && period(months(numberIn(namedYear), 0, 12), namedYear);
}

export function findPeriod(
	phrases: Phrase[],
	calendar: Calendar,
): Period | undefined {
	const today = new Date(calendar.today);
	return (
		isoDay(phrases) ??
		namedMonth(phrases, today) ??
		countedDays(phrases, today.getTime()) ??
		namedWeekday(phrases, today) ??
		relativePeriod(phrases, today, Date.parse(calendar.weekStart))
	);
}
