import { randomInt } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";
import {
	EMAIL_CODE_LENGTH,
	EMAIL_CODE_MINUTES,
	type EmailRequest,
} from "@/contract/auth";
import type { Context } from "../context";
import { emailCodes } from "../database/schema";
import { fromNow, NOW } from "../database/time";
import { callerNetwork } from "../http/addresses";
import { Refusal } from "../http/refusal";
import type { Identity } from "./identity";
import { signInMail } from "./sign-in-mail";

/** Mails a new code, which replaces the address's earlier one. */
export async function sendEmailCode(
	{ db, limits, mailer, vault }: Context,
	{ email, locale }: EmailRequest,
	callerIp: string | undefined,
): Promise<void> {
	if (!mailer) throw new Refusal("method_unavailable");
	const providerId = `email:${email}`;
	await limits.spend("LIMIT_MAILS_PER_IP", callerNetwork(callerIp));
	await limits.spend("LIMIT_MAILS_PER_ADDRESS", providerId);

	const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
		EMAIL_CODE_LENGTH,
		"0",
	);
	try {
		await mailer.send(email, signInMail(code, locale));
	} catch (cause) {
		await limits.refund("LIMIT_MAILS_PER_ADDRESS", providerId);
		throw new Refusal("mail_failed", { cause });
	}

	const newCode = {
		codeFingerprint: vault.fingerprint(`${providerId} ${code}`),
		expiresAt: fromNow(EMAIL_CODE_MINUTES, "minutes"),
	};
	await db
		.insert(emailCodes)
		.values({ identityFingerprint: vault.fingerprint(providerId), ...newCode })
		.onConflictDoUpdate({
			target: emailCodes.identityFingerprint,
			set: newCode,
		});
}

export async function redeemEmailCode(
	{ db, limits, mailer, vault }: Context,
	email: string,
	code: string,
): Promise<Identity> {
	if (!mailer) throw new Refusal("method_unavailable");
	const providerId = `email:${email}`;
	// Counted before the check, so that guesses sent at once cannot pass the cap.
	await limits.spend("LIMIT_TRIES_PER_ADDRESS", providerId);
	const { rowCount } = await db
		.delete(emailCodes)
		.where(
			and(
				eq(emailCodes.identityFingerprint, vault.fingerprint(providerId)),
				eq(
					emailCodes.codeFingerprint,
					vault.fingerprint(`${providerId} ${code}`),
				),
				gt(emailCodes.expiresAt, NOW),
			),
		);
	if (!rowCount) throw new Refusal("code_invalid");
	await limits.refund("LIMIT_TRIES_PER_ADDRESS", providerId);
	return { providerId, email, encryptedAppleToken: null };
}
