import { z } from "zod";
import { userSchema } from "./account";
import { languageSchema } from "./languages";
import { withAsciiDigits, withoutFormatMarks } from "./typed-text";

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_MINUTES = 10;

export const providerSchema = z.enum(["apple", "google"]);
export type Provider = z.infer<typeof providerSchema>;

export const signInMethodSchema = z.enum([...providerSchema.options, "email"]);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

export const signInEmailSchema = z
	.string()
	.overwrite((typed) =>
		withoutFormatMarks(typed).normalize("NFKC").trim().toLowerCase(),
	)
	.pipe(z.email().max(254));

export const emailCodeSchema = z
	.string()
	.overwrite((typed) =>
		withAsciiDigits(withoutFormatMarks(typed)).replace(/[\s-]/g, ""),
	)
	.regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`));

/** The reply of `GET /auth/methods`. */
export const methodsReplySchema = z.object({
	methods: z.array(signInMethodSchema),
});

/**
 * The query of `GET /auth/start`. The browser ends at `redirect_uri` with `state` and
 * either `code` (the one-time token) or `error` (`access_denied` or an error code).
 */
export const startQuerySchema = z.object({
	provider: providerSchema,
	redirect_uri: z.string().max(500),
	state: z.string().min(1).max(200),
	code_challenge: z.string().regex(/^[\w-]{43}$/),
	code_challenge_method: z.literal("S256"),
});

/** `POST /auth/email`, which mails a code and replies 204. */
export const emailRequestSchema = z.object({
	email: signInEmailSchema,
	locale: languageSchema,
});
export type EmailRequest = z.infer<typeof emailRequestSchema>;

/** `POST /auth/session`. `DELETE /auth/session` ends the session and replies 204. */
export const sessionRequestSchema = z.discriminatedUnion("method", [
	z.object({
		method: z.literal("provider"),
		token: z.string().min(1).max(200),
		verifier: z.string().min(43).max(128),
		locale: languageSchema,
	}),
	emailRequestSchema.extend({
		method: z.literal("email"),
		code: emailCodeSchema,
	}),
]);
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionReplySchema = z.object({
	token: z.string().min(1),
	user: userSchema,
});
export type SessionReply = z.infer<typeof sessionReplySchema>;
