import type { ItemRef } from "@/contract/items";
import { deleteItemRow } from "@/db/items";
import type { Library } from "@/db/library";
import { itemFolder } from "@/db/library-files";
import type { CollectionItemRecord } from "@/db/schema";

/** Removes an item, its files and its places in collections, and gives those places back. */
export async function deleteItem(
	library: Library,
	item: ItemRef,
): Promise<CollectionItemRecord[]> {
	const places = await library.db.erase((orm) => deleteItemRow(orm, item));
	await library.files.remove(itemFolder(item));
	return places;
}
