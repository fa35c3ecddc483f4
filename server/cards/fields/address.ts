import {
	BUSINESS_WORDS,
	LEGAL_FORMS,
	SENTENCE_WORDS,
} from "../vocabulary/companies";
import { COUNTRIES, NUMBER_LABELS, STREET_WORDS } from "../vocabulary/details";
import { JOB_WORDS } from "../vocabulary/people";
import { CJK } from "../vocabulary/words";
import {
	isAfter,
	isUnder,
	readingOrder,
	sizeRatio,
	type TextLine,
} from "./layout";

/** Most countries', then British and Canadian, then Japanese and Indian. */
const POSTCODE =
	/(?<!\d)\d{4,6}(?!\d)|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d]\b|〒|\b\d{3} \d{3}\b/;
const CJK_PLACE =
	/[都道府県省市区區町村郡路街号號楼樓层室階]|[시도구군동로길층호](?!\p{sc=Hangul})/gu;
const ENOUGH = 2;

function addressScore({ text }: TextLine): number {
	const hasNumber = /\d/.test(text);
	// Without a number, "St" and "Dr" are a saint and a doctor, and "Hall" is a name.
	const street = STREET_WORDS.occursIn(text)
		? /\p{sc=Latin}/u.test(text)
			? 1.2
			: 2
		: 0;
	return (
		street +
		(hasNumber ? 0.9 : 0) +
		(POSTCODE.test(text) && /\p{L}{2}|〒/u.test(text) ? 1.3 : 0) +
		(/[,،]/.test(text) ? 0.5 : 0) +
		Math.min(3, text.match(CJK_PLACE)?.length ?? 0) * 0.7 +
		(COUNTRIES.occursIn(text) && COUNTRIES.fills(text) ? 1 : 0) -
		(LEGAL_FORMS.occursIn(text) || JOB_WORDS.occursIn(text)
			? hasNumber
				? 0.6
				: 3
			: 0) -
		(BUSINESS_WORDS.occursIn(text) && !hasNumber ? 0.6 : 0) -
		(!street &&
		(SENTENCE_WORDS.occursIn(text) || NUMBER_LABELS.occursIn(text)) &&
		!text.includes(",")
			? 2
			: 0)
	);
}

function touch(a: TextLine, b: TextLine): boolean {
	return (
		sizeRatio(a, b) < 1.5 &&
		(isUnder(a, b, 1.7) || isUnder(b, a, 1.7) || isAfter(a, b) || isAfter(b, a))
	);
}

function namesTown({ text }: TextLine): boolean {
	return POSTCODE.test(
		STREET_WORDS.occursIn(text) ? text.replace(/^\d+/, "") : text,
	);
}

function blockAround(
	seed: TextLine,
	scores: Map<TextLine, number>,
): TextLine[] {
	const block = [seed];
	for (const member of block) {
		for (const [line, score] of scores) {
			if (score >= 0.5 && !block.includes(line) && touch(line, member))
				block.push(line);
		}
	}
	block.sort(readingOrder);
	if (block.some(namesTown)) return block;
	// A bare town has nothing to show for itself but its place under the street.
	const last = block[block.length - 1];
	const town = [...scores.keys()].find(
		(line) =>
			scores.get(line) === 0 &&
			isUnder(line, last, 1.3) &&
			sizeRatio(line, last) < 1.3 &&
			line.text.split(" ").length <= 3,
	);
	return town ? [...block, town] : block;
}

/** The likeliest block of address lines, and the lines that are no part of any address. */
export function findAddress(lines: TextLine[]): {
	address: string;
	rest: TextLine[];
} {
	const scores = new Map(lines.map((line) => [line, addressScore(line)]));
	const totalOf = (block: TextLine[]): number =>
		block.reduce((sum, line) => sum + (scores.get(line) ?? 0), 0);
	const blocks = lines
		.filter((line) => totalOf([line]) >= ENOUGH)
		.map((seed) => blockAround(seed, scores))
		.sort((a, b) => totalOf(b) - totalOf(a));
	const parts = (blocks[0] ?? []).map((line) =>
		line.text.replace(/[,،]$/, "").replace(/,(?=\p{L})/gu, ", "),
	);
	const all = parts.join("");
	const comma = /\p{sc=Arabic}/u.test(all) ? "، " : ", ";
	return {
		// Tesseract's Arabic reads its comma as a full stop or a quotation mark.
		address: parts
			.join(CJK.test(all) ? " " : comma)
			.replace(/(?<=\p{sc=Arabic}{3})[.,»؛]+،? /gu, "، "),
		rest: lines.filter((line) => !blocks.flat().includes(line)),
	};
}
