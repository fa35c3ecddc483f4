import { eq, lte, sql } from "drizzle-orm";
import type { Identity } from "../auth/identity";
import type { Context } from "../context";
import type { Queries } from "../database/connect";
import { appleRevocations } from "../database/schema";
import { fromNow, NOW } from "../database/time";

/** A token that Apple has not taken back by then is dropped. */
export const REVOCATION_DAYS = 30;

type Revocation = typeof appleRevocations.$inferSelect;

export async function queueRevocation(
	db: Queries,
	{ encryptedAppleToken }: Identity,
): Promise<void> {
	if (!encryptedAppleToken) return;
	await db.insert(appleRevocations).values({
		encryptedToken: encryptedAppleToken,
		expiresAt: fromNow(REVOCATION_DAYS, "days"),
	});
}

/** Books the next try before this one starts, so that no other process takes the same row. */
async function claimDueRevocation(
	db: Queries,
): Promise<Revocation | undefined> {
	const { id, attempts, dueAt } = appleRevocations;
	const due = db
		.select({ id })
		.from(appleRevocations)
		.where(lte(dueAt, NOW))
		.orderBy(dueAt)
		.limit(1)
		.for("update", { skipLocked: true });
	const [claimed] = await db
		.update(appleRevocations)
		.set({
			attempts: sql`${attempts} + 1`,
			dueAt: sql`now() + interval '1 minute' * power(2, least(${attempts}, 9))`,
		})
		.where(eq(id, due))
		.returning();
	return claimed;
}

/** Never rejects: a failure ends this round, and its token waits for a later one. */
export async function sendDueRevocations({
	db,
	log,
	providers,
	vault,
}: Context): Promise<void> {
	if (!providers.apple) return;
	try {
		for (
			let due = await claimDueRevocation(db);
			due;
			due = await claimDueRevocation(db)
		) {
			await providers.apple.revoke(await vault.decrypt(due.encryptedToken));
			await db.delete(appleRevocations).where(eq(appleRevocations.id, due.id));
		}
	} catch (err) {
		log.warn({ err }, "an Apple token could not be revoked yet");
	}
}
