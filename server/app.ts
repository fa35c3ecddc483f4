import cors from "cors";
import { sql } from "drizzle-orm";
import express, { type Express } from "express";
import helmet from "helmet";
import { accountRoutes } from "./accounts/routes";
import { assistantRoutes } from "./assistant/routes";
import { authRoutes, providerRoutes } from "./auth/routes";
import { cardRoutes } from "./cards/routes";
import type { Context } from "./context";
import { deletionPageRoutes } from "./deletion/routes";
import { errorHandler, sendErrorReply } from "./http/error-handler";
import { Refusal } from "./http/refusal";
import { logRequests } from "./log";
import { sendErrorPage } from "./pages/layout";
import { legalRoutes } from "./pages/routes";

export function createApp(context: Context): Express {
	const { db, log, settings } = context;
	const app = express();
	app.set("trust proxy", settings.TRUSTED_PROXIES);
	app.set("etag", false);

	app.use(logRequests(log));
	app.use(
		helmet({
			// A sign-in window must keep its opener to hand the result back.
			crossOriginOpenerPolicy: false,
			// The pages load nothing, and link only within this server or to https.
			contentSecurityPolicy: {
				directives: { scriptSrc: ["'none'"], upgradeInsecureRequests: null },
			},
		}),
	);
	app.use(
		cors({
			origin: settings.CORS_ORIGINS,
			exposedHeaders: ["Retry-After"],
			maxAge: 600,
		}),
	);
	app.use((_request, response, next) => {
		response.set("Cache-Control", "no-store");
		next();
	});

	// What a browser opens: a failure is a page.
	app.use(providerRoutes(context));
	app.use(deletionPageRoutes(context));
	app.use(legalRoutes(settings));
	app.use(errorHandler(log, sendErrorPage));

	// What the app calls: a failure is JSON.
	app.get("/health", async (_request, response) => {
		await db.execute(sql`select 1`);
		response.json({ status: "ok" });
	});
	app.use(authRoutes(context));
	app.use(accountRoutes(context));
	app.use(cardRoutes(context));
	app.use(assistantRoutes(context));
	app.use(() => {
		throw new Refusal("not_found");
	});
	app.use(errorHandler(log, sendErrorReply));

	return app;
}
