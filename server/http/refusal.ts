import type { z } from "zod";
import { ERROR_STATUS, type ErrorCode } from "@/contract/errors";

const MESSAGES: Record<ErrorCode, string> = {
	invalid_request: "The request is not valid.",
	code_invalid: "That code is wrong, has expired or was already used.",
	sign_in_failed: "Signing in did not work. Start again.",
	method_unavailable: "That way of signing in is not set up on this server.",
	proof_invalid: "The store did not confirm that purchase.",
	unauthorized: "Sign in again.",
	account_deleted: "This account has been deleted.",
	subscription_required: "This needs a subscription.",
	not_found: "There is nothing at this address.",
	too_large: "The request is too large.",
	not_an_image: "That is not a picture that can be read.",
	rate_limited: "Too many attempts. Try again later.",
	internal: "Something went wrong on the server.",
	ai_failed: "No usable answer was found.",
	mail_failed:
		"The e-mail could not be sent. Check the address, or try again later.",
	busy: "The server is busy. Try again shortly.",
	store_unavailable: "Purchases cannot be checked right now.",
	unavailable: "The service is unavailable. Try again shortly.",
};

type RefusalDetails = {
	message?: string;
	cause?: unknown;
	retryAfterSeconds?: number;
};

/** An error that the caller is told about. */
export class Refusal extends Error {
	readonly code: ErrorCode;
	readonly status: number;
	readonly retryAfterSeconds?: number;

	constructor(code: ErrorCode, details: RefusalDetails = {}) {
		super(details.message ?? MESSAGES[code], { cause: details.cause });
		this.code = code;
		this.status = ERROR_STATUS[code];
		this.retryAfterSeconds = details.retryAfterSeconds;
	}
}

export function parseRequest<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown,
): z.output<Schema> {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	const [{ path, message }] = result.error.issues;
	throw new Refusal("invalid_request", {
		message: `${path.join(".") || "body"}: ${message}`,
	});
}
