import { z } from "zod";
import { ITEM_KINDS, SCAN_KINDS } from "./items";
import { languageSchema } from "./languages";

export const MAX_QUESTION_LENGTH = 500;
export const MAX_SUMMARIES = 200;
export const SUMMARY_LIMITS = {
	line: 80,
	detail: 160,
	phone: 60,
	email: 254,
	values: 3,
};

/** Room for 200 of the longest summaries, in a script of three bytes a letter. */
export const MAX_ASK_BYTES = 1024 * 1024;

/** In code points, so that an emoji or a rare ideograph counts once. */
export function questionLength(question: string): number {
	return Array.from(question.trim()).length;
}

/** A day on the user's own calendar. */
const day = z.iso.date();
const id = z.string().min(1).max(64);
const line = z.string().max(SUMMARY_LIMITS.line);
const values = (length: number): z.ZodArray<z.ZodString> =>
	z.array(z.string().max(length)).max(SUMMARY_LIMITS.values);

/** All that the server may learn of an item. */
export const summarySchema = z.object({
	id,
	kind: z.enum(ITEM_KINDS),
	/** What a scan or a code holds. */
	type: z.enum(SCAN_KINDS).optional(),
	day,
	title: line,
	company: line.optional(),
	jobTitle: line.optional(),
	phones: values(SUMMARY_LIMITS.phone).optional(),
	emails: values(SUMMARY_LIMITS.email).optional(),
	/** A contact's address, a link's host and plain words, a mail's subject, the start of a text. */
	detail: z.string().max(SUMMARY_LIMITS.detail).optional(),
});
export type Summary = z.infer<typeof summarySchema>;

/** The body of `POST /ai/ask`. */
export const askRequestSchema = z.object({
	question: z
		.string()
		.trim()
		.min(1)
		.refine(
			(question) => questionLength(question) <= MAX_QUESTION_LENGTH,
			`must have at most ${MAX_QUESTION_LENGTH} characters`,
		),
	locale: languageSchema,
	today: day,
	weekStart: day,
	/** Newest first. */
	items: z.array(summarySchema).max(MAX_SUMMARIES),
	/** The size of the whole library. */
	totals: z.record(z.enum(ITEM_KINDS), z.int().min(0)),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

/** The reply of `POST /ai/ask`. */
export const answerSchema = z.object({
	text: z.string().trim().min(1).max(20_000),
	citedItemIds: z.array(id).max(MAX_SUMMARIES),
});
export type Answer = z.infer<typeof answerSchema>;
