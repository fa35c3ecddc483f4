import cors from "cors";
import express, { type Express } from "express";
import { z } from "zod";
import { purchaseSchema, signProof } from "./local-store";
import type { CaughtMail } from "./mail-catcher";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** What the dev panel and the browser tests use to see and steer the stand-ins. */
export function createControls(inbox: CaughtMail[]): Express {
	const controls = express();
	controls.use(cors({ origin: LOOPBACK_ORIGIN }));

	controls.get("/mail", (_request, response) => {
		response.set("Cache-Control", "no-store").json(inbox);
	});

	controls.post("/store/proofs", express.json(), async (request, response) => {
		const purchase = purchaseSchema.safeParse(request.body);
		if (purchase.success)
			response.json({ proof: await signProof(purchase.data) });
		else response.status(400).json({ error: z.prettifyError(purchase.error) });
	});

	return controls;
}
