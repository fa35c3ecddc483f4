import { eq } from "drizzle-orm";
import { toSearchText } from "@/core/search";
import type { Orm } from "./database";
import { insertItem } from "./items";
import { type DocumentRecord, documents } from "./schema";

export function insertDocument(
	orm: Orm,
	record: Omit<DocumentRecord, "searchText" | "pageCount">,
): Promise<void> {
	return insertItem(orm, "document", {
		...record,
		pageCount: record.pageImagePaths.length,
		searchText: toSearchText([record.title]),
	});
}

export async function renameDocument(
	orm: Orm,
	id: string,
	title: string,
): Promise<void> {
	await orm
		.update(documents)
		.set({ title, searchText: toSearchText([title]) })
		.where(eq(documents.id, id));
}
