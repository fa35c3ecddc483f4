import type { RequestHandler } from "express";
import { type DestinationStream, type Logger, pino } from "pino";

export type LoggedError = {
	type: string;
	code?: unknown;
	frames?: string[];
	cause?: LoggedError;
};

/** By allow-list: messages quote query parameters, mail addresses and providers' replies. */
export function describeError(error: unknown): LoggedError {
	if (!(error instanceof Error)) return { type: typeof error };
	return {
		type: error.constructor.name,
		code: "code" in error ? error.code : undefined,
		frames: error.stack
			?.split("\n")
			.slice(error.message.split("\n").length)
			.filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
			.slice(0, 6)
			.map((line) => line.trim()),
		cause: error.cause ? describeError(error.cause) : undefined,
	};
}

export function createLog(
	level: string,
	destination?: DestinationStream,
): Logger {
	return pino({ level, serializers: { err: describeError } }, destination);
}

/** Logs the matched route, never the URL, the caller or the body. */
export function logRequests(log: Logger): RequestHandler {
	return (request, response, next) => {
		const startedAt = performance.now();
		response.once("finish", () => {
			log.info(
				{
					method: request.method,
					route: request.route?.path,
					status: response.statusCode,
					refusal: response.locals.refusal,
					ms: Math.round(performance.now() - startedAt),
				},
				"request",
			);
		});
		next();
	};
}
