import { withAsciiDigits, withoutFormatMarks } from "@/contract/typed-text";

const MIN_DIGITS = 5;
const MAX_DIGITS = 20;
const MAX_LENGTH = 80;
/** Enough to tell numbers apart, and short enough to skip country and trunk prefixes. */
const COMPARED_DIGITS = 8;

// With the long vowel mark, which Japanese keyboards give for a hyphen.
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
/** What comes along when a number is copied from a signature, a link or a spreadsheet. */
const LEAD_IN =
	/^(?:tel:\/*|'|[☎📞📱]\ufe0f?|[tmp]|ph|t[eé]l|tlf|telp|tel[eé]fono?|telefone|telefoon|t[eé]l[eé]phone|phone|fon|mob|mobile?|mobiel|móvil|cell?|cep|gsm|hp|電話|携帯|电话|手机|전화|هاتف|جوال|फ़ोन)[.: ]*(?=[+(\d])/iu;
const NUMBER = /^\(? ?\+?[\d ().\-/]+$/;
const EXTENSION =
	/[ ,;(]*(?:[,;#]|x|extn?|extension|extensión|anexo|ramal|poste|dw|durchwahl|int|interno|toestel|tst|dahili|pesawat|内線|内线|分机|转|내선|تحويلة|داخلي)[.:= ]*\d{1,10}[#)]?$/i;

/** Keeps the spacing and punctuation that were typed, in ASCII. */
export function cleanPhone(typed: string): string {
	return withAsciiDigits(withoutFormatMarks(typed))
		.normalize("NFKC")
		.replace(DASHES, "-")
		.replace(/[·•∙・]/g, ".")
		.replace(/\s+/g, " ")
		.trim()
		.replace(LEAD_IN, "")
		.replace(/(\d) ?[,;]$/, "$1");
}

/** Without the extension. */
export function phoneDigits(phone: string): string {
	return phone.replace(EXTENSION, "").replace(/\D/g, "");
}

export function isValidPhone(phone: string): boolean {
	if (phone.length > MAX_LENGTH || !NUMBER.test(phone.replace(EXTENSION, "")))
		return false;
	const { length } = phoneDigits(phone);
	return length >= MIN_DIGITS && length <= MAX_DIGITS;
}

/** Equal for the national and the international spelling of a number. */
export function phoneEnding(phone: string): string {
	return phoneDigits(phone).slice(-COMPARED_DIGITS);
}
