import {
	type Answer,
	type AskRequest,
	answerSchema,
} from "@/contract/assistant";
import type { Language } from "@/contract/languages";
import { appendMessage, setMessageStatus } from "@/db/chat-messages";
import { countItems } from "@/db/items";
import type { Library } from "@/db/library";
import type { Services } from "@/services/services";
import { newId } from "@/utils/id";
import { sendSignedIn } from "../session/send-signed-in";
import { isoLocalDay, summariseNewest } from "./summarise";

const TIMEOUT_MS = 20_000;

export interface Question {
	/** Of a failed question that is asked again. */
	id?: string;
	text: string;
	/** Called once the question is safe in the thread. */
	onSaved?(): void;
}

interface Asker {
	locale: Language;
	weekStart: Date;
}

async function fetchAnswer(
	services: Services,
	{ db, signal }: Library,
	question: string,
	{ locale, weekStart }: Asker,
): Promise<Answer> {
	const body: AskRequest = {
		question,
		locale,
		today: isoLocalDay(new Date()),
		weekStart: isoLocalDay(weekStart),
		items: await db.read(summariseNewest),
		totals: await db.read(countItems),
	};
	const { text, citedItemIds } = await sendSignedIn(services, {
		method: "POST",
		path: "/ai/ask",
		body,
		reply: answerSchema,
		timeoutMs: TIMEOUT_MS,
		signal,
	});
	const sent = new Set(body.items.map((item) => item.id));
	return {
		text,
		citedItemIds: [...new Set(citedItemIds)].filter((id) => sent.has(id)),
	};
}

/** Adds a question to the thread, then its answer. On a rejection the question stays, as failed. */
export async function askQuestion(
	services: Services,
	library: Library,
	{ id = newId(), text, onSaved }: Question,
	asker: Asker,
): Promise<void> {
	const { db } = library;
	await db.write((orm) =>
		appendMessage(orm, {
			id,
			role: "user",
			text,
			citedItemIds: [],
			status: "sending",
		}),
	);
	onSaved?.();
	try {
		const answer = await fetchAnswer(services, library, text, asker);
		await db.write(async (orm) => {
			// The thread may have been cleared meanwhile.
			if (await setMessageStatus(orm, id, "done"))
				await appendMessage(orm, {
					id: newId(),
					role: "assistant",
					status: "done",
					...answer,
				});
		});
	} catch (error) {
		await db.write((orm) => setMessageStatus(orm, id, "failed"));
		throw error;
	}
}
