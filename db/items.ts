import { and, desc, eq, gte, inArray, type SQL, sql } from "drizzle-orm";
import type { CodeType, ItemKind, ItemRef, ScanKind } from "@/contract/items";
import { toSearchTerms } from "@/core/search";
import { recordProgress } from "./achievements";
import type { Orm } from "./database";
import {
	type CollectionItemRecord,
	codes,
	collectionItems,
	contacts,
	documents,
	scans,
} from "./schema";

// What scans, contacts, documents and codes have in common.

const TABLES = {
	scan: scans,
	contact: contacts,
	document: documents,
	code: codes,
};

export type RecordOf<Kind extends ItemKind> =
	(typeof TABLES)[Kind]["$inferSelect"];

export type Item = {
	[Kind in ItemKind]: { kind: Kind; record: RecordOf<Kind> };
}[ItemKind];

export interface ItemFilter {
	search?: string;
	since?: Date;
	collectionId?: string;
	/** For scans and codes. */
	type?: ScanKind;
	/** For scans. */
	favouritesOnly?: boolean;
}

export interface PageRequest {
	size: number;
	/** The last record of the page before. */
	after?: { createdAt: Date; id: string };
}

function tableOf(kind: ItemKind): (typeof TABLES)[ItemKind] {
	return TABLES[kind];
}

export function matchesFilter(
	kind: ItemKind,
	{ search = "", since, collectionId, type, favouritesOnly }: ItemFilter,
): SQL | undefined {
	const table = tableOf(kind);
	const conditions = toSearchTerms(search).map(
		(term) => sql`instr(${table.searchText}, ${term})`,
	);
	if (since) conditions.push(gte(table.createdAt, since));
	if (collectionId)
		conditions.push(
			sql`${table.id} IN (SELECT ${collectionItems.itemId} FROM ${collectionItems} WHERE ${collectionItems.collectionId} = ${collectionId})`,
		);
	if (type && kind === "scan") conditions.push(eq(scans.kind, type));
	if (type && kind === "code")
		conditions.push(eq(codes.type, type as CodeType));
	if (favouritesOnly && kind === "scan")
		conditions.push(eq(scans.favourite, true));
	return and(...conditions);
}

/** Newest first. */
export async function listItems<Kind extends ItemKind>(
	orm: Orm,
	kind: Kind,
	filter: ItemFilter,
	{ size, after }: PageRequest,
): Promise<RecordOf<Kind>[]> {
	const table = tableOf(kind);
	const isOlder =
		after &&
		sql`(${table.createdAt}, ${table.id}) < (${after.createdAt.getTime()}, ${after.id})`;
	return orm
		.select()
		.from(table)
		.where(and(matchesFilter(kind, filter), isOlder))
		.orderBy(desc(table.createdAt), desc(table.id))
		.limit(size);
}

export async function findItems<Kind extends ItemKind>(
	orm: Orm,
	kind: Kind,
	ids: string[],
): Promise<RecordOf<Kind>[]> {
	const table = tableOf(kind);
	return orm.select().from(table).where(inArray(table.id, ids));
}

export async function findItem<Kind extends ItemKind>(
	orm: Orm,
	kind: Kind,
	id: string,
): Promise<RecordOf<Kind> | null> {
	const [record] = await findItems(orm, kind, [id]);
	return record ?? null;
}

export async function countItems(orm: Orm): Promise<Record<ItemKind, number>> {
	return {
		scan: await orm.$count(scans),
		contact: await orm.$count(contacts),
		document: await orm.$count(documents),
		code: await orm.$count(codes),
	};
}

export async function insertItem<Kind extends ItemKind>(
	orm: Orm,
	kind: Kind,
	record: RecordOf<Kind>,
): Promise<void> {
	await orm.insert(tableOf(kind)).values(record);
	await recordProgress(orm, kind, record.createdAt);
}

/** Gives back the item's places in collections, for an Undo. */
export async function deleteItemRow(
	orm: Orm,
	{ kind, id }: ItemRef,
): Promise<CollectionItemRecord[]> {
	const table = tableOf(kind);
	await orm.delete(table).where(eq(table.id, id));
	return orm
		.delete(collectionItems)
		.where(eq(collectionItems.itemId, id))
		.returning();
}
