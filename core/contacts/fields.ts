import { z } from "zod";
import type { CardFields } from "@/contract/card";
import { withoutFormatMarks } from "@/contract/typed-text";
import { cleanPhone, isValidPhone } from "./phone";

export type ContactFields = CardFields;

export const EMPTY_CONTACT: ContactFields = {
	name: "",
	company: "",
	title: "",
	phones: [],
	emails: [],
	address: "",
};

export const MAX_FIELD_LENGTH = 2000;
export const MAX_VALUES = 50;

export type ContactFault = "name_or_company" | "phone" | "email" | "too_long";

const BASIC_EMAIL = /^[^\s@,;:<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
// biome-ignore lint/suspicious/noControlCharactersInRegex: no address book or spreadsheet can hold these
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x1f\x7f]/g;

function cleanText(text: string): string {
	return text.replace(CONTROL_CHARACTERS, "").trim();
}

/** The bare address, from one copied out of a sentence, a mail's header or a link. */
export function cleanEmail(typed: string): string {
	return cleanText(withoutFormatMarks(typed).normalize("NFKC"))
		.replaceAll("。", ".")
		.replace(/[.,;]$/, "")
		.replace(/^[^<>@]*<([^<>]*@[^<>@]*)>$/, "$1")
		.replace(/^e?-?mail ?: ?/i, "")
		.replace(/^mailto:([^?]*).*/i, "$1");
}

export function isValidEmail(email: string): boolean {
	return email.length <= 254 && BASIC_EMAIL.test(email);
}

/** A contact as it is saved and exported. */
export function cleanContact(typed: ContactFields): ContactFields {
	return {
		name: cleanText(typed.name),
		company: cleanText(typed.company),
		title: cleanText(typed.title),
		phones: typed.phones.map(cleanPhone).filter(Boolean),
		emails: typed.emails.map(cleanEmail).filter(Boolean),
		address: cleanText(typed.address),
	};
}

/** What a contact is called in lists and files. Empty only for a card with nothing read from it. */
export function contactLabel({
	name,
	company,
	emails,
	phones,
	title,
	address,
}: ContactFields): string {
	return name || company || emails[0] || phones[0] || title || address;
}

const text = z.string().max(MAX_FIELD_LENGTH, "too_long");

function listOf(
	clean: (typed: string) => string,
	isValid: (value: string) => boolean,
	fault: ContactFault,
): z.ZodArray<z.ZodString> {
	return z.array(
		z
			.string()
			.refine((typed) => clean(typed) === "" || isValid(clean(typed)), fault),
	);
}

/** Checks fields as typed; its messages are `ContactFault`s. A card that awaits reading needs no name yet. */
export const unreadContactSchema = z.object({
	name: text,
	company: text,
	title: text,
	phones: listOf(cleanPhone, isValidPhone, "phone"),
	emails: listOf(cleanEmail, isValidEmail, "email"),
	address: text,
});

export const contactSchema = unreadContactSchema.refine(
	({ name, company }) => cleanText(withoutFormatMarks(name + company)) !== "",
	{
		path: ["name"],
		message: "name_or_company",
	},
);
