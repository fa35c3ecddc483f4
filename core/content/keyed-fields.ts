// The form that WIFI, MECARD and MATMSG share: PREFIX:KEY:value;KEY:value;;
import { trimmed } from "./trimmed";

/** Splits at each separator that no backslash escapes. The parts keep their escapes. */
export function splitUnescaped(text: string, separator: string): string[] {
	const parts: string[] = [];
	let start = 0;
	for (let at = 0; at < text.length; at++) {
		if (text[at] === "\\") at++;
		else if (text[at] === separator) {
			parts.push(text.slice(start, at));
			start = at + 1;
		}
	}
	return [...parts, text.slice(start)];
}

const KEY = /^\s*[A-Z][A-Z\d-]{0,15}:/i;

/** Many generators leave a semicolon in a value unescaped, so a part with no key continues the one before. */
export function splitFields(body: string): string[] {
	const fields: string[][] = [];
	for (const part of splitUnescaped(body, ";")) {
		const last = fields[fields.length - 1];
		if (last?.[0] && trimmed(part) && !KEY.test(part)) last.push(part);
		else fields.push([part]);
	}
	return fields.map((parts) => parts.join(";"));
}

/**
 * Hand-made Wi-Fi codes part their fields with line breaks, commas or spaces. Names hold the last
 * two as well, so those count only where they would bury the password in another field.
 */
export function withWifiSemicolons(text: string): string {
	const isInLines = /[\r\n][ \t]*[TSPH]:/i.test(text);
	const buriesPassword =
		/[\s,]P:/i.test(text) && !/(?:WIFI:|;)\s*P:/i.test(text);
	if (!isInLines && !buriesPassword) return text;
	return text.replace(/\\\S|;\s*|([\s,]+)/g, (match, gap, at) => {
		const next = text.slice(at + match.length);
		const endsField = /[\r\n]/.test(match)
			? KEY.test(next) || next.startsWith(";")
			: /^[TSPH]:/i.test(next);
		return gap && endsField ? ";" : match;
	});
}

/** A backslash before a letter or digit escapes nothing, and is part of the value. */
export function withoutEscapes(value: string): string {
	return value.replace(/\\([^a-z0-9])/gi, "$1");
}

export interface KeyedFields {
	/** The key's values, still escaped. */
	written(key: string): string[];
	all(key: string): string[];
	first(key: string): string;
}

export function readKeyedFields(text: string): KeyedFields {
	const parts = splitFields(text.slice(text.indexOf(":") + 1)).map((part) =>
		part.trimStart(),
	);
	const written = (key: string): string[] =>
		parts
			.filter(
				(part) => part.slice(0, key.length + 1).toUpperCase() === `${key}:`,
			)
			.map((part) => part.slice(key.length + 1))
			.filter(Boolean);
	const all = (key: string): string[] => written(key).map(withoutEscapes);
	return { written, all, first: (key) => all(key)[0] ?? "" };
}
