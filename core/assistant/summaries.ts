import { SUMMARY_LIMITS, type Summary } from "@/contract/assistant";
import { type ContactFields, contactLabel } from "@/core/contacts/fields";
import { previewCode } from "@/core/content/preview";
import type { Symbology } from "@/core/content/symbology";
import { titleOf } from "@/core/content/title";
import type { Content, TextFields } from "@/core/content/types";
import { percentDecoded } from "@/core/links/percent";
import type { LinkFields } from "@/core/links/web-link";
import { shareable } from "./shareable";

// The allow-list of what the assistant is told. A field that is not named here stays on the phone.

export type Description = Omit<Summary, "id" | "kind" | "type" | "day">;

function trimmedToShare({
	title,
	company,
	jobTitle,
	phones,
	emails,
	detail,
}: Description): Description {
	const { line, values } = SUMMARY_LIMITS;
	return {
		title: shareable(title, line),
		company: company && shareable(company, line),
		jobTitle: jobTitle && shareable(jobTitle, line),
		phones: phones
			?.slice(0, values)
			.map((phone) => shareable(phone, SUMMARY_LIMITS.phone)),
		emails: emails
			?.slice(0, values)
			.map((email) => shareable(email, SUMMARY_LIMITS.email)),
		detail: detail && shareable(detail, SUMMARY_LIMITS.detail),
	};
}

function personFields(contact: ContactFields): Description {
	const { company, title, phones, emails, address } = contact;
	return {
		title: contactLabel(contact),
		company,
		jobTitle: title,
		phones,
		emails,
		detail: address,
	};
}

/** A part of a path with digits or capitals may be a key, so only plain words are kept. */
function linkFields({ host, written }: LinkFields): Partial<Description> {
	if (!host) return {};
	const words = percentDecoded(written.after.split(/[?#;]/)[0])
		.split("/")
		.filter((part) => /^[\p{Ll}\p{Lo}\p{M}_.-]{1,24}$/u.test(part));
	return { detail: [host, ...words].join(" ") };
}

function textFields(fields: TextFields): Partial<Description> {
	switch (fields.subtype) {
		case undefined:
			return { title: fields.text, detail: fields.text };
		case "app":
			return { title: [fields.scheme, fields.host].join(" ") };
		case "mecard":
			return personFields(fields);
		case "matmsg":
			return { detail: fields.subject };
		case "event":
			return { detail: fields.location };
		default:
			return {};
	}
}

function contentFields({ kind, fields }: Content): Partial<Description> {
	switch (kind) {
		case "url":
			return linkFields(fields);
		case "vcard":
			return personFields(fields);
		case "email":
			return { detail: fields.subject };
		case "text":
			return textFields(fields);
		default:
			return {};
	}
}

export function describeCode(raw: string, symbology?: Symbology): Description {
	const content = previewCode(raw, symbology);
	// Given no raw content, a title cannot fall back on it.
	return trimmedToShare({
		title: titleOf(content, ""),
		...contentFields(content),
	});
}

export function describeContact(contact: ContactFields): Description {
	return trimmedToShare(personFields(contact));
}

export function describeDocument(title: string): Description {
	return trimmedToShare({ title });
}
