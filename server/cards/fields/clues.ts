import {
	BUSINESS_WORDS,
	LEGAL_FORMS,
	SENTENCE_WORDS,
} from "../vocabulary/companies";
import {
	DEPARTMENT_WORDS,
	HONORIFICS,
	JOB_WORDS,
	NAME_PARTICLES,
} from "../vocabulary/people";
import { CJK, fold } from "../vocabulary/words";

/** How well a phrase fits each field, from its wording alone. Above zero is plausible. */
export type Fit = { name: number; company: number; title: number };

export type Links = { emails: string[]; sites: string[] };

function wordsOf(text: string): string[] {
	return (
		fold(text)
			.replaceAll("ß", "ss")
			.replace(/['’]/g, "")
			.match(/[a-z]+/g) ?? []
	);
}

/** From 0 to 1. Degrees after a comma are left aside. */
export function nameShape(text: string): number {
	const [name] = text.split(",");
	if (/[\d&@!?:/]/.test(name)) return 0;
	if (CJK.test(name)) {
		const { length } = name.replaceAll(" ", "");
		if (length < 2 || length > 8) return 0;
		return length <= 4 || (name.includes(" ") && !/\p{sc=Hangul}/u.test(name))
			? 1
			: 0.3;
	}
	const words = name
		.split(" ")
		.filter((word) => word && !NAME_PARTICLES.has(word));
	const spelledOut = words.filter((word) => !word.endsWith(".")).length;
	if (spelledOut > 4) return 0;
	if (words.length < 2) return 0.2;
	if (words.some((word) => /^\p{Ll}+$/u.test(word)))
		return name === name.toLowerCase() ? 0.4 : 0;
	return spelledOut <= 2 ? 1 : 0.8;
}

/** From 0 to 1: whether a mailbox is named after these words, as in "jsmith" or "john.s". */
function mailboxEcho(words: string[], { emails }: Links): number {
	const initials = words.map((word) => word[0]).join("");
	const echoes = emails.map((email) => {
		const mailbox = email.split("@")[0].replace(/[^a-z]/g, "");
		if (
			words.some(
				(word) => word.length > 2 && mailbox.includes(word.slice(0, 6)),
			)
		)
			return 1;
		return mailbox.length > 1 &&
			(mailbox === initials || words[0]?.startsWith(mailbox))
			? 0.6
			: 0;
	});
	return Math.max(0, ...echoes);
}

/** From 0 to 1: whether a domain is named after these words. */
function domainEcho(words: string[], { emails, sites }: Links): number {
	const labels = [
		...emails.map((email) => email.split("@")[1]),
		...sites,
	].flatMap((host) =>
		host
			.replace(/^https?:\/\//, "")
			.split("/")[0]
			.replaceAll("-", "")
			.split(".")
			.slice(0, -1),
	);
	const initials = words.map((word) => word[0]).join("");
	if (
		labels.some(
			(label) =>
				label.length > 2 && (label === words.join("") || label === initials),
		)
	)
		return 1;
	const long = words.filter((word) => word.length > 3);
	const echoed = long.filter((word) =>
		labels.some((label) => label.includes(word)),
	);
	return echoed.length === 0 ? 0 : 0.8 + (0.2 * echoed.length) / long.length;
}

export function soundsLikeSlogan(text: string): boolean {
	const lowerCaseWords = text
		.split(" ")
		.slice(1)
		.filter(
			(word) =>
				/^\p{Ll}/u.test(word) &&
				!NAME_PARTICLES.has(word) &&
				!/^(of|and|for|the|und|et|en)$/.test(word),
		);
	return (
		SENTENCE_WORDS.occursIn(text) ||
		/[!?"“”]/.test(text) ||
		(lowerCaseWords.length > 0 && text !== text.toLowerCase())
	);
}

export function fitOf(text: string, links: Links): Fit {
	const words = wordsOf(text);
	const shape = nameShape(text);
	const [job, department, legal, business, honorific, sentence] = [
		JOB_WORDS,
		DEPARTMENT_WORDS,
		LEGAL_FORMS,
		BUSINESS_WORDS,
		HONORIFICS,
		SENTENCE_WORDS,
	].map((list) => Number(list.occursIn(text)));
	const [mailbox, domain] = [
		mailboxEcho(words, links),
		domainEcho(words, links),
	];
	const slogan = Number(soundsLikeSlogan(text));
	const monogram = Number(text.length <= (CJK.test(text) ? 1 : 2));
	const long = Number(text.split(" ").length > 7);
	return {
		name:
			-1.5 +
			3.5 * shape +
			(shape > 0 ? 3.5 : 1) * mailbox +
			1.5 * honorific -
			3 * job -
			2 * department -
			5 * legal -
			2.5 * business -
			0.8 * domain -
			3 * monogram -
			sentence,
		company:
			0.8 +
			5 * legal +
			2 * business +
			2.5 * domain -
			2.5 * job -
			1.2 * department -
			honorific -
			1.5 * slogan -
			3 * monogram -
			2 * long,
		title:
			-1 +
			5 * job +
			1.5 * department -
			4 * legal -
			0.5 * business -
			domain -
			2 * monogram -
			2 * long -
			1.5 * sentence,
	};
}
