import { z } from "zod";
import { cleanContact, contactLabel } from "@/core/contacts/fields";
import { EXPORT_FORMATS } from "@/core/contacts/formats";
import { readJsonFile } from "../read-json";

const text = z.string().default("");
const list = z.array(z.string()).default([]);
const contactsSchema = z.array(
	z.object({
		name: text,
		company: text,
		title: text,
		phones: list,
		emails: list,
		address: text,
	}),
);

export async function run([format, file]: string[]): Promise<void> {
	if ((format !== "vcard" && format !== "csv") || !file)
		throw new Error("Usage: inspect export vcard|csv CONTACTS.json");
	const contacts = await readJsonFile(file, contactsSchema);
	process.stdout.write(
		EXPORT_FORMATS[format].write(
			contacts.map(cleanContact).filter(contactLabel),
		),
	);
}
