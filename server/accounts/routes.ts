import { Router } from "express";
import { proofRequestSchema, userUpdateSchema } from "@/contract/account";
import { requireUser } from "../auth/sessions";
import type { Context } from "../context";
import { deleteAccount } from "../deletion/delete-account";
import { applyProof } from "../entitlements/subscriptions";
import { jsonBody } from "../http/bodies";
import { parseRequest } from "../http/refusal";
import { loadUser, setLocale } from "./users";

export function accountRoutes(context: Context): Router {
	const { db, limits } = context;
	const router = Router();

	router.get("/me", async (request, response) => {
		response.json({ user: await requireUser(db, request) });
	});

	router.patch("/me", jsonBody, async (request, response) => {
		const { id, providerId } = await requireUser(db, request);
		const { locale } = parseRequest(userUpdateSchema, request.body);
		await limits.spend("LIMIT_UPDATES_PER_ACCOUNT", providerId);
		await setLocale(db, id, locale);
		response.json({ user: await loadUser(db, id) });
	});

	router.put("/me/entitlement", jsonBody, async (request, response) => {
		const { id, providerId } = await requireUser(db, request);
		const { proof } = parseRequest(proofRequestSchema, request.body);
		await limits.spend("LIMIT_UPDATES_PER_ACCOUNT", providerId);
		await applyProof(context, id, proof);
		response.json({ user: await loadUser(db, id) });
	});

	router.delete("/me", async (request, response) => {
		const { id } = await requireUser(db, request);
		await deleteAccount(context, id);
		response.sendStatus(204);
	});

	return router;
}
