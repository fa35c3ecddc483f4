import type { ItemKind } from "@/contract/items";
import { contactLabel } from "@/core/contacts/fields";
import { safeFileName } from "@/core/file-name";
import { forEachPage } from "@/db/all-records";
import type { Library } from "@/db/library";
import { itemFolder } from "@/db/library-files";
import { codes, contacts, documents } from "@/db/schema";
import type { FileService } from "@/services/files/files";
import { DATABASE_FILE } from "@/services/sqlite/sqlite";

export interface StoredFile {
	path: string;
	size: number;
}

/** Every file in the account's folder but the database. */
export async function listStoredFiles(
	files: FileService,
	library: Library,
): Promise<StoredFile[]> {
	const found: StoredFile[] = [];
	const folders = [""];
	for (const folder of folders) {
		for (const name of await files.list(library.files.uri(folder))) {
			const path = folder + name;
			if (path.startsWith(DATABASE_FILE)) continue;
			const size = await files.size(library.files.uri(path));
			if (size === null) folders.push(`${path}/`);
			else found.push({ path, size });
		}
	}
	return found;
}

/** Gives the name that a stored path has in the archive, where items' folders carry titles instead of ids. */
export async function readablePaths({
	db,
}: Library): Promise<(path: string) => string> {
	const names = new Map<string, string>();
	const counts = { scan: 0, contact: 0, document: 0, code: 0 };
	function name(kind: ItemKind, id: string, title: string): void {
		names.set(
			itemFolder({ kind, id }),
			itemFolder({ kind, id: `${++counts[kind]} ${safeFileName(title)}` }),
		);
	}
	await forEachPage(db, documents, (page) =>
		page.map((record) => name("document", record.id, record.title)),
	);
	await forEachPage(db, contacts, (page) =>
		page.map((record) => name("contact", record.id, contactLabel(record))),
	);
	await forEachPage(db, codes, (page) =>
		page.map((record) => name("code", record.id, record.type)),
	);
	return (path) =>
		path.replace(/^[^/]+\/[^/]+/, (folder) => names.get(folder) ?? folder);
}
