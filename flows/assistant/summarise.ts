import { lightFormat } from "date-fns/lightFormat";
import { MAX_SUMMARIES, type Summary } from "@/contract/assistant";
import { ITEM_KINDS } from "@/contract/items";
import {
	describeCode,
	describeContact,
	describeDocument,
} from "@/core/assistant/summaries";
import type { Orm } from "@/db/database";
import { type Item, listItems } from "@/db/items";

export function isoLocalDay(moment: Date): string {
	return lightFormat(moment, "yyyy-MM-dd");
}

export function summarise({ kind, record }: Item): Summary {
	const item = { id: record.id, kind, day: isoLocalDay(record.createdAt) };
	switch (kind) {
		case "scan":
			return {
				...item,
				type: record.kind,
				...describeCode(record.raw, record.symbology),
			};
		case "code":
			return { ...item, type: record.type, ...describeCode(record.encoded) };
		case "contact":
			return { ...item, ...describeContact(record) };
		case "document":
			return { ...item, ...describeDocument(record.title) };
	}
}

/** Newest first, across all kinds. */
export async function summariseNewest(orm: Orm): Promise<Summary[]> {
	const items: Item[] = [];
	for (const kind of ITEM_KINDS) {
		for (const record of await listItems(
			orm,
			kind,
			{},
			{ size: MAX_SUMMARIES },
		))
			items.push({ kind, record } as Item);
	}
	return items
		.sort((a, b) => b.record.createdAt.getTime() - a.record.createdAt.getTime())
		.slice(0, MAX_SUMMARIES)
		.map(summarise);
}
