import { ITEM_KINDS, type ItemRef } from "@/contract/items";
import { findItem } from "@/db/items";
import type { Library } from "@/db/library";
import { itemFolder } from "@/db/library-files";
import type { FileService } from "@/services/files/files";

// A row and its files cannot change in one step, so an empty note names the item meanwhile.
const NOTES = "unfinished";

const notePath = ({ kind, id }: ItemRef): string => `${NOTES}/${kind}/${id}`;

async function removeStrayFiles(
	library: Library,
	item: ItemRef,
): Promise<void> {
	if (!(await library.db.read((orm) => findItem(orm, item.kind, item.id))))
		await library.files.remove(itemFolder(item));
	await library.files.remove(notePath(item));
}

/** Adds or deletes an item. If it has no row afterwards its files go, even if the app is killed. */
export async function withoutStrayFiles<Result>(
	library: Library,
	item: ItemRef,
	change: () => Promise<Result>,
): Promise<Result> {
	// A full disk must not stand in the way of deleting.
	await library.files
		.write(notePath(item), new Uint8Array())
		.catch(() => undefined);
	try {
		return await change();
	} finally {
		// If this fails the note stays, for the next launch.
		await removeStrayFiles(library, item).catch(() => undefined);
	}
}

/** Call before anything else uses the library. */
export async function tidyAfterKill(
	files: FileService,
	library: Library,
): Promise<void> {
	for (const kind of ITEM_KINDS) {
		for (const id of await files.list(library.files.uri(`${NOTES}/${kind}`)))
			await removeStrayFiles(library, { kind, id });
	}
}
