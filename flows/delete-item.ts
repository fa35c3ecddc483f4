import type { ItemRef } from "@/contract/items";
import { blankAnswersCiting } from "@/db/chat-messages";
import { deleteItemRow } from "@/db/items";
import type { Library } from "@/db/library";
import type { CollectionItemRecord } from "@/db/schema";
import { withoutStrayFiles } from "./item-files";

/** Removes an item, its files and its places in collections, and gives those places back. */
export function deleteItem(
	library: Library,
	item: ItemRef,
): Promise<CollectionItemRecord[]> {
	return withoutStrayFiles(library, item, () =>
		library.db.erase(async (orm) => {
			await blankAnswersCiting(orm, item.id);
			return deleteItemRow(orm, item);
		}),
	);
}
