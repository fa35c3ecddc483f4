// The lines of a vCard or an iCalendar: [group.]NAME[;parameter…]:value (RFC 6350 §3.3).
// A line goes on after a break and a space, or, if quoted-printable, after a closing "=".
import { splitUnescaped } from "./keyed-fields";

export interface ContentLine {
	/** In capitals. */
	name: string;
	/** As written, each after a semicolon. */
	parameters: string;
	/** Decoded, but still with its backslash escapes. */
	value: string;
}

const LINE = /^\s*(?:[\w-]+\.)?([\w-]+) ?((?:;(?:"[^"]*"|[^":])*)?):/;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

function unfold(text: string): string[] {
	const written = text.split(/\r{0,2}\n|\r/);
	// Generators that indent every line do not mean to fold them.
	const isIndented = /^[ \t]+END:/i.test(written[written.length - 1]);
	const lines: string[][] = [];
	let isQuoted = false;
	let isOpen = false;
	for (const line of isIndented
		? written.map((each) => each.trimStart())
		: written) {
		const isSoftBreak: boolean = isOpen && !/^END:V/i.test(line);
		const isFold = !isSoftBreak && lines.length > 0 && /^[ \t]/.test(line);
		if (!isSoftBreak && !isFold) {
			lines.push([]);
			isQuoted = QUOTED_PRINTABLE.test(line);
		}
		isOpen = isQuoted && line.endsWith("=");
		lines[lines.length - 1].push(
			line.slice(isFold ? 1 : 0, isOpen ? -1 : undefined),
		);
	}
	return lines.map((pieces) => pieces.join(""));
}

/** Reads one byte a character. Text that the scanner has already decoded stays as it is. */
function inCharacterSet(bytes: string, characterSet: string): string {
	if (/^[ -~\r\n]*$/.test(bytes) || /[\u0100-\uffff]/.test(bytes)) return bytes;
	// Required here, so that its tables load only for a card that needs them.
	const encoding: typeof import("@exodus/bytes/encoding.js") = require("@exodus/bytes/encoding.js");
	try {
		return new encoding.TextDecoder(characterSet, { fatal: true }).decode(
			Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)),
		);
	} catch {
		return bytes;
	}
}

export function parameterOf(parameters: string, name: string): string {
	return new RegExp(`;${name}="?([^;"]*)`, "i").exec(parameters)?.[1] ?? "";
}

function decodedValue(value: string, parameters: string): string {
	const characterSet = parameterOf(parameters, "CHARSET");
	if (!QUOTED_PRINTABLE.test(parameters)) {
		return characterSet ? inCharacterSet(value, characterSet) : value;
	}
	const bytes = value.replace(/=([0-9a-f]{2})/gi, (_, hex) =>
		String.fromCharCode(Number.parseInt(hex, 16)),
	);
	return inCharacterSet(bytes, characterSet || "utf-8");
}

export function readContentLines(text: string): ContentLine[] {
	return unfold(text).flatMap((line) => {
		const match = LINE.exec(line);
		if (!match) return [];
		const [head, name, parameters] = match;
		const value = decodedValue(line.slice(head.length), parameters);
		return { name: name.toUpperCase(), parameters, value };
	});
}

/** The own lines of each BEGIN:name block, without those of blocks inside it. */
export function blocksNamed(
	name: string,
	lines: ContentLine[],
): ContentLine[][] {
	const blocks: ContentLine[][] = [];
	const open: ContentLine[][] = [];
	for (const line of lines) {
		if (line.name === "BEGIN") {
			const block: ContentLine[] = [];
			open.push(block);
			if (line.value.trim().toUpperCase() === name) blocks.push(block);
		} else if (line.name === "END") open.pop();
		else open[open.length - 1]?.push(line);
	}
	return blocks;
}

export function textOf(value = ""): string {
	return value
		.replace(/\\([nN\\,;:"])/g, (_, escaped) =>
			escaped.toLowerCase() === "n" ? "\n" : escaped,
		)
		.trim();
}

export function partsOf(value = ""): string[] {
	return splitUnescaped(value, ";").map((part) => textOf(part));
}
