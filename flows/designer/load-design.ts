import type { CodeContent } from "@/core/designer/content";
import { findItem } from "@/db/items";
import type { Library } from "@/db/library";
import type { FileService } from "@/services/files/files";
import type { Design } from "./save-code";

export async function loadDesign(
	files: FileService,
	library: Library,
	id: string,
): Promise<Design> {
	const code = await library.db.read((orm) => findItem(orm, "code", id));
	if (!code) throw new Error("There is no such code.");
	const { type, payload, fg, bg, dotStyle, eyeStyle, logoPath } = code;
	const logo = logoPath ? await files.read(library.files.uri(logoPath)) : null;
	return {
		content: { type, payload } as CodeContent,
		look: { fg, bg, dotStyle, eyeStyle, logo },
	};
}
