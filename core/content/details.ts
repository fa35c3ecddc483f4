import type {
	CardFields,
	Content,
	EmailFields,
	Gs1Fields,
	TextFields,
} from "./types";

export type DetailName =
	| "network"
	| "password"
	| "security"
	| "hidden"
	| "identity"
	| "name"
	| "company"
	| "title"
	| "phone"
	| "fax"
	| "email"
	| "address"
	| "website"
	| "note"
	| "to"
	| "cc"
	| "bcc"
	| "subject"
	| "message"
	| "number"
	| "extension"
	| "tones"
	| "code"
	| "upc_a"
	| "gtin"
	| "sscc"
	| "batch"
	| "serial"
	| "made"
	| "packed"
	| "best_before"
	| "expires"
	| "count"
	| "gs1_other"
	| "place"
	| "coordinates"
	| "event"
	| "starts"
	| "ends"
	| "time_zone"
	| "service"
	| "account"
	| "secret"
	| "payee"
	| "iban"
	| "amount";

export interface Detail {
	name: DetailName;
	/** Days and times are in ISO 8601. */
	value: string;
}

const GS1_NAMES: Record<string, DetailName | undefined> = {
	"00": "sscc",
	"01": "gtin",
	"10": "batch",
	"11": "made",
	"13": "packed",
	"15": "best_before",
	"17": "expires",
	"21": "serial",
	"30": "count",
	"37": "count",
};

export function isSecret({ name }: Detail): boolean {
	return name === "password" || name === "secret";
}

function listed(
	values: { [Name in DetailName]?: string | string[] | false },
): Detail[] {
	return Object.entries(values).flatMap(([name, each]) =>
		[each]
			.flat()
			.flatMap((value) => (value ? { name: name as DetailName, value } : [])),
	);
}

function cardDetails(card: CardFields): Detail[] {
	const { name, company, title, address, note } = card;
	return listed({
		name,
		company,
		title,
		phone: card.phones,
		fax: card.faxes,
		email: card.emails,
		address,
		website: card.websites,
		note,
	});
}

function emailDetails({ to, cc, bcc, subject, body }: EmailFields): Detail[] {
	return listed({ to, cc, bcc, subject, message: body });
}

/** GS1 writes YYMMDD, with day 00 for a whole month. */
function gs1Day(value: string): string {
	return value.replace(/(..)(..)(..)/, "20$1-$2-$3").replace(/-00$/, "");
}

function gs1Details(gs1: Gs1Fields): Detail[] {
	return Object.keys(gs1)
		.sort()
		.map((identifier) => {
			const [name, value] = [GS1_NAMES[identifier], gs1[identifier]];
			if (!name)
				return { name: "gs1_other", value: `(${identifier}) ${value}` };
			return {
				name,
				value: /^1[1357]$/.test(identifier) ? gs1Day(value) : value,
			};
		});
}

/** An event of whole days ends on the morning after its last (RFC 5545 §3.6.1). */
function lastMoment(start: string, end: string): string {
	const dayAfter = /^\d{4}-\d\d-\d\d$/.test(end) ? Date.parse(end) : Number.NaN;
	if (Number.isNaN(dayAfter)) return end;
	const lastDay = new Date(dayAfter - 1).toISOString().slice(0, 10);
	return lastDay > start ? lastDay : "";
}

function textDetails(fields: TextFields): Detail[] {
	switch (fields.subtype) {
		case "mecard":
			return cardDetails(fields);
		case "matmsg":
			return emailDetails(fields);
		case "sms":
			return listed({ to: fields.number.split(","), message: fields.body });
		case "geo":
			return listed({
				place: fields.query,
				coordinates: `${fields.latitude}, ${fields.longitude}`,
			});
		case "otpauth":
			return listed({
				service: fields.issuer,
				account: fields.account,
				secret: fields.secret,
			});
		case "gs1":
			return gs1Details(fields.gs1);
		case "event":
			return listed({
				event: fields.summary,
				starts: fields.start,
				ends: lastMoment(fields.start, fields.end),
				time_zone: fields.timeZone,
				place: fields.location,
				note: fields.description,
			});
		case "epc":
		case "upi":
		case "pix":
			return listed({
				payee: fields.payee,
				amount: fields.amount && `${fields.amount} ${fields.currency}`,
				iban: fields.iban?.replace(/.{4}(?!$)/g, "$& "),
				account: fields.payeeAddress,
				note: fields.note,
			});
		default:
			return [];
	}
}

/** The fields that a preview lists, in order and without the empty ones. */
export function detailsOf({ kind, fields }: Content): Detail[] {
	switch (kind) {
		case "url":
			return [];
		case "wifi":
			return listed({
				network: fields.ssid,
				identity: fields.identity,
				password: fields.password,
				security: fields.security === "SAE" ? "WPA3" : fields.security,
				hidden: fields.hidden && "yes",
			});
		case "vcard":
			return [fields, ...fields.otherCards].flatMap(cardDetails);
		case "email":
			return emailDetails(fields);
		case "phone":
			return listed({
				number: fields.number,
				extension: fields.extension,
				tones: fields.tones,
			});
		case "product":
			return fields.gs1
				? gs1Details(fields.gs1)
				: listed({ code: fields.code, upc_a: fields.upcA });
		case "text":
			return textDetails(fields);
	}
}
