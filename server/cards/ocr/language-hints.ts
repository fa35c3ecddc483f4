import { LANGUAGES, type Language } from "@/contract/languages";
import { BUSINESS_WORDS, LEGAL_FORMS } from "../vocabulary/companies";
import { PHONE_LABELS, STREET_WORDS } from "../vocabulary/details";
import { JOB_WORDS } from "../vocabulary/people";

/** Dialling codes, and the last parts of domains. */
const REGIONS: Record<Language, string> = {
	en: "+1 +44 +61 +64 +353 .uk .us .au",
	es: "+34 +51 +52 +53 +54 +56 +57 +58 +502 +506 +507 +591 +593 +595 +598 .es .mx .ar .cl .pe",
	ar: "+20 +212 +213 +216 +218 +961 +962 +963 +964 +965 +966 +967 +968 +970 +971 +973 +974 .ae .sa .eg .qa",
	hi: "+91 .in",
	de: "+49 +43 +41 .de .at .ch",
	fr: "+33 +32 +41 +352 +212 +213 +216 +221 +225 .fr .be .ch .lu",
	it: "+39 .it",
	pt: "+55 +351 +244 +258 .br .pt",
	nl: "+31 +32 .nl .be",
	tr: "+90 .tr",
	id: "+62 .id",
	ja: "+81 .jp",
	ko: "+82 .kr",
	zh: "+86 +852 +853 +886 .cn .tw .hk",
};

const VOCABULARIES = [
	JOB_WORDS,
	LEGAL_FORMS,
	BUSINESS_WORDS,
	STREET_WORDS,
	PHONE_LABELS,
];

/** Languages that a first reading or the app's locale point to, the likeliest first. English is always one. */
export function likelyLanguages(text: string, locale?: Language): Language[] {
	const dialled = text.match(/\+\d+/g) ?? [];
	const domainEnds: string[] =
		text.toLowerCase().match(/(?<=\w{2})\.[a-z]{2}(?![\w.@-])/g) ?? [];
	const wordHits = VOCABULARIES.flatMap((words) => words.languagesIn(text));

	function weightOf(language: Language): number {
		const marks = REGIONS[language].split(" ");
		const words = wordHits.filter((hit) => hit === language).length;
		return (
			3 *
				Number(
					marks.some((mark) =>
						dialled.some((number) => number.startsWith(mark)),
					),
				) +
			2 * Number(marks.some((mark) => domainEnds.includes(mark))) +
			1.5 * Number(language === locale) +
			// English words turn up on cards in every language.
			(language === "en" ? 0.2 + words * 0.4 : words)
		);
	}

	return LANGUAGES.filter((language) => weightOf(language) > 0).sort(
		(a, b) => weightOf(b) - weightOf(a),
	);
}
