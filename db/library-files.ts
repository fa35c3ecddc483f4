import type { ItemRef } from "@/contract/items";
import { Problem } from "@/core/problem";
import type { FileService } from "@/services/files/files";
import { createTaskQueue } from "@/utils/task-queue";
import { childUri } from "@/utils/uri";

/** The files in one account's folder, by relative path. Once closed, it refuses every change. */
export interface LibraryFiles {
	uri(path: string): string;
	write(path: string, content: Uint8Array): Promise<void>;
	copyIn(fromUri: string, path: string): Promise<void>;
	remove(path: string): Promise<void>;
	close(): Promise<void>;
}

/** Where an item keeps its files. Deleting the item removes this folder. */
export function itemFolder({ kind, id }: ItemRef): string {
	return `${kind}s/${id}`;
}

export function openLibraryFiles(
	files: FileService,
	folderUri: string,
): LibraryFiles {
	const enqueue = createTaskQueue();
	let isClosed = false;
	const uri = (path: string): string => childUri(folderUri, path);

	async function change(work: () => Promise<void>): Promise<void> {
		if (isClosed) throw new Problem("library_closed");
		return enqueue(work);
	}

	return {
		uri,
		write: (path, content) => change(() => files.write(uri(path), content)),
		copyIn: (fromUri, path) => change(() => files.copy(fromUri, uri(path))),
		remove: (path) => change(() => files.remove(uri(path))),
		close() {
			isClosed = true;
			return enqueue(async () => undefined);
		},
	};
}
