import { promisify } from "node:util";
import express, { Router } from "express";
import {
	type Answer,
	type AskRequest,
	askRequestSchema,
	MAX_ASK_BYTES,
} from "@/contract/assistant";
import { requireSubscriber } from "../auth/sessions";
import type { Context } from "../context";
import { bodyUpTo } from "../http/bodies";
import { parseRequest } from "../http/refusal";
import { answerByItself } from "./built-in-answerer";
import { answerByModel } from "./model-answerer";
import { reply } from "./reply";

const receiveQuestion = promisify(
	bodyUpTo(MAX_ASK_BYTES, (limit) => express.json({ limit, inflate: false })),
);

function notingUnseenItems(
	{ items, totals, locale }: AskRequest,
	answer: Answer,
): Answer {
	const total = Object.values(totals).reduce((sum, count) => sum + count);
	if (total <= items.length) return answer;
	return {
		...answer,
		text: `${answer.text}\n\n${reply(locale, "sawNewest", items.length)}`,
	};
}

export function assistantRoutes({ db, limits, model }: Context): Router {
	const router = Router();

	router.post("/ai/ask", async (request, response) => {
		const callerLeft = new AbortController();
		response.once("close", () => callerLeft.abort());

		const { providerId } = await requireSubscriber(db, request);
		await limits.spend("LIMIT_QUESTIONS_PER_ACCOUNT", providerId);
		// Only a subscriber may send more than other calls' 64 kB.
		await receiveQuestion(request, response);
		const asked = parseRequest(askRequestSchema, request.body);
		const answer = model
			? await answerByModel(model, asked, callerLeft.signal)
			: answerByItself(asked);
		response.json(notingUnseenItems(asked, answer));
	});

	return router;
}
