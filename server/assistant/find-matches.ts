import type { Summary } from "@/contract/assistant";
import { ITEM_KINDS, type ItemKind, type ScanKind } from "@/contract/items";
import type { Query } from "./read-question";
import { isPerson, searchIn } from "./terms";

export type Matches = {
	items: Summary[];
	/** Some words of the question are in none of the items. */
	isPartial?: boolean;
	/** Set when the question is about every item of these kinds. */
	wholeKinds?: readonly ItemKind[];
};

type Scope = { kinds: readonly ItemKind[]; types: ScanKind[] };

/** Bounds the work for one question. Nobody describes an item by more words. */
const MOST_TERMS = 16;

function scopeOf({ cues, terms }: Query): Scope {
	const hasTerms = terms.some(({ weight }) => weight !== "grammar");
	const origins: ItemKind[] = [];
	if (cues.has("scanned")) origins.push("scan");
	// "How many scans have I made?" is about scans alone.
	else if (cues.has("created")) origins.push("code");

	const types: ScanKind[] = (
		["url", "wifi", "product", "text"] as const
	).filter((type) => cues.has(type));
	if (cues.has("password")) types.push("wifi");
	if (
		!cues.has("contact") &&
		(cues.has("code") || (origins.length > 0 && !hasTerms))
	)
		types.push(
			...(["phone", "email"] as const).filter((type) => cues.has(type)),
		);

	// In "Who is the product manager?", the product is no barcode.
	if (cues.has("person") && !cues.has("document") && origins.length === 0)
		return { kinds: ["contact"], types: [] };

	const kinds: ItemKind[] = (["contact", "document"] as const).filter((kind) =>
		cues.has(kind),
	);
	if (types.length > 0 || cues.has("code")) {
		if (origins.length > 0) kinds.push(...origins);
		else if (types.length > 0 || hasTerms) kinds.push("scan", "code");
		else kinds.push("code");
	}
	if (kinds.length > 0) return { kinds, types };
	if (cues.has("person")) return { kinds: ["contact"], types };
	// Cards and paper are scanned too, so "the lease I scanned" may be of any kind.
	return {
		kinds: origins.length > 0 && !hasTerms ? origins : ITEM_KINDS,
		types,
	};
}

function isInScope(item: Summary, { kinds, types }: Scope): boolean {
	return (
		kinds.includes(item.kind) &&
		(!item.type || types.length === 0 || types.includes(item.type))
	);
}

/** "Which barcodes did I zap today?" needs no "zap". "Any contacts in Mumbai?" needs its Mumbai. */
function standsAlone(query: Query): boolean {
	const { kinds } = scopeOf(query);
	if (query.period) return kinds !== ITEM_KINDS;
	return query.cues.has("count") && !kinds.includes("contact");
}

function matchWords(query: Query, items: Summary[]): Matches {
	const { cues, terms, period } = query;
	const scope = scopeOf(query);
	const candidates = items.filter(
		(item) =>
			isInScope(item, scope) ||
			(scope.kinds.includes("contact") && isPerson(item)),
	);
	const results = terms.map(searchIn(candidates));
	const missed = terms
		.filter((_, at) => results[at].length === 0)
		.map(({ weight }) => weight);
	const found = results.filter((result) => result.length > 0);
	const isPartial = missed.includes("ordinary");
	if (missed.includes("essential")) return { items: [] };
	if (isPartial && found.length === 0) {
		const rest = { ...query, terms: [] };
		return standsAlone(rest)
			? { ...matchWords(rest, items), isPartial }
			: { items: [] };
	}

	if (found.length === 0) {
		const asksForSomething =
			scope.kinds !== ITEM_KINDS ||
			period ||
			(["count", "newest", "oldest"] as const).some((cue) => cues.has(cue));
		if (!asksForSomething) return { items: [] };
		return {
			items: items.filter((item) => isInScope(item, scope)),
			wholeKinds: period || scope.types.length > 0 ? undefined : scope.kinds,
		};
	}

	const withAll = candidates.filter((item) =>
		found.every((result) => result.includes(item)),
	);
	if (withAll.length > 0 || !cues.has("either"))
		return { items: withAll, isPartial };
	return {
		items: candidates.filter((item) =>
			found.some((result) => result.includes(item)),
		),
		isPartial,
	};
}

/** Takes and gives items newest first. */
export function findMatches(query: Query, items: Summary[]): Matches {
	const { cues, period, terms } = query;
	// Overlooking a "not" would give the opposite of what was asked.
	if (cues.has("not") || terms.length > MOST_TERMS) return { items: [] };
	const matches = matchWords(query, items);
	const dated = matches.items.filter(
		({ day }) => !period || (day >= period.from && day <= period.to),
	);
	if (cues.has("count")) return { ...matches, items: dated };
	if (cues.has("newest")) return { ...matches, items: dated.slice(0, 1) };
	return { ...matches, items: cues.has("oldest") ? dated.slice(-1) : dated };
}
