import { withLineFeeds } from "@/core/line-breaks";
import { type ContactFields, contactLabel } from "./fields";
import { splitName } from "./name";

// vCard 3.0: RFC 2426, with the line folding of RFC 2425 §5.8.1.

const MAX_LINE_OCTETS = 75;
const NOT_ASCII = /[\u0080-\uffff]/;

type WriteLine = (property: string, value: string) => string;

function escapeText(text: string): string {
	return (
		text &&
		withLineFeeds(text).replace(/[\\;,\n]/g, (character) =>
			character === "\n" ? "\\n" : `\\${character}`,
		)
	);
}

/** A surrogate pair's four octets all count at its first half, so no fold falls inside it. */
function octetsOf(codeUnit: number): number {
	if (codeUnit < 0x80) return 1;
	if (codeUnit < 0x800) return 2;
	if (codeUnit < 0xd800 || codeUnit > 0xdfff) return 3;
	return codeUnit < 0xdc00 ? 4 : 0;
}

function fold(line: string): string {
	let folded = "";
	let start = 0;
	let used = 0;
	for (let index = 0; index < line.length; index++) {
		const octets = octetsOf(line.charCodeAt(index));
		if (used + octets > MAX_LINE_OCTETS) {
			folded += `${line.slice(start, index)}\r\n `;
			start = index;
			used = 1;
		}
		used += octets;
	}
	return folded + line.slice(start);
}

const plainLine: WriteLine = (property, value) => `${property}:${value}`;

const fileLine: WriteLine = (property, value) => {
	// 3.0 dropped CHARSET, but classic Outlook garbles other scripts without it.
	if (NOT_ASCII.test(value))
		return fold(plainLine(`${property};CHARSET=UTF-8`, value));
	const line = plainLine(property, value);
	return line.length > MAX_LINE_OCTETS ? fold(line) : line;
};

function writeCard(contact: ContactFields, line: WriteLine): string {
	const { family, given, middle, prefix, suffix } = splitName(contact.name);
	// iOS drops or misnames a card without N, so even an empty one is written.
	const lines = [
		"BEGIN:VCARD",
		"VERSION:3.0",
		line(
			"N",
			[family, given, middle, prefix, suffix].map(escapeText).join(";"),
		),
		line("FN", escapeText(contactLabel(contact))),
	];
	if (contact.company) lines.push(line("ORG", escapeText(contact.company)));
	if (contact.title) lines.push(line("TITLE", escapeText(contact.title)));
	for (const phone of contact.phones)
		lines.push(line("TEL", escapeText(phone)));
	for (const email of contact.emails)
		lines.push(line("EMAIL", escapeText(email)));
	if (contact.address)
		lines.push(line("ADR", `;;${escapeText(contact.address)};;;;`));
	if (contact.company && !contact.name) lines.push("X-ABShowAs:COMPANY");
	lines.push("END:VCARD");
	return lines.join("\r\n");
}

/** A .vcf file's text. It has no BOM, which Android would refuse. */
export function writeVcardFile(contacts: ContactFields[]): string {
	return contacts
		.map((contact) => `${writeCard(contact, fileLine)}\r\n`)
		.join("");
}

/** For a QR code: unfolded and without CHARSET, to keep the code small. */
export function writeVcardCode(contact: ContactFields): string {
	return writeCard(contact, plainLine);
}
