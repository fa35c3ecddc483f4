import { eq, sql } from "drizzle-orm";
import { ITEM_KINDS } from "@/contract/items";
import type { Orm } from "./database";
import { findItems, type Item } from "./items";
import { type ChatMessageRecord, chatMessages } from "./schema";

export const MAX_MESSAGES = 100;

export interface ThreadMessage extends ChatMessageRecord {
	/** A deleted item leaves only its id. */
	citations: { id: string; item?: Item }[];
}

/** Oldest first, in the order of writing, which a change of the clock cannot upset. */
export async function readThread(orm: Orm): Promise<ThreadMessage[]> {
	const messages = await orm.select().from(chatMessages).orderBy(sql`rowid`);
	const ids = [...new Set(messages.flatMap((message) => message.citedItemIds))];
	const items = new Map<string, Item>();
	for (const kind of ITEM_KINDS) {
		for (const record of await findItems(orm, kind, ids))
			items.set(record.id, { kind, record } as Item);
	}
	return messages.map((message) => ({
		...message,
		citations: message.citedItemIds.map((id) => ({ id, item: items.get(id) })),
	}));
}

/** Puts a message at the end, moving it there if it is in the thread, and prunes the oldest. */
export async function appendMessage(
	orm: Orm,
	message: Omit<ChatMessageRecord, "createdAt">,
): Promise<void> {
	await orm.delete(chatMessages).where(eq(chatMessages.id, message.id));
	await orm.insert(chatMessages).values({ ...message, createdAt: new Date() });
	await orm
		.delete(chatMessages)
		.where(
			sql`rowid NOT IN (SELECT rowid FROM ${chatMessages} ORDER BY rowid DESC LIMIT ${MAX_MESSAGES})`,
		);
}

/** False if the message is gone. */
export async function setMessageStatus(
	orm: Orm,
	id: string,
	status: ChatMessageRecord["status"],
): Promise<boolean> {
	const changed = await orm
		.update(chatMessages)
		.set({ status })
		.where(eq(chatMessages.id, id))
		.returning({ id: chatMessages.id });
	return changed.length > 0;
}

export async function failUnansweredQuestions(orm: Orm): Promise<void> {
	await orm
		.update(chatMessages)
		.set({ status: "failed" })
		.where(eq(chatMessages.status, "sending"));
}

/** An answer repeats the details of what it cites. Its citations stay. */
export async function blankAnswersCiting(
	orm: Orm,
	itemId: string,
): Promise<void> {
	await orm
		.update(chatMessages)
		.set({ text: "" })
		.where(sql`instr(${chatMessages.citedItemIds}, ${JSON.stringify(itemId)})`);
}

export async function deleteThread(orm: Orm): Promise<void> {
	await orm.delete(chatMessages);
}
