import { openAsPng } from "@/services/camera/photo";
import type { FileService } from "@/services/files/files";

/** Twice the most that a logo takes in the saved picture. */
const LOGO_SIDE = 480;

/** Turns a picked photo into a small PNG, and leaves no copy in the cache. */
export function readLogo(
	files: FileService,
	photoUri: string,
): Promise<Uint8Array> {
	return openAsPng(files, photoUri, LOGO_SIDE).finally(() =>
		files.remove(photoUri),
	);
}
