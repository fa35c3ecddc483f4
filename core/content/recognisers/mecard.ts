// MECARD:N:family,given;TEL:…;EMAIL:…;ADR:box,room,street,city,region,postcode,country;;
import {
	readKeyedFields,
	splitUnescaped,
	withoutEscapes,
} from "../keyed-fields";
import type { Recognised } from "../types";
import { fullName, oneLineAddress } from "./card-parts";

function commaParts(written = ""): string[] {
	return splitUnescaped(written, ",").map((part) =>
		withoutEscapes(part).trim(),
	);
}

export function recogniseMecard(text: string): Recognised | null {
	if (!/^MECARD:/i.test(text)) return null;
	const { written, all, first } = readKeyedFields(text);
	return {
		kind: "text",
		fields: {
			subtype: "mecard",
			name: fullName(commaParts(written("N")[0])),
			company: first("ORG"),
			title: first("TITLE"),
			phones: [...all("TEL"), ...all("TEL-AV")],
			emails: all("EMAIL"),
			address: oneLineAddress(commaParts(written("ADR")[0])),
			faxes: [],
			websites: all("URL"),
			note: first("NOTE") || first("MEMORY"),
		},
	};
}
