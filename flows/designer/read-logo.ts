import { SaveFormat } from "expo-image-manipulator";
import { shrinkPhoto } from "@/flows/shrink-photo";
import type { FileService } from "@/services/files/files";

/** Twice the most that a logo takes in the saved picture. */
const LOGO_SIDE = 480;

/** Turns a picked photo into a small PNG, and leaves no copy in the cache. */
export async function readLogo(
	files: FileService,
	photoUri: string,
): Promise<Uint8Array> {
	const pngUri = await shrinkPhoto(photoUri, LOGO_SIDE, {
		format: SaveFormat.PNG,
	}).finally(() => files.remove(photoUri));
	return files.read(pngUri).finally(() => files.remove(pngUri));
}
