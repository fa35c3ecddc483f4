import {
	type ContactFields,
	cleanContact,
	contactLabel,
} from "@/core/contacts/fields";
import { splitName } from "@/core/contacts/name";
import { withLineFeeds } from "@/core/line-breaks";
import { insertContact, updateContact } from "@/db/contacts";
import { findItem } from "@/db/items";
import type { Library } from "@/db/library";
import type {
	AddressBook,
	AddressBookEntry,
} from "@/services/address-book/address-book";

/** Creates the contact if `id` is new, so that saving twice keeps one. */
export function saveContact(
	library: Library,
	id: string,
	typed: ContactFields,
): Promise<void> {
	const fields = cleanContact(typed);
	return library.db.write(async (orm) => {
		if (!(await updateContact(orm, id, fields)))
			await insertContact(orm, {
				...fields,
				id,
				cardImagePath: null,
				extraction: "manual",
			});
	});
}

function toAddressBookEntry(contact: ContactFields): AddressBookEntry {
	const { prefix, given, middle, family, suffix } = splitName(contact.name);
	return {
		prefix,
		givenName: given,
		middleName: middle,
		familyName: family,
		suffix,
		company: contact.company,
		jobTitle: contact.title,
		phones: contact.phones.map((number) => ({ label: "work", number })),
		emails: contact.emails.map((address) => ({ label: "work", address })),
		addresses: contact.address
			? [{ label: "work", street: withLineFeeds(contact.address) }]
			: [],
	};
}

export async function saveToAddressBook(
	addressBook: AddressBook,
	library: Library,
	id: string,
): Promise<"saved" | "denied" | "nothing_new"> {
	const contact = await library.db.read((orm) => findItem(orm, "contact", id));
	if (!contact || contact.savedToDevice || !contactLabel(contact))
		return "nothing_new";
	if (!(await addressBook.requestAccess())) return "denied";
	// The mark is written first and rolled back on failure, so a full disk cannot lead to a second copy.
	await library.db.write(async (orm) => {
		await updateContact(orm, id, { savedToDevice: true });
		await addressBook.add(toAddressBookEntry(contact));
	});
	return "saved";
}
