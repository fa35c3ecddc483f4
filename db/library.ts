import type { FileService } from "@/services/files/files";
import type { Services } from "@/services/services";
import { childUri } from "@/utils/uri";
import { type Database, openDatabase } from "./database";
import { type LibraryFiles, openLibraryFiles } from "./library-files";

/** All that one account keeps on this phone. */
export interface Library {
	accountId: string;
	db: Database;
	files: LibraryFiles;
	/** Aborts on closing, so that work under way can stop. */
	signal: AbortSignal;
	/** Waits for writes that have begun and refuses later ones. */
	close(): Promise<void>;
}

export function accountsFolder(files: FileService): string {
	return childUri(files.documentRoot, "accounts");
}

export function accountFolder(files: FileService, accountId: string): string {
	return childUri(accountsFolder(files), accountId);
}

export async function openLibrary(
	services: Pick<Services, "files" | "sqlite">,
	accountId: string,
): Promise<Library> {
	const folder = accountFolder(services.files, accountId);
	const db = await openDatabase(await services.sqlite.open(folder));
	const files = openLibraryFiles(services.files, folder);
	const lifetime = new AbortController();
	return {
		accountId,
		db,
		files,
		signal: lifetime.signal,
		async close() {
			const closed = Promise.all([db.close(), files.close()]);
			lifetime.abort();
			await closed;
		},
	};
}
