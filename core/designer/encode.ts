import type { CodeType } from "@/contract/items";
import { phoneDigits } from "@/core/contacts/phone";
import { writeVcardCode } from "@/core/contacts/vcard";
import { withLineFeeds } from "@/core/line-breaks";
import { percentEncoded } from "@/core/links/percent";
import { type CodeContent, cleanContent, type Payloads } from "./content";

function escapeWifi(value: string): string {
	return value.replace(/[\\;,:"]/g, "\\$&");
}

function writeWifi({ ssid, password, security }: Payloads["wifi"]): string {
	const key = password && `P:${escapeWifi(password)};`;
	return `WIFI:T:${security};S:${escapeWifi(ssid)};${key};`;
}

/** RFC 6068, whose §5 asks for CRLF line breaks. */
function writeMailto({ address, subject, body }: Payloads["email"]): string {
	const query = Object.entries({
		subject,
		body: withLineFeeds(body).replaceAll("\n", "\r\n"),
	})
		.filter(([, value]) => value)
		.map(([name, value]) => `${name}=${percentEncoded(value)}`)
		.join("&");
	const to = percentEncoded(address).replace("%40", "@");
	return `mailto:${to}${query && `?${query}`}`;
}

/** An extension follows a pause, since diallers turn the letters of RFC 3966's ";ext=" into digits. */
function writeTel({ number }: Payloads["phone"]): string {
	const plus = number.includes("+") ? "+" : "";
	// The trunk prefix in "+44 (0)20" is not dialled.
	const dialled = plus ? number.replace(/\( ?0 ?\)/, "") : number;
	const digits = phoneDigits(dialled);
	const extension = dialled.replace(/\D/g, "").slice(digits.length);
	return `tel:${plus}${digits}${extension && `,${extension}`}`;
}

const WRITERS: { [Type in CodeType]: (payload: Payloads[Type]) => string } = {
	url: ({ url }) => url,
	text: ({ text }) => text,
	wifi: writeWifi,
	vcard: writeVcardCode,
	email: writeMailto,
	phone: writeTel,
};

/** The text that goes into the code, from the fields as typed. */
export function encodeContent<Type extends CodeType>(
	typed: CodeContent<Type>,
): string {
	const { type, payload } = cleanContent(typed);
	// Scanners and SQLite's drivers stop reading at a NUL.
	return WRITERS[type](payload).replaceAll("\0", "");
}
