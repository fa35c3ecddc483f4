import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { CARD_UPLOAD_SIDE } from "@/contract/card";
import { EMPTY_CONTACT } from "@/core/contacts/fields";
import { Problem } from "@/core/problem";
import { insertContact } from "@/db/contacts";
import type { Library } from "@/db/library";
import { itemFolder } from "@/db/library-files";
import type { FileService } from "@/services/files/files";
import { newId } from "@/utils/id";

/** Re-encoding also drops EXIF, and with it the photo's location. */
async function shrinkToJpeg(photoUri: string): Promise<string> {
	const context = ImageManipulator.manipulate(photoUri);
	const held: { release(): void }[] = [context];
	try {
		const upright = await context.renderAsync().catch(() => {
			throw new Problem("not_an_image");
		});
		held.push(upright);
		const scale = Math.min(
			1,
			CARD_UPLOAD_SIDE / Math.max(upright.width, upright.height),
		);
		const shrunk = await context
			.resize({ width: Math.ceil(upright.width * scale) })
			.renderAsync();
		held.push(shrunk);
		return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.88 }))
			.uri;
	} finally {
		for (const reference of held) reference.release();
	}
}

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
	const jpegUri = await shrinkToJpeg(photoUri).finally(() =>
		files.remove(photoUri),
	);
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
