import { withAsciiDigits } from "@/contract/typed-text";
import {
	FAX_LABELS,
	NUMBER_LABELS,
	OTHER_LABELS,
	PHONE_LABELS,
	SOCIAL_NETWORKS,
	STREET_WORDS,
} from "../vocabulary/details";
import { fold } from "../vocabulary/words";
import { isAfter, splitLine, type TextLine } from "./layout";

export type Details = {
	phones: string[];
	emails: string[];
	sites: string[];
	/** What is left of the lines without those and their labels. */
	rest: TextLine[];
};

const SEPARATOR = /[|｜•●▪]| [·・] ?|· /g;
const EMAIL =
	/[\p{sc=Latin}\d][\p{sc=Latin}\d._%+'-]* ?@ ?[\p{sc=Latin}\d-]+(?:[.,][\p{sc=Latin}\d-]+|(?: \.|\. | )(?:com|org|net|edu|gov|co)\b| \.[a-z]+|\. (?!www)[a-z]{2,}\b(?!:))+/u;
const SITE =
	/(?:https?:\/\/|\b[wW]{3}\.? ?)\S+|\b[\w.-]{2,}\.(?:com|org|net|edu|gov|info|biz|io|co|de|fr|es|it|nl|eu|uk|in|jp|cn|br|COM|ORG|NET)\b\S*/u;
const HANDLE = /(?<!\S)@[\w.]+/u;
const NUMBER =
	/(?:\(?\+ ?|\()?\d(?:[ .\-–/()·]{0,3}\d){5,}(?:,? ?\(?(?:[eE]xt\.?|EXT\.?|[xX]|内線|转):? ?\d{1,5}\)?)?/u;
const DETAIL = new RegExp(
	`(?<email>${EMAIL.source})|(?<site>${SITE.source})|${HANDLE.source}|(?<number>${NUMBER.source})`,
	"gu",
);
/** American, Brazilian, Japanese and Portuguese postcodes, and spans of years or hours. */
const LOOKALIKE =
	/^(\d{1,5}[ -]+)?(\d{5}-\d{3,4}|\d{4}-\d{3})$|^\d{3}-\d{4}$|^(19|20)\d\d ?[-–] ?20\d\d$|^\d\d?\.\d\d ?[-–] ?\d\d\.\d\d$/;

function digitCount(text: string): number {
	return text.replace(/\D/g, "").length;
}

function isLabel(text: string): boolean {
	const words = text.split(/[^\p{L}\p{M}]+/u);
	return (
		!/\d/.test(text) &&
		words.every((word) =>
			[PHONE_LABELS, FAX_LABELS, OTHER_LABELS].some((labels) =>
				labels.fills(word),
			),
		)
	);
}

/** Widely spaced groups of one number's digits are found as lines of their own. */
function withDigitGroupsJoined(lines: TextLine[]): TextLine[] {
	const isGroup = ({ text }: TextLine): boolean =>
		/^[\d +()-]+$/.test(text) && digitCount(text) < 7;
	const joined: TextLine[] = [];
	for (const line of lines.toSorted((a, b) => a.left - b.left)) {
		const start = joined.find(
			(other) => isGroup(other) && isGroup(line) && isAfter(line, other, 1),
		);
		if (start)
			Object.assign(start, {
				text: `${start.text} ${line.text}`,
				right: line.right,
			});
		else joined.push({ ...line });
	}
	return joined;
}

/** A label in a column of its own is found as a line of its own. */
function withLabelsAttached(lines: TextLine[]): TextLine[] {
	const result = new Set(lines);
	for (const label of lines.filter((line) => isLabel(line.text))) {
		const bare = [...result]
			.filter((line) => /^[^\p{L}]{7,}$/u.test(line.text))
			.sort((a, b) => a.left - b.left);
		const value =
			bare.find((line) => isAfter(line, label, 5)) ??
			bare.find((line) => isAfter(label, line, 2));
		if (!value) continue;
		result.delete(label);
		result.delete(value);
		result.add({ ...value, text: `${label.text} ${value.text}` });
	}
	return [...result].sort((a, b) => a.y - b.y);
}

/** Numbers printed side by side run together. */
function splitNumbers(run: string): string[] {
	const parts = run.split(/ ?\/ ?| [-–·] /);
	if (parts.length > 1 && parts.every((part) => digitCount(part) >= 7))
		return parts;
	if (digitCount(run) < 16 || /\p{L}/u.test(run)) return [run];
	const imbalance = (at: number): number =>
		Math.abs(digitCount(run.slice(0, at)) - digitCount(run.slice(at)) - 1);
	const [middle] = [...run.matchAll(/ /g)]
		.map((space) => space.index)
		.sort((a, b) => imbalance(a) - imbalance(b));
	return middle ? [run.slice(0, middle), run.slice(middle + 1)] : [];
}

function kindOfNumber(
	number: string,
	label: string,
	line: string,
): "phone" | "other" | "text" {
	const nearLabel = label.trim().split(/\s+/).slice(-3).join(" ");
	// "CEP" is a postcode in Brazil and a mobile in Turkey, and 〒 is often read as T.
	const amidText =
		!isLabel(nearLabel) ||
		/cep|〒/i.test(label) ||
		/\p{L}{3}/u.test(line.replace(label, ""));
	if (
		LOOKALIKE.test(number) &&
		amidText &&
		!/\b(tel|phone|fax|cel)/i.test(nearLabel)
	)
		return "text";

	const isShared =
		/[/&]|\band\b/.test(nearLabel.replace(/^\P{L}+/u, "")) &&
		PHONE_LABELS.occursIn(nearLabel);
	if (FAX_LABELS.occursIn(nearLabel) && !isShared) return "other";
	if (NUMBER_LABELS.occursIn(nearLabel))
		return STREET_WORDS.occursIn(line) ? "text" : "other";
	if (number.includes("+") || (/\p{L}/u.test(nearLabel) && isLabel(nearLabel)))
		return "phone";
	return digitCount(number) >= (/\p{L}{3}/u.test(line) ? 9 : 7) &&
		!/ - \d{5}$/.test(number)
		? "phone"
		: "text";
}

function tidyPhone(number: string): string {
	const opened = /^[^(]*\)/.test(number) ? `(${number}` : number;
	return opened.replaceAll("–", "-").replaceAll("·", ".");
}

function tidyEmail(email: string): string {
	return fold(email)
		.replace(/ ?@ ?/, "@")
		.replace(/[ .,]+/g, ".")
		.replace(/^e-?mail[.-]/, "");
}

function takeDetails(line: TextLine, details: Details): void {
	const { text } = line;
	const matches = [...text.matchAll(DETAIL)];
	const ends = [0, ...matches.map((match) => match.index + match[0].length)];
	const between = ends.map((end, index) =>
		text.slice(end, matches[index]?.index),
	);
	// As in "555 0100 office  555 0101 fax".
	const labelsFollow =
		!/\p{L}/u.test(between[0]) &&
		/\p{L}/u.test(between[matches.length]) &&
		isLabel(between[matches.length]);

	let remainder = text;
	for (const [index, match] of matches.entries()) {
		const { email, site, number } = match.groups ?? {};
		if (email) details.emails.push(tidyEmail(email));
		if (site) details.sites.push(site.toLowerCase());
		if (number) {
			const kind = kindOfNumber(
				number,
				between[labelsFollow ? index + 1 : index],
				text,
			);
			if (kind === "text") continue;
			if (kind === "phone")
				details.phones.push(
					...splitNumbers(number)
						.filter((part) => digitCount(part) <= 20)
						.map(tidyPhone),
				);
		}
		remainder = remainder.replace(match[0], "\n".repeat(match[0].length));
	}

	const hadDetails = remainder !== text;
	for (const part of splitLine({ ...line, text: remainder }, /\n+/g)) {
		const [, label = "", value] =
			part.text.match(/^(?:([^:]{1,20}):)?(.*)$/) ?? [];
		const isLeftover =
			hadDetails &&
			(part.text.length < 5 ||
				(NUMBER_LABELS.occursIn(part.text) && !/\d/.test(part.text)));
		if (
			isLeftover ||
			isLabel(part.text) ||
			SOCIAL_NETWORKS.occursIn(label) ||
			!value
		)
			continue;
		details.rest.push({
			...part,
			text: (isLabel(label) ? value : part.text).replace(
				/^[^\p{L}\d(#&〒"“]+|[\s:/–-]+$/gu,
				"",
			),
		});
	}
}

/** Takes out what has a fixed shape: phones, e-mail addresses and web sites. Fax numbers are dropped. */
export function findDetails(lines: TextLine[]): Details {
	const details: Details = { phones: [], emails: [], sites: [], rest: [] };
	const normalised = withDigitGroupsJoined(lines).map((line) => ({
		...line,
		text: withAsciiDigits(
			line.text.replace(/[！-～㈜㈱ﬀ-ﬄ]/g, (wide) => wide.normalize("NFKC")),
		),
	}));
	for (const line of withLabelsAttached(
		normalised.flatMap((line) => splitLine(line, SEPARATOR)),
	))
		takeDetails(line, details);
	return details;
}
