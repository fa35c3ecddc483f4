import { cardReplySchema } from "@/contract/card";
import type { Language } from "@/contract/languages";
import {
	type ContactFields,
	cleanContact,
	contactLabel,
} from "@/core/contacts/fields";
import { type ProblemCode, problemCode } from "@/core/problem";
import { updateContact } from "@/db/contacts";
import { findItem } from "@/db/items";
import type { Library } from "@/db/library";
import type { Services } from "@/services/services";
import { createTaskQueue } from "@/utils/task-queue";
import { sendSignedIn } from "../session/send-signed-in";

const TIMEOUT_MS = 20_000;

/** These say nothing about the card, so it stays pending. */
const WORTH_WAITING: ProblemCode[] = [
	"unreachable",
	"busy",
	"unavailable",
	"rate_limited",
	"subscription_required",
	"unauthorized",
	"account_deleted",
];

const oneAtATime = createTaskQueue();

async function askServer(
	services: Services,
	library: Library,
	cardImagePath: string,
	locale: Language,
): Promise<ContactFields | null> {
	try {
		const picture = await services.files.read(library.files.uri(cardImagePath));
		const { fields } = await sendSignedIn(services, {
			method: "POST",
			path: "/ai/card",
			query: { locale },
			body: picture.buffer,
			contentType: "image/jpeg",
			reply: cardReplySchema,
			timeoutMs: TIMEOUT_MS,
			signal: library.signal,
		});
		return cleanContact(fields);
	} catch (error) {
		if (WORTH_WAITING.includes(problemCode(error))) throw error;
		return null;
	}
}

/** Fills a pending card's empty fields, or marks it failed. Rejects if it should be tried again later. */
export function readCard(
	services: Services,
	library: Library,
	id: string,
	locale: Language,
): Promise<void> {
	return oneAtATime(async () => {
		const card = await library.db.read((orm) => findItem(orm, "contact", id));
		if (card?.extraction !== "pending" || !card.cardImagePath) return;
		const read = await askServer(services, library, card.cardImagePath, locale);
		await library.db.write(async (orm) => {
			const current = await findItem(orm, "contact", id);
			const untouched = Object.entries(read ?? {}).filter(
				([name]) => current?.[name as keyof ContactFields].length === 0,
			);
			await updateContact(orm, id, {
				...Object.fromEntries(untouched),
				extraction: read && contactLabel(read) ? "done" : "failed",
			});
		});
	});
}
