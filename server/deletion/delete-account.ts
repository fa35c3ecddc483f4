import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { inTransaction } from "../database/connect";
import { emailCodes, signInTokens, users } from "../database/schema";
import { queueRevocation, sendDueRevocations } from "./apple-revocations";

/** Removes everything that names the account. Deleting one that is already gone succeeds. */
export async function deleteAccount(
	context: Context,
	userId: string,
): Promise<void> {
	const { db, limits, vault } = context;
	await inTransaction(db, async (queries) => {
		// Foreign keys remove the subscriptions, and leave only a hash of each session.
		const [user] = await queries
			.delete(users)
			.where(eq(users.id, userId))
			.returning();
		if (!user) return;
		const { providerId } = user;
		const unfinishedSignIns = await queries
			.delete(signInTokens)
			.where(eq(signInTokens.providerId, providerId))
			.returning();
		await queries
			.delete(emailCodes)
			.where(eq(emailCodes.identityFingerprint, vault.fingerprint(providerId)));
		await limits.forget(queries, providerId);
		for (const identity of [user, ...unfinishedSignIns])
			await queueRevocation(queries, identity);
	});
	void sendDueRevocations(context);
}
