import { and, eq, lte } from "drizzle-orm";
import type { Context } from "../context";
import { inTransaction } from "../database/connect";
import { subscriptions, users } from "../database/schema";
import { Refusal } from "../http/refusal";

/** Checks a store's proof, and moves its subscription to this account from any other. */
export async function applyProof(
	{ db, proofChecker }: Context,
	userId: string,
	proof: string,
): Promise<void> {
	if (!proofChecker) {
		throw new Refusal("store_unavailable", {
			message: "No store is connected to this server.",
		});
	}
	const subscription = await proofChecker.check(proof).catch((cause) => {
		throw new Refusal("store_unavailable", { cause });
	});
	if (!subscription) throw new Refusal("proof_invalid");

	const { id, trial, expiresAt, statedAt } = subscription;
	await inTransaction(db, async (queries) => {
		// The account may have been deleted while the store was being asked.
		const [owner] = await queries
			.select({ id: users.id })
			.from(users)
			.where(eq(users.id, userId))
			.for("key share");
		if (!owner) throw new Refusal("account_deleted");
		await queries
			.insert(subscriptions)
			.values({ id, userId, trial, expiresAt, statedAt })
			.onConflictDoUpdate({ target: subscriptions.id, set: { userId } });
		await queries
			.update(subscriptions)
			.set({ trial, expiresAt, statedAt })
			.where(
				and(eq(subscriptions.id, id), lte(subscriptions.statedAt, statedAt)),
			);
	});
}
