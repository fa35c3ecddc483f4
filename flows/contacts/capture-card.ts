import { EMPTY_CONTACT } from "@/core/contacts/fields";
import { insertContact } from "@/db/contacts";
import type { Library } from "@/db/library";
import { itemFolder } from "@/db/library-files";
import { newId } from "@/utils/id";
import { withoutStrayFiles } from "../item-files";

/** Keeps a card's photo as a contact with empty fields, and gives the contact's id. */
export async function captureCard(
	library: Library,
	jpeg: Uint8Array,
	extraction: "pending" | "manual",
): Promise<string> {
	const id = newId();
	const item = { kind: "contact", id } as const;
	const cardImagePath = `${itemFolder(item)}/card.jpg`;
	await withoutStrayFiles(library, item, async () => {
		await library.files.write(cardImagePath, jpeg);
		await library.db.write((orm) =>
			insertContact(orm, { ...EMPTY_CONTACT, id, cardImagePath, extraction }),
		);
	});
	return id;
}
