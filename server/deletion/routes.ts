import { parse as parseCookies } from "cookie";
import { Router } from "express";
import { z } from "zod";
import {
	EMAIL_CODE_LENGTH,
	emailCodeSchema,
	providerSchema,
	signInEmailSchema,
} from "@/contract/auth";
import { LANGUAGES, languageSchema } from "@/contract/languages";
import { findUserByIdentity, keepAppleToken } from "../accounts/users";
import { redeemEmailCode, sendEmailCode } from "../auth/email-codes";
import type { Identity } from "../auth/identity";
import { availableMethods } from "../auth/methods";
import {
	beginFlow,
	FLOW_MINUTES,
	redeemSignInToken,
} from "../auth/provider-flows";
import { endSession, openConfirmation, userOfSession } from "../auth/sessions";
import type { Context } from "../context";
import { formBody } from "../http/bodies";
import { parseRequest, Refusal } from "../http/refusal";
import { limitSignIns } from "../limits/limit-sign-ins";
import { randomToken, sha256 } from "../secrets";
import { queueRevocation } from "./apple-revocations";
import { deleteAccount } from "./delete-account";
import {
	codeView,
	confirmView,
	deletedView,
	keptView,
	noAccountView,
	signInView,
} from "./views";

const VERIFIER_COOKIE = "quadrel_verifier";

const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = z.object({ email: signInEmailSchema, code: z.string() });
const confirmFormSchema = z.object({ token: z.string() });

/** The confirming form carries a short session, so another site has no cookie to ride on. */
async function viewAfterSignIn(
	{ db }: Context,
	identity: Identity,
): Promise<string> {
	const user = await findUserByIdentity(db, identity);
	if (user) {
		await keepAppleToken(db, identity);
		return confirmView(user, await openConfirmation(db, user.id));
	}
	await queueRevocation(db, identity);
	return noAccountView();
}

/** Deletion without the app, which Google Play requires. Signing in here creates no account. */
export function deletionPageRoutes(context: Context): Router {
	const { db, limits, settings } = context;
	const router = Router();
	const limited = limitSignIns(limits);
	const methods = availableMethods(context);
	const cookieOptions = {
		path: "/delete-account",
		httpOnly: true,
		sameSite: "lax",
		secure: settings.PUBLIC_URL.startsWith("https:"),
		maxAge: FLOW_MINUTES * 60_000,
	} as const;

	router.get("/delete-account", (_request, response) => {
		response.send(signInView(methods));
	});

	router.post("/delete-account/email", formBody, async (request, response) => {
		const typed = parseRequest(emailFormSchema, request.body).email;
		const locale = languageSchema
			.catch("en")
			.parse(request.acceptsLanguages(...LANGUAGES));
		try {
			const email = signInEmailSchema.safeParse(typed).data;
			if (!email)
				throw new Refusal("invalid_request", {
					message: "Enter an address like name@example.com.",
				});
			await sendEmailCode(context, { email, locale }, request.ip);
			response.send(codeView(email));
		} catch (error) {
			if (!(error instanceof Refusal) || error.status >= 500) throw error;
			response
				.status(error.status)
				.send(signInView(methods, typed, error.message));
		}
	});

	router.post(
		"/delete-account/code",
		limited,
		formBody,
		async (request, response) => {
			const form = parseRequest(codeFormSchema, request.body);
			try {
				const code = emailCodeSchema.safeParse(form.code).data;
				if (!code)
					throw new Refusal("code_invalid", {
						message: `The code has ${EMAIL_CODE_LENGTH} digits.`,
					});
				response.send(
					await viewAfterSignIn(
						context,
						await redeemEmailCode(context, form.email, code),
					),
				);
			} catch (error) {
				if (!(error instanceof Refusal) || error.status >= 500) throw error;
				response.status(error.status).send(codeView(form.email, error.message));
			}
		},
	);

	router.get(
		"/delete-account/start/:provider",
		limited,
		async (request, response) => {
			const verifier = randomToken();
			const next = await beginFlow(context, {
				provider: parseRequest(providerSchema, request.params.provider),
				returnAddress: `${settings.PUBLIC_URL}/delete-account/signed-in`,
				appState: "deletion",
				codeChallenge: sha256(verifier),
			});
			response
				.cookie(VERIFIER_COOKIE, verifier, cookieOptions)
				.redirect(303, next);
		},
	);

	router.get(
		"/delete-account/signed-in",
		limited,
		async (request, response) => {
			const { code, error } = request.query;
			const verifier = parseCookies(request.get("Cookie") ?? "")[
				VERIFIER_COOKIE
			];
			response.clearCookie(VERIFIER_COOKIE, cookieOptions);
			if (error === "access_denied")
				return response.redirect(303, "/delete-account");
			if (typeof code !== "string" || !verifier)
				throw new Refusal("sign_in_failed");
			response.send(
				await viewAfterSignIn(
					context,
					await redeemSignInToken(context, code, verifier),
				),
			);
		},
	);

	router.post(
		"/delete-account/confirm",
		formBody,
		async (request, response) => {
			const { token } = parseRequest(confirmFormSchema, request.body);
			try {
				await deleteAccount(context, (await userOfSession(db, token)).id);
			} catch (error) {
				const alreadyGone =
					error instanceof Refusal && error.code === "account_deleted";
				if (!alreadyGone) throw error;
			}
			response.send(deletedView());
		},
	);

	router.post("/delete-account/cancel", formBody, async (request, response) => {
		await endSession(db, parseRequest(confirmFormSchema, request.body).token);
		response.send(keptView());
	});

	return router;
}
