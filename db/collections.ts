import { and, count, desc, eq, sql } from "drizzle-orm";
import { ITEM_KINDS, type ItemRef } from "@/contract/items";
import { toSearchTerms, toSearchText } from "@/core/search";
import { newId } from "@/utils/id";
import type { Orm } from "./database";
import { type Item, listItems, type PageRequest } from "./items";
import {
	type CollectionItemRecord,
	collectionItems,
	collections,
} from "./schema";

export interface CollectionSummary {
	id: string;
	name: string;
	itemCount: number;
}

export function listCollections(
	orm: Orm,
	search = "",
): Promise<CollectionSummary[]> {
	return orm
		.select({
			id: collections.id,
			name: collections.name,
			itemCount: count(collectionItems.itemId),
		})
		.from(collections)
		.leftJoin(collectionItems, eq(collectionItems.collectionId, collections.id))
		.where(
			and(
				...toSearchTerms(search).map(
					(term) => sql`instr(${collections.searchText}, ${term})`,
				),
			),
		)
		.groupBy(collections.id)
		.orderBy(collections.searchText, desc(collections.createdAt));
}

export async function createCollection(
	orm: Orm,
	name: string,
): Promise<string> {
	const id = newId();
	await orm.insert(collections).values({
		id,
		name,
		searchText: toSearchText([name]),
		createdAt: new Date(),
	});
	return id;
}

export async function renameCollection(
	orm: Orm,
	id: string,
	name: string,
): Promise<void> {
	await orm
		.update(collections)
		.set({ name, searchText: toSearchText([name]) })
		.where(eq(collections.id, id));
}

export async function deleteCollection(orm: Orm, id: string): Promise<void> {
	await orm.delete(collections).where(eq(collections.id, id));
}

export async function collectionIdsOf(
	orm: Orm,
	itemId: string,
): Promise<string[]> {
	const rows = await orm
		.select()
		.from(collectionItems)
		.where(eq(collectionItems.itemId, itemId));
	return rows.map((row) => row.collectionId);
}

export async function itemIdsIn(
	orm: Orm,
	collectionId: string,
): Promise<string[]> {
	const rows = await orm
		.select({ id: collectionItems.itemId })
		.from(collectionItems)
		.where(eq(collectionItems.collectionId, collectionId));
	return rows.map((row) => row.id);
}

export async function addToCollection(
	orm: Orm,
	collectionId: string,
	item: ItemRef,
): Promise<void> {
	await orm
		.insert(collectionItems)
		.values({
			collectionId,
			itemKind: item.kind,
			itemId: item.id,
			addedAt: new Date(),
		})
		.onConflictDoNothing();
}

export async function removeFromCollection(
	orm: Orm,
	collectionId: string,
	itemId: string,
): Promise<void> {
	await orm
		.delete(collectionItems)
		.where(
			and(
				eq(collectionItems.collectionId, collectionId),
				eq(collectionItems.itemId, itemId),
			),
		);
}

/** Puts an undeleted item back into those of its collections that still exist. */
export async function restoreToCollections(
	orm: Orm,
	places: CollectionItemRecord[],
): Promise<void> {
	for (const place of places) {
		if (await orm.$count(collections, eq(collections.id, place.collectionId))) {
			await orm.insert(collectionItems).values(place).onConflictDoNothing();
		}
	}
}

/** A collection's items of every kind, newest first. */
export async function listCollectionItems(
	orm: Orm,
	collectionId: string,
	page: PageRequest,
): Promise<Item[]> {
	const items: Item[] = [];
	for (const kind of ITEM_KINDS) {
		const records = await listItems(orm, kind, { collectionId }, page);
		items.push(...records.map((record) => ({ kind, record }) as Item));
	}
	return items
		.sort(
			({ record: a }, { record: b }) =>
				b.createdAt.getTime() - a.createdAt.getTime() || (a.id < b.id ? 1 : -1),
		)
		.slice(0, page.size);
}
