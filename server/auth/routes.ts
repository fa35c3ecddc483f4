import { type RequestHandler, Router } from "express";
import {
	emailRequestSchema,
	type SessionReply,
	sessionRequestSchema,
	startQuerySchema,
} from "@/contract/auth";
import { loadUser, upsertUser } from "../accounts/users";
import type { Context } from "../context";
import { inTransaction } from "../database/connect";
import { formBody, jsonBody } from "../http/bodies";
import { parseRequest, Refusal } from "../http/refusal";
import { limitSignIns } from "../limits/limit-sign-ins";
import { redeemEmailCode, sendEmailCode } from "./email-codes";
import { availableMethods } from "./methods";
import {
	beginFlow,
	callbackSchema,
	finishFlow,
	redeemSignInToken,
} from "./provider-flows";
import { bearerToken, endSession, openSession } from "./sessions";

/** The calls that the app makes. */
export function authRoutes(context: Context): Router {
	const router = Router();
	const limited = limitSignIns(context.limits);

	router.get("/auth/methods", (_request, response) => {
		response.json({ methods: availableMethods(context) });
	});

	router.post("/auth/email", jsonBody, async (request, response) => {
		await sendEmailCode(
			context,
			parseRequest(emailRequestSchema, request.body),
			request.ip,
		);
		response.sendStatus(204);
	});

	router.post("/auth/session", limited, jsonBody, async (request, response) => {
		const body = parseRequest(sessionRequestSchema, request.body);
		const identity =
			body.method === "email"
				? await redeemEmailCode(context, body.email, body.code)
				: await redeemSignInToken(context, body.token, body.verifier);
		const reply: SessionReply = await inTransaction(
			context.db,
			async (queries) => {
				const userId = await upsertUser(queries, identity, body.locale);
				return {
					token: await openSession(queries, userId),
					user: await loadUser(queries, userId),
				};
			},
		);
		response.json(reply);
	});

	router.delete("/auth/session", async (request, response) => {
		await endSession(context.db, bearerToken(request));
		response.sendStatus(204);
	});

	return router;
}

/** The addresses that the browser passes through, on its way to a provider and back. */
export function providerRoutes(context: Context): Router {
	const router = Router();
	const limited = limitSignIns(context.limits);

	router.get("/auth/start", limited, async (request, response) => {
		const query = parseRequest(startQuerySchema, request.query);
		if (!context.settings.RETURN_ADDRESSES.includes(query.redirect_uri)) {
			throw new Refusal("invalid_request", {
				message: "This server does not list that return address.",
			});
		}
		const next = await beginFlow(context, {
			provider: query.provider,
			returnAddress: query.redirect_uri,
			appState: query.state,
			codeChallenge: query.code_challenge,
		});
		response.redirect(303, next);
	});

	const finish: RequestHandler = async (request, response) => {
		const answer = request.method === "POST" ? request.body : request.query;
		const callback = parseRequest(callbackSchema, {
			...answer,
			...request.params,
		});
		response.redirect(303, await finishFlow(context, callback));
	};
	router
		.route("/auth/callback/:provider")
		.get(limited, finish)
		.post(limited, formBody, finish);

	return router;
}
