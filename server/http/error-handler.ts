import type { ErrorRequestHandler, Response } from "express";
import type { Logger } from "pino";
import type { ErrorReply } from "@/contract/errors";
import { isDatabaseOutage } from "../database/connect";
import { Refusal } from "./refusal";

function asRefusal(error: unknown): Refusal {
	if (error instanceof Refusal) return error;
	if (isDatabaseOutage(error)) return new Refusal("unavailable");
	// Express and its body parsers mark the caller's faults with a 4xx status.
	const status = (error as { status?: number } | null)?.status ?? 500;
	if (status === 413) return new Refusal("too_large");
	return new Refusal(status < 500 ? "invalid_request" : "internal");
}

export function sendErrorReply(
	response: Response,
	{ code, message }: Refusal,
): void {
	response.json({ error: { code, message } } satisfies ErrorReply);
}

export function errorHandler(
	log: Logger,
	send: (response: Response, refusal: Refusal) => void,
): ErrorRequestHandler {
	return (error, _request, response, _next) => {
		const refusal = asRefusal(error);
		if (refusal.status >= 500 && refusal.code !== "busy")
			log.error({ err: error }, "request failed");
		if (refusal.retryAfterSeconds)
			response.set("Retry-After", String(refusal.retryAfterSeconds));
		response.locals.refusal = refusal.code;
		send(response.status(refusal.status), refusal);
	};
}
