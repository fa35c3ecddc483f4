import { hasValidCheckDigit } from "./retail";
import type { Gs1Fields } from "./types";

const SEPARATOR = "\u001d";
/** Readers announce GS1 data by a symbology identifier, by a leading separator, or not at all. */
const ANNOUNCEMENT = new RegExp(`^(?:\\](?:C1|d2|Q3|e0|z1))?${SEPARATOR}*`);

/** General Specifications §3.2: the first two digits give an identifier's length. */
const IDENTIFIER =
	/^(?:0[0-3]|1[0-35-7]|2[0-2]|3[07]|9\d|(?:2[3-5]|4[0-2]|71)\d|(?:3[1-69]|43|7[02]|8[0-2])\d\d)/;

/** §7.8.5: values that have a set length, and so no separator after them. */
const SET_LENGTHS: [RegExp, number][] = [
	[/^00/, 18],
	[/^0[1-3]/, 14],
	[/^(?:1[1-9]|3[1-6])/, 6],
	[/^20/, 2],
	[/^41/, 13],
];

export function withoutGs1Announcement(text: string): string {
	return text.replace(ANNOUNCEMENT, "");
}

function readElements(data: string): Gs1Fields | undefined {
	const fields: Gs1Fields = {};
	for (const run of data.split(SEPARATOR)) {
		for (let at = 0; at < run.length;) {
			const identifier = IDENTIFIER.exec(run.slice(at, at + 4))?.[0];
			if (!identifier) return undefined;
			at += identifier.length;
			const length = SET_LENGTHS.find(([start]) => start.test(identifier))?.[1];
			const value = run.slice(at, length && at + length);
			if (!value || (length && (value.length < length || /\D/.test(value))))
				return undefined;
			fields[identifier] = value;
			at += value.length;
		}
	}
	return fields;
}

function startsWithCheckedKey(data: string): boolean {
	const key = /^(?:00\d{18}|0[12]\d{14})/.exec(data)?.[0];
	return key !== undefined && hasValidCheckDigit(key.slice(2));
}

/** Reads GS1 element strings, also in their printed form with identifiers in brackets. */
export function parseGs1(text: string): Gs1Fields | undefined {
	const data = /^\(0[0-2]\)/.test(text)
		? text.replace(/\((\d{2,4})\)/g, `${SEPARATOR}$1`)
		: withoutGs1Announcement(text);
	const isGs1 =
		data !== text || data.includes(SEPARATOR) || startsWithCheckedKey(data);
	return data && isGs1 ? readElements(data) : undefined;
}
