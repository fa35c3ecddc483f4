import { getTableColumns, is, sql } from "drizzle-orm";
import { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./database";
import * as schema from "./schema";

const PAGE_SIZE = 500;

export const ALL_TABLES = Object.values<unknown>(schema).filter((value) =>
	is(value, SQLiteTable),
);

/** Walks a table in the order of insertion, holding one page in memory at a time. */
export async function forEachPage<Table extends SQLiteTable>(
	db: Database,
	table: Table,
	visit: (records: Table["$inferSelect"][]) => unknown,
): Promise<void> {
	let lastRowId = 0;
	while (true) {
		const rows = await db.read((orm) =>
			orm
				.select({
					rowId: sql<number>`rowid`.as("row_id"),
					record: getTableColumns<SQLiteTable>(table),
				})
				.from<SQLiteTable>(table)
				.where(sql`rowid > ${lastRowId}`)
				.orderBy(sql`rowid`)
				.limit(PAGE_SIZE),
		);
		if (rows.length === 0) return;
		await visit(rows.map((row) => row.record as Table["$inferSelect"]));
		lastRowId = rows[rows.length - 1].rowId;
	}
}
