import { z } from "zod";
import type { CodeType } from "@/contract/items";
import { withoutFormatMarks } from "@/contract/typed-text";
import {
	type ContactFields,
	cleanContact,
	cleanEmail,
	EMPTY_CONTACT,
	isValidEmail,
} from "@/core/contacts/fields";
import { cleanPhone, isValidPhone } from "@/core/contacts/phone";
import { parseUrl } from "@/core/links/tables";

export const WIFI_SECURITIES = ["WPA", "WEP", "nopass"] as const;

export type ContentFault =
	"url" | "text" | "ssid" | "password" | "email" | "phone";

const DOTTED_HOST = /^[^/?#]+[.．。][^/?#]/;

/** The address in the ASCII form that every scanner opens, or "" if it is not one web address. */
function cleanUrl(typed: string): string {
	const text = withoutFormatMarks(typed).trim();
	if (/\s/.test(text)) return "";
	if (/^https?:/i.test(text)) return parseUrl(text)?.href ?? "";
	const url = parseUrl(`https://${text}`);
	// Otherwise any word, number or e-mail address would pass for a site.
	return url && DOTTED_HOST.test(text) && !url.username ? url.href : "";
}

const textThat = (
	passes: (typed: string) => unknown,
	fault: ContentFault,
): z.ZodString => z.string().refine(passes, fault);

/** They check fields as typed; their messages are `ContentFault`s. A vCard has the contact's schema. */
export const PAYLOAD_SCHEMAS = {
	url: z.object({ url: textThat(cleanUrl, "url") }),
	text: z.object({ text: textThat((text) => text.trim(), "text") }),
	wifi: z
		.object({
			ssid: textThat((ssid) => ssid.trim(), "ssid"),
			password: z.string(),
			security: z.enum(WIFI_SECURITIES),
		})
		.refine(({ password, security }) => password || security === "nopass", {
			path: ["password"],
			message: "password",
		}),
	email: z.object({
		address: textThat((typed) => isValidEmail(cleanEmail(typed)), "email"),
		subject: z.string(),
		body: z.string(),
	}),
	phone: z.object({
		number: textThat((typed) => isValidPhone(cleanPhone(typed)), "phone"),
	}),
};

type Schemas = typeof PAYLOAD_SCHEMAS;
export type Payloads = { [Type in keyof Schemas]: z.infer<Schemas[Type]> } & {
	vcard: ContactFields;
};

export type CodeContent<Types extends CodeType = CodeType> = {
	[Type in Types]: { type: Type; payload: Payloads[Type] };
}[Types];

const EMPTY_PAYLOADS: Payloads = {
	url: { url: "" },
	text: { text: "" },
	wifi: { ssid: "", password: "", security: "WPA" },
	vcard: EMPTY_CONTACT,
	email: { address: "", subject: "", body: "" },
	phone: { number: "" },
};

export function emptyContent<Type extends CodeType>(
	type: Type,
): CodeContent<Type> {
	return { type, payload: EMPTY_PAYLOADS[type] };
}

const CLEANERS: {
	[Type in CodeType]: (typed: Payloads[Type]) => Payloads[Type];
} = {
	url: ({ url }) => ({ url: cleanUrl(url) || url }),
	text: (typed) => typed,
	// Spaces count in a network's name and password, even at the ends.
	wifi: (typed) =>
		typed.security === "nopass" ? { ...typed, password: "" } : typed,
	vcard: cleanContact,
	email: (typed) => ({ ...typed, address: cleanEmail(typed.address) }),
	phone: ({ number }) => ({ number: cleanPhone(number) }),
};

/** The content as it is saved and encoded. */
export function cleanContent<Type extends CodeType>({
	type,
	payload,
}: CodeContent<Type>): CodeContent<Type> {
	return { type, payload: CLEANERS[type](payload) };
}
