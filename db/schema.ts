import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { CODE_TYPES, ITEM_KINDS, SCAN_KINDS } from "@/contract/items";
import { SYMBOLOGIES } from "@/core/content/symbology";
import { DOT_STYLES, EYE_STYLES } from "@/core/designer/look";
import { type Crop, type Doubt, PAGE_FILTERS } from "@/core/pages/page";
import type { AchievementKey } from "@/core/progress/achievements";

// Paths are relative to the account's folder, which moves when iOS updates the app.

const MOMENT = { mode: "timestamp_ms" } as const;
const FLAG = { mode: "boolean" } as const;
const JSON_TEXT = { mode: "json" } as const;

const listedColumns = {
	id: text().primaryKey(),
	createdAt: integer(MOMENT).notNull(),
	/** From `toSearchText`. */
	searchText: text().notNull(),
};

export const scans = sqliteTable("scans", {
	...listedColumns,
	kind: text({ enum: SCAN_KINDS }).notNull(),
	symbology: text({ enum: SYMBOLOGIES }).notNull(),
	/** Kept as JSON because a code can hold NUL, where SQLite's drivers cut plain text short. */
	raw: text(JSON_TEXT).$type<string>().notNull(),
	source: text({ enum: ["camera", "photo"] }).notNull(),
	favourite: integer(FLAG).notNull(),
	/** From `localDayOf`, fixed when scanning so that travel cannot move it. */
	localDay: integer().notNull(),
});

export const contacts = sqliteTable("contacts", {
	...listedColumns,
	name: text().notNull(),
	company: text().notNull(),
	title: text().notNull(),
	phones: text(JSON_TEXT).$type<string[]>().notNull(),
	emails: text(JSON_TEXT).$type<string[]>().notNull(),
	address: text().notNull(),
	cardImagePath: text(),
	extraction: text({ enum: ["pending", "done", "failed", "manual"] }).notNull(),
	savedToDevice: integer(FLAG).notNull(),
	updatedAt: integer(MOMENT).notNull(),
});

export const documents = sqliteTable("documents", {
	...listedColumns,
	title: text().notNull(),
	pageImagePaths: text(JSON_TEXT).$type<string[]>().notNull(),
	pdfPath: text().notNull(),
	pageCount: integer().notNull(),
});

/** At most one row: the settings of the document being scanned. */
export const drafts = sqliteTable("drafts", {
	id: integer().primaryKey(),
	title: text().notNull(),
	filter: text({ enum: PAGE_FILTERS }).notNull(),
});

export const draftPages = sqliteTable("draft_pages", {
	id: text().primaryKey(),
	position: integer().notNull(),
	photoPath: text().notNull(),
	/** The photo's, in pixels. */
	width: integer().notNull(),
	height: integer().notNull(),
	crop: text(JSON_TEXT).$type<Crop>().notNull(),
	/** A small flat copy without a filter. */
	proofPath: text().notNull(),
	doubt: text().$type<Doubt>(),
});

export const codes = sqliteTable("codes", {
	...listedColumns,
	type: text({ enum: CODE_TYPES }).notNull(),
	payload: text(JSON_TEXT).notNull(),
	encoded: text().notNull(),
	fg: text().notNull(),
	bg: text().notNull(),
	dotStyle: text({ enum: DOT_STYLES }).notNull(),
	eyeStyle: text({ enum: EYE_STYLES }).notNull(),
	logoPath: text(),
	updatedAt: integer(MOMENT).notNull(),
});

export const collections = sqliteTable("collections", {
	...listedColumns,
	name: text().notNull(),
});

export const collectionItems = sqliteTable("collection_items", {
	collectionId: text().notNull(),
	itemKind: text({ enum: ITEM_KINDS }).notNull(),
	itemId: text().notNull(),
	addedAt: integer(MOMENT).notNull(),
});

export const chatMessages = sqliteTable("chat_messages", {
	id: text().primaryKey(),
	role: text({ enum: ["user", "assistant"] }).notNull(),
	text: text().notNull(),
	citedItemIds: text(JSON_TEXT).$type<string[]>().notNull(),
	createdAt: integer(MOMENT).notNull(),
	status: text({ enum: ["sending", "done", "failed"] }).notNull(),
});

export const achievements = sqliteTable("achievements", {
	key: text().$type<AchievementKey>().primaryKey(),
	unlockedAt: integer(MOMENT),
	progress: integer().notNull(),
	target: integer().notNull(),
});

export type ScanRecord = typeof scans.$inferSelect;
export type ContactRecord = typeof contacts.$inferSelect;
export type DocumentRecord = typeof documents.$inferSelect;
export type DraftPage = typeof draftPages.$inferSelect;
export type CodeRecord = typeof codes.$inferSelect;
export type CollectionRecord = typeof collections.$inferSelect;
export type CollectionItemRecord = typeof collectionItems.$inferSelect;
export type ChatMessageRecord = typeof chatMessages.$inferSelect;
export type AchievementRecord = typeof achievements.$inferSelect;
