import type { CodeContent } from "@/core/designer/content";
import type { Look } from "@/core/designer/look";
import { putCode } from "@/db/codes";
import { findItem } from "@/db/items";
import type { Library } from "@/db/library";
import { itemFolder } from "@/db/library-files";
import type { CodeRecord } from "@/db/schema";
import { withoutStrayFiles } from "../item-files";

type Revision = Pick<CodeRecord, "id" | "updatedAt">;

export interface Design {
	content: CodeContent;
	look: Look;
}

/** Each save has files of its own, so that one which fails leaves the last one whole. */
function pathOf(name: "code" | "logo", { id, updatedAt }: Revision): string {
	return `${itemFolder({ kind: "code", id })}/${name}-${updatedAt.getTime()}.png`;
}

export function codePicturePath(code: Revision): string {
	return pathOf("code", code);
}

/** A file that cannot be removed now goes when the code is deleted. */
async function removeFiles(library: Library, code: Revision): Promise<void> {
	await Promise.allSettled([
		library.files.remove(pathOf("code", code)),
		library.files.remove(pathOf("logo", code)),
	]);
}

/** Creates the code, or replaces the one with this id. */
export async function saveCode(
	library: Library,
	id: string,
	{ content, look: { logo, ...style } }: Design,
	png: Uint8Array,
): Promise<void> {
	const previous = await library.db.read((orm) => findItem(orm, "code", id));
	const updatedAt = new Date(
		Math.max(Date.now(), (previous?.updatedAt.getTime() ?? 0) + 1),
	);
	const revision = { id, updatedAt };
	const logoPath = pathOf("logo", revision);
	try {
		await withoutStrayFiles(library, { kind: "code", id }, async () => {
			await library.files.write(codePicturePath(revision), png);
			if (logo) await library.files.write(logoPath, logo);
			await library.db.write((orm) =>
				putCode(orm, content, {
					...revision,
					...style,
					logoPath: logo && logoPath,
				}),
			);
		});
	} catch (error) {
		await removeFiles(library, revision);
		throw error;
	}
	if (previous) await removeFiles(library, previous);
}
