import type { Answer, AskRequest, Summary } from "@/contract/assistant";
import type { Language } from "@/contract/languages";
import { findMatches, type Matches } from "./find-matches";
import { type Query, readQuestion } from "./read-question";
import { reply } from "./reply";
import { isPerson } from "./terms";

const MOST_CITED = 20;
/** With more matches than this, their citations speak for them. */
const MOST_DESCRIBED = 5;
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const NO_BREAK_SPACE = "\u00a0";

function askedDetails(item: Summary, { cues }: Query): string[] {
	const details = [
		cues.has("phone") &&
			item.phones?.map((phone) => phone.replaceAll(" ", NO_BREAK_SPACE)),
		cues.has("email") && item.emails,
		cues.has("address") && !cues.has("email") && item.detail,
	];
	return isPerson(item) ? details.flatMap((detail) => detail || []) : [];
}

function describe(item: Summary, query: Query, locale: Language): string {
	const asked = askedDetails(item, query);
	const showsDay = !isPerson(item) || query.period || query.cues.has("when");
	const parts = new Set([
		item.title,
		...(asked.length > 0 ? asked : [item.jobTitle, item.company]),
		showsDay &&
			new Date(item.day).toLocaleDateString(locale, {
				dateStyle: "long",
				timeZone: "UTC",
			}),
	]);
	const shown = [...parts].filter(Boolean);
	// Unless isolated, +44 20 reads 20 44+ next to right-to-left text.
	const isolates = locale === "ar" || RIGHT_TO_LEFT.test(shown.join());
	return `• ${shown.map((part) => (isolates ? `\u2068${part}\u2069` : part)).join(" · ")}`;
}

function wordAnswer(
	{ locale, totals }: AskRequest,
	query: Query,
	{ items, isPartial, wholeKinds }: Matches,
): Answer {
	const cited = items.slice(0, MOST_CITED);
	const givesDetails = cited.some(
		(item) => askedDetails(item, query).length > 0,
	);
	const isCount = query.cues.has("count") && !givesDetails;
	const isShortened = cited.length < items.length;
	const count =
		wholeKinds?.reduce((sum, kind) => sum + totals[kind], 0) ?? items.length;
	if (items.length === 0 && !(isCount && wholeKinds))
		return { text: reply(locale, "nothing"), citedItemIds: [] };

	const isDescribed =
		givesDetails || (!isCount && items.length <= MOST_DESCRIBED);
	const lines = [
		isPartial ? reply(locale, "closest") : !isCount && reply(locale, "found"),
		...(isDescribed ? cited.map((item) => describe(item, query, locale)) : []),
		(isCount || isShortened) && reply(locale, "count", count),
		isShortened && reply(locale, "shortened", cited.length),
		query.cues.has("password") && reply(locale, "password"),
	];
	return {
		text: lines.filter(Boolean).join("\n"),
		citedItemIds: cited.map(({ id }) => id),
	};
}

/** Answers from the summaries by word lists, with no model. */
export function answerByItself(request: AskRequest): Answer {
	const answers = readQuestion(request).map((query) =>
		wordAnswer(request, query, findMatches(query, request.items)),
	);
	return (
		answers.find(({ citedItemIds }) => citedItemIds.length > 0) ?? answers[0]
	);
}
