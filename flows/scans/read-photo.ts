import { ImageManipulator } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { readCodes } from "@/services/decoder/decoder";
import {
	type DecodeOptions,
	type DecodeOutcome,
	LARGEST_FILE_MEGABYTES,
	LARGEST_PICTURE_MEGAPIXELS,
} from "@/services/decoder/types";
import type { FileService } from "@/services/files/files";

/** The pickers hand these over as they are, and not every web view can open them. */
const PHONE_FORMATS = /hei[cf]|avif|tiff|dng/i;

async function jpegCopyOf(uri: string): Promise<string> {
	const context = ImageManipulator.manipulate(uri);
	const image = await context.renderAsync().finally(() => context.release());
	return (
		await image.saveAsync({ compress: 0.92 }).finally(() => image.release())
	).uri;
}

/** Finds the codes in a picked photo, and removes the copies of it that picking left in the cache. */
export async function readPhoto(
	files: FileService,
	photo: ImagePickerAsset,
	options: DecodeOptions,
): Promise<DecodeOutcome> {
	let uri: string | null = photo.uri;
	try {
		const bytes = (await files.size(uri)) ?? 0;
		if (
			bytes > LARGEST_FILE_MEGABYTES * 1e6 ||
			photo.width * photo.height > LARGEST_PICTURE_MEGAPIXELS * 1e6
		) {
			return { status: "too-large" };
		}
		if (PHONE_FORMATS.test(photo.mimeType ?? ""))
			uri = await jpegCopyOf(uri).catch(() => null);
		if (!uri) return { status: "not-a-picture" };
		return await readCodes(await files.readBase64(uri), options);
	} finally {
		for (const copy of new Set([photo.uri, uri ?? photo.uri]))
			await files.remove(copy);
	}
}
