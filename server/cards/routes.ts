import { promisify } from "node:util";
import express, { Router } from "express";
import { cardQuerySchema, MAX_CARD_BYTES } from "@/contract/card";
import { requireSubscriber } from "../auth/sessions";
import type { Context } from "../context";
import { bodyUpTo } from "../http/bodies";
import { parseRequest, Refusal } from "../http/refusal";

const receivePicture = promisify(
	bodyUpTo(MAX_CARD_BYTES, (limit) =>
		express.raw({ type: "image/*", limit, inflate: false }),
	),
);

export function cardRoutes({ db, limits, cardReader }: Context): Router {
	const router = Router();

	router.post("/ai/card", async (request, response) => {
		const callerLeft = new AbortController();
		response.once("close", () => callerLeft.abort());

		const { providerId } = await requireSubscriber(db, request);
		const { locale } = parseRequest(cardQuerySchema, request.query);
		await limits.spend("LIMIT_CARDS_PER_ACCOUNT", providerId);
		// Only now, so that nobody but a subscriber can make the server hold megabytes.
		await receivePicture(request, response);
		if (!Buffer.isBuffer(request.body)) throw new Refusal("not_an_image");
		response.json({
			fields: await cardReader.read(request.body, locale, callerLeft.signal),
		});
	});

	return router;
}
