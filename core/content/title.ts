import { revealInText } from "@/core/links/hidden-characters";
import { previewCode } from "./preview";
import { maskSecrets } from "./secrets";
import type { Symbology } from "./symbology";
import type { CardFields, Content, Gs1Fields, TextFields } from "./types";

const LONGEST_TITLE = 80;
/** About what a list row shows. */
const LONGEST_HOST = 28;

/** The end of a host says whose it is, so a long one loses its start. */
function hostTitle(host: string, site: string): string {
	if (host.length <= LONGEST_HOST) return host;
	const end = site.slice(1 - LONGEST_TITLE);
	return host === end || host === `www.${end}` ? end : `…${end}`;
}

function cardTitle(card: CardFields): string | undefined {
	return card.name || card.company || card.emails[0] || card.phones[0];
}

function gs1Title(gs1?: Gs1Fields): string | undefined {
	return gs1?.["01"] ?? gs1?.["00"];
}

function textTitle(fields: TextFields): string | undefined {
	switch (fields.subtype) {
		case "app":
			return fields.host ? `${fields.scheme}://${fields.host}` : undefined;
		case "mecard":
			return cardTitle(fields);
		case "matmsg":
			return fields.to.join(", ");
		case "sms":
			return fields.number;
		case "geo":
			return fields.query || `${fields.latitude}, ${fields.longitude}`;
		case "otpauth":
			return [fields.issuer, fields.account].filter(Boolean).join(" · ");
		case "gs1":
			return gs1Title(fields.gs1);
		case "event":
			return fields.summary;
		case "epc":
		case "upi":
		case "pix":
			return fields.payee || fields.payeeAddress;
		default:
			return undefined;
	}
}

function contentTitle({ kind, fields }: Content): string | null | undefined {
	switch (kind) {
		case "url":
			return fields.host && hostTitle(fields.host, fields.site ?? "");
		case "wifi":
			return fields.ssid;
		case "vcard":
			return cardTitle(fields);
		case "email":
			return fields.to.join(", ");
		case "phone":
			return fields.number;
		case "product":
			return gs1Title(fields.gs1) ?? fields.code;
		case "text":
			return textTitle(fields);
	}
}

/** One line of at most 80 characters that names a scan, with no password or secret in it. */
export function titleOf(content: Content, raw: string): string {
	const title = contentTitle(content) || maskSecrets(raw);
	const characters = Array.from(
		revealInText(title.replace(/\s+/g, " ").trim()),
	);
	return characters.length > LONGEST_TITLE
		? `${characters.slice(0, LONGEST_TITLE - 1).join("")}…`
		: characters.join("");
}

export function scanTitle(raw: string, symbology: Symbology = "qr"): string {
	return titleOf(previewCode(raw, symbology), raw);
}
