import { and, eq, gt } from "drizzle-orm";
import { z } from "zod";
import { providerSchema } from "@/contract/auth";
import type { Context } from "../context";
import { signInFlows, signInTokens } from "../database/schema";
import { fromNow, NOW } from "../database/time";
import { Refusal } from "../http/refusal";
import { randomToken, sha256 } from "../secrets";
import type { Identity } from "./identity";

export const FLOW_MINUTES = 15;
const TOKEN_SECONDS = 60;
const CANCELLATIONS = ["access_denied", "user_cancelled_authorize"];

type Flow = typeof signInFlows.$inferSelect;
type FlowRequest = Pick<
	Flow,
	"provider" | "returnAddress" | "appState" | "codeChallenge"
>;
type Outcome = { code: string } | { error: string };

export const callbackSchema = z.object({
	provider: providerSchema,
	state: z.string().max(200),
	code: z.string().max(2000).optional(),
	error: z.string().max(200).optional(),
});
type Callback = z.infer<typeof callbackSchema>;

function returnUrl(flow: FlowRequest, outcome: Outcome): string {
	const url = new URL(flow.returnAddress);
	for (const [name, value] of Object.entries({
		...outcome,
		state: flow.appState,
	})) {
		url.searchParams.set(name, value);
	}
	return url.href;
}

/** Gives the browser's next address: the provider's, or the return address with an error. */
export async function beginFlow(
	{ db, log, providers }: Context,
	request: FlowRequest,
): Promise<string> {
	const client = providers[request.provider];
	if (!client) return returnUrl(request, { error: "method_unavailable" });
	const state = randomToken();
	const nonce = randomToken();
	try {
		const url = await client.authorizationUrl(state, nonce);
		await db.insert(signInFlows).values({
			...request,
			stateHash: sha256(state),
			nonce,
			expiresAt: fromNow(FLOW_MINUTES, "minutes"),
		});
		return url;
	} catch (err) {
		log.error({ err, provider: request.provider }, "sign-in could not start");
		return returnUrl(request, { error: "unavailable" });
	}
}

async function settleFlow(
	{ db, log, providers, vault }: Context,
	flow: Flow,
	{ code, error = "" }: Callback,
): Promise<Outcome> {
	if (CANCELLATIONS.includes(error)) return { error: "access_denied" };
	const client = providers[flow.provider];
	if (!client || !code) return { error: "sign_in_failed" };
	try {
		const { subject, email, refreshToken } = await client.exchange(
			code,
			flow.nonce,
		);
		const token = randomToken();
		await db.insert(signInTokens).values({
			tokenHash: sha256(token),
			codeChallenge: flow.codeChallenge,
			providerId: `${flow.provider}:${subject}`,
			email,
			encryptedAppleToken:
				flow.provider === "apple" && refreshToken
					? await vault.encrypt(refreshToken)
					: null,
			expiresAt: fromNow(TOKEN_SECONDS, "seconds"),
		});
		return { code: token };
	} catch (err) {
		log.warn({ err, provider: flow.provider }, "sign-in failed");
		return { error: "sign_in_failed" };
	}
}

/** Takes the provider's answer, and gives the return address with a one-time token or an error. */
export async function finishFlow(
	context: Context,
	callback: Callback,
): Promise<string> {
	const [flow] = await context.db
		.delete(signInFlows)
		.where(
			and(
				eq(signInFlows.stateHash, sha256(callback.state)),
				eq(signInFlows.provider, callback.provider),
				gt(signInFlows.expiresAt, NOW),
			),
		)
		.returning();
	if (!flow) throw new Refusal("sign_in_failed");
	return returnUrl(flow, await settleFlow(context, flow, callback));
}

export async function redeemSignInToken(
	{ db }: Context,
	token: string,
	verifier: string,
): Promise<Identity> {
	const [identity] = await db
		.delete(signInTokens)
		.where(
			and(
				eq(signInTokens.tokenHash, sha256(token)),
				eq(signInTokens.codeChallenge, sha256(verifier)),
				gt(signInTokens.expiresAt, NOW),
			),
		)
		.returning({
			providerId: signInTokens.providerId,
			email: signInTokens.email,
			encryptedAppleToken: signInTokens.encryptedAppleToken,
		});
	if (!identity) throw new Refusal("sign_in_failed");
	return identity;
}
