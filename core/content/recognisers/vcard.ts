// vCard 2.1, 3.0 (RFC 2426) and 4.0 (RFC 6350). One code may hold several cards.
import {
	blocksNamed,
	type ContentLine,
	partsOf,
	readContentLines,
	textOf,
} from "../content-lines";
import type { CardFields, Recognised } from "../types";
import { fullName, oneLineAddress } from "./card-parts";

function valuesOf(lines: ContentLine[]): string[] {
	return lines
		.map(({ value }) => textOf(value).replace(/^(?:tel|mailto):/i, ""))
		.filter(Boolean);
}

function isFax({ parameters }: ContentLine): boolean {
	return /\bFAX\b/i.test(parameters) && !/\b(?:VOICE|CELL)\b/i.test(parameters);
}

function readCard(lines: ContentLine[]): CardFields {
	const named = (name: string): ContentLine[] =>
		lines.filter((line) => line.name === name);
	const first = (
		name: string,
		read: (value: string) => string | undefined = textOf,
	): string =>
		named(name)
			.map(({ value }) => read(value))
			.find(Boolean) ?? "";
	// A company's card repeats the company in FN.
	const shownName =
		/^company$/i.test(first("X-ABSHOWAS")) && first("ORG") ? "" : first("FN");
	return {
		name: shownName || first("N", (value) => fullName(partsOf(value))),
		company: first("ORG", (value) => partsOf(value).find(Boolean)),
		title: first("TITLE"),
		phones: valuesOf(named("TEL").filter((line) => !isFax(line))),
		emails: valuesOf(named("EMAIL")),
		address:
			first("ADR", (value) => oneLineAddress(partsOf(value))) ||
			first("LABEL", (value) => oneLineAddress([textOf(value)])),
		faxes: valuesOf(named("TEL").filter(isFax)),
		websites: valuesOf(named("URL")),
		note: first("NOTE"),
	};
}

export function recogniseVcard(text: string): Recognised | null {
	if (!/^BEGIN: ?VCARD/i.test(text)) return null;
	const [card = [], ...others] = blocksNamed("VCARD", readContentLines(text));
	return {
		kind: "vcard",
		fields: { ...readCard(card), otherCards: others.map(readCard) },
	};
}
