import { pathToFileURL } from "node:url";
import { getTableName } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { createNodeFiles, nodeSqlite } from "@/dev/node-storage";
import { temporaryFolder } from "@/test/support/library";
import { ALL_TABLES } from "./all-records";
import { listItems } from "./items";
import { accountFolder, openLibrary } from "./library";

test("a library from 1.0.0 opens whole through the migrations", async () => {
	const files = createNodeFiles(temporaryFolder());
	await files.copy(
		pathToFileURL("test/fixtures/phone-1.0.0.db").href,
		`${accountFolder(files, "account")}/library.db`,
	);
	const { db, close } = await openLibrary(
		{ files, sqlite: nodeSqlite },
		"account",
	);
	onTestFinished(close);

	const tables = await Promise.all(
		ALL_TABLES.map(async (table) => [
			getTableName(table),
			await db.read((orm) => orm.select().from(table)),
		]),
	);
	expect(Object.fromEntries(tables)).toMatchObject({
		scans: [
			{ kind: "url", raw: "http://example.test/a" },
			{ kind: "product", raw: "4006381333931" },
		],
		contacts: [
			{
				name: "ليلى الحداد",
				phones: ["+44 20 7946 0123"],
				address: "12 Harbour Street\nLondon",
			},
		],
		documents: [{ title: "Lease", pageImagePaths: ["documents/lease/1.jpg"] }],
		drafts: [{ title: "Receipt" }],
		draft_pages: [{ crop: { turns: 0 } }],
		codes: [{ payload: { ssid: "Home;Net" }, eyeStyle: "circle" }],
		collections: [{ name: "Work" }],
		collection_items: [{ itemKind: "scan" }, { itemId: "layla" }],
		chat_messages: [{ role: "user" }, { citedItemIds: ["layla"] }],
		achievements: [{ key: "first_scan" }],
	});
	expect(
		await db.read((orm) =>
			listItems(orm, "contact", { search: "NORTHG" }, { size: 9 }),
		),
	).toHaveLength(1);
});
