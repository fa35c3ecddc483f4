import { SaveFormat } from "expo-image-manipulator";
import { CARD_UPLOAD_SIDE } from "@/contract/card";
import { EMPTY_CONTACT } from "@/core/contacts/fields";
import { insertContact } from "@/db/contacts";
import type { Library } from "@/db/library";
import { itemFolder } from "@/db/library-files";
import { shrinkPhoto } from "@/flows/shrink-photo";
import type { FileService } from "@/services/files/files";
import { newId } from "@/utils/id";

/** Keeps a card's photo as a contact with empty fields, and gives the contact's id. */
export async function captureCard(
	files: FileService,
	library: Library,
	photoUri: string,
	extraction: "pending" | "manual",
): Promise<string> {
	const id = newId();
	const folder = itemFolder({ kind: "contact", id });
	const cardImagePath = `${folder}/card.jpg`;
	const jpegUri = await shrinkPhoto(photoUri, CARD_UPLOAD_SIDE, {
		format: SaveFormat.JPEG,
		compress: 0.88,
	}).finally(() => files.remove(photoUri));
	try {
		await library.files.copyIn(jpegUri, cardImagePath);
		await library.db.write((orm) =>
			insertContact(orm, { ...EMPTY_CONTACT, id, cardImagePath, extraction }),
		);
		return id;
	} catch (error) {
		await library.files.remove(folder);
		throw error;
	} finally {
		await files.remove(jpegUri);
	}
}
