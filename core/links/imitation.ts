import { toUnicode } from "punycode/";
import { isCyrillicPosingAsLatin, mixesScripts } from "./scripts";
import { type Site, withoutConfusables } from "./tables";
import {
	INNOCENT_NEIGHBOURS,
	WELL_KNOWN_DOMAINS,
	WELL_KNOWN_NAMES,
} from "./well-known";

/** Shorter names lie one edit from too many honest ones. */
const SHORTEST_COMPARED_NAME = 6;
/** Servers are often called `dh1` or the like, so short names count only as the site. */
const SHORTEST_SUBDOMAIN_NAME = 5;
const GENERAL_ENDING = /^(?:com|net|org|gov|co\.[a-z]{2})[.-]/;
/** These make the rest of a host look like a path. */
const FALSE_SLASH = /[\u1735\u2041\u2044\u2215\u2571\u27cb\u29f8]/;

let namesBySkeleton: Map<string, string> | undefined;

/** The host as people would read it. A label that is not valid punycode stays as it is. */
export function readableHost(host: string): string {
	try {
		return toUnicode(host);
	} catch {
		return host;
	}
}

function withoutAccents(text: string): string {
	return text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

function skeletonOf(label: string): string {
	return withoutAccents(withoutConfusables(withoutAccents(label)))
		.toLowerCase()
		.replace(/vv/g, "w");
}

function nameLookingLike(label: string): string | undefined {
	if (WELL_KNOWN_NAMES.has(label)) return undefined;
	namesBySkeleton ??= new Map(
		Array.from(WELL_KNOWN_NAMES, (name) => [skeletonOf(name), name]),
	);
	return namesBySkeleton.get(skeletonOf(label));
}

export function isLookalike(host: string, site: Site): boolean {
	const labels = host.split(".").filter(Boolean).map(readableHost);
	const topLevel = labels[labels.length - 1];
	const siteName = readableHost(site.name);
	return labels.some(
		(label) =>
			mixesScripts(label) ||
			FALSE_SLASH.test(label) ||
			isCyrillicPosingAsLatin(label, topLevel) ||
			((label === siteName || label.length >= SHORTEST_SUBDOMAIN_NAME) &&
				nameLookingLike(label) !== undefined),
	);
}

function isWithinOneEdit(a: string, b: string): boolean {
	if (Math.abs(a.length - b.length) > 1) return false;
	let at = 0;
	while (at < a.length && a[at] === b[at]) at++;
	const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
	return (
		a.slice(at + 1) === b.slice(at + 1) ||
		a.slice(at + 1) === b.slice(at) ||
		a.slice(at) === b.slice(at + 1) ||
		(swapped && a.slice(at + 2) === b.slice(at + 2))
	);
}

/** The well-known name that the site's own nearly spells. */
export function nearlySpelledName(site: Site): string | undefined {
	if (
		WELL_KNOWN_NAMES.has(site.name) ||
		INNOCENT_NEIGHBOURS.has(site.name) ||
		INNOCENT_NEIGHBOURS.has(site.domain)
	)
		return undefined;
	const spelled = readableHost(site.name).replace(/-/g, "");
	return Array.from(WELL_KNOWN_NAMES).find(
		(name) =>
			name.length >= SHORTEST_COMPARED_NAME && isWithinOneEdit(spelled, name),
	);
}

/** A well-known domain that stands in front of another site, as in `paypal.com.example.net`. */
export function borrowedDomain(host: string, site: Site): string | undefined {
	const bareHost = host.replace(/\.$/, "");
	const siteStart = bareHost.length - site.domain.length;
	for (const { 0: word, index } of bareHost.matchAll(/[^._-]+/g)) {
		if (!WELL_KNOWN_NAMES.has(word) || index >= siteStart) continue;
		const rest = bareHost.slice(index);
		if (rest[word.length] !== ".") continue;
		const ending = GENERAL_ENDING.exec(rest.slice(word.length + 1));
		const borrowed = ending
			? `${word}.${ending[0].slice(0, -1)}`
			: WELL_KNOWN_DOMAINS.find(
					(domain) =>
						rest.startsWith(`${domain}.`) || rest.startsWith(`${domain}-`),
				);
		if (borrowed) return borrowed;
	}
	return undefined;
}
