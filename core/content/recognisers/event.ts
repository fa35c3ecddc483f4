// BEGIN:VEVENT … END:VEVENT, alone or inside a VCALENDAR (RFC 5545 §3.6.1).
import {
	blocksNamed,
	type ContentLine,
	parameterOf,
	readContentLines,
	textOf,
} from "../content-lines";
import type { Recognised } from "../types";

function isoMoment(value?: string): string {
	return textOf(value)
		.toUpperCase()
		.replace(/^(\d{4})(\d\d)(\d\d)/, "$1-$2-$3")
		.replace(
			/T(\d\d)(\d\d)(\d\d)?/,
			(_, hour, minute, second = "00") => `T${hour}:${minute}:${second}`,
		);
}

export function recogniseEvent(text: string): Recognised | null {
	if (!/^BEGIN: ?V(?:EVENT|CALENDAR)/i.test(text)) return null;
	const [event] = blocksNamed("VEVENT", readContentLines(text));
	if (!event) return null;
	const line = (name: string): ContentLine | undefined =>
		event.find((each) => each.name === name);
	return {
		kind: "text",
		fields: {
			subtype: "event",
			summary: textOf(line("SUMMARY")?.value),
			start: isoMoment(line("DTSTART")?.value),
			end: isoMoment(line("DTEND")?.value),
			timeZone: parameterOf(line("DTSTART")?.parameters ?? "", "TZID"),
			location: textOf(line("LOCATION")?.value),
			description: textOf(line("DESCRIPTION")?.value),
		},
	};
}
