import { Router } from "express";
import type { Settings } from "../settings";
import { privacyPage } from "./privacy";
import { termsPage } from "./terms";

export function legalRoutes(settings: Settings): Router {
	const router = Router();
	router.get("/terms", (_request, response) => {
		response.send(termsPage(settings));
	});
	router.get("/privacy", (_request, response) => {
		response.send(privacyPage(settings));
	});
	return router;
}
