import { csvHeader, csvRow, digitsCell, textCell } from "@/core/csv";
import type { ContactFields } from "./fields";
import { isValidPhone } from "./phone";

export const CONTACTS_CSV_HEADER = csvHeader([
	"name",
	"company",
	"title",
	"phone",
	"email",
	"address",
]);

export function contactCsvRow({
	name,
	company,
	title,
	phones,
	emails,
	address,
}: ContactFields): string {
	// What a card reader took for a phone has not been through the form, and may be any text.
	const phoneCell = phones.every(isValidPhone) ? digitsCell : textCell;
	return csvRow([
		textCell(name),
		textCell(company),
		textCell(title),
		phoneCell(phones.join("; ")),
		textCell(emails.join("; ")),
		textCell(address),
	]);
}

export function writeContactsCsv(contacts: ContactFields[]): string {
	return CONTACTS_CSV_HEADER + contacts.map(contactCsvRow).join("");
}
