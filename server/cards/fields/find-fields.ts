import { type CardFields, cardFieldsSchema } from "@/contract/card";
import { findAddress } from "./address";
import { findDetails } from "./details";
import { findHeadings } from "./headings";
import type { TextLine } from "./layout";

const MIN_CONFIDENCE = 0.45;
const MAX_VALUES = 10;

/** Sorts a card's lines into the contact's fields. */
export function findFields(lines: TextLine[]): CardFields {
	const details = findDetails(lines.filter((line) => line.text));
	const { address, rest } = findAddress(
		details.rest.filter(
			(line) => line.text && line.confidence > MIN_CONFIDENCE,
		),
	);
	const sizes = lines.map((line) => line.size).sort((a, b) => a - b);
	const usualSize = sizes[Math.floor(sizes.length * 0.4)];
	const { name, company, title } = findHeadings(
		rest.filter((line) => /\p{L}/u.test(line.text)),
		details,
		usualSize,
	);

	// A value too long for its field is running text, not a contact's detail.
	const { shape } = cardFieldsSchema;
	const valuesOf = (field: "phones" | "emails"): string[] =>
		[...new Set(details[field])]
			.filter((value) => shape[field].element.safeParse(value).success)
			.slice(0, MAX_VALUES);
	return {
		name: shape.name.catch("").parse(name),
		company: shape.company.catch("").parse(company),
		title: shape.title.catch("").parse(title),
		phones: valuesOf("phones"),
		emails: valuesOf("emails"),
		address: shape.address.catch("").parse(address),
	};
}
