import { z } from "zod";

/** Every refusal that the server gives, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
	invalid_request: 400,
	/** A wrong, expired or used e-mail code. */
	code_invalid: 400,
	/** The provider refused, or the one-time token or its verifier is wrong, expired or used. */
	sign_in_failed: 400,
	method_unavailable: 400,
	proof_invalid: 400,
	unauthorized: 401,
	account_deleted: 401,
	subscription_required: 403,
	not_found: 404,
	too_large: 413,
	not_an_image: 415,
	rate_limited: 429,
	internal: 500,
	/** The card reader or the model server gave nothing usable. */
	ai_failed: 502,
	mail_failed: 502,
	/** Too much work is waiting; the same request can succeed later. */
	busy: 503,
	store_unavailable: 503,
	unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]);

export const errorReplySchema = z.object({
	error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
