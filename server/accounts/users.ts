import { eq, type SQL } from "drizzle-orm";
import type { User } from "@/contract/account";
import type { Language } from "@/contract/languages";
import type { Identity } from "../auth/identity";
import type { Queries } from "../database/connect";
import { subscriptions, users } from "../database/schema";
import { type Access, entitlementOf } from "../entitlements/entitlement";
import { Refusal } from "../http/refusal";

export const ACCOUNT_COLUMNS = {
	user: users,
	subscription: {
		trial: subscriptions.trial,
		expiresAt: subscriptions.expiresAt,
	},
};
type AccountRow = {
	user: typeof users.$inferSelect | null;
	subscription: Access | null;
};

/** Folds the rows of one user, joined with their subscriptions, into the API's user. */
export function toUser(rows: AccountRow[]): User | undefined {
	const user = rows[0]?.user;
	if (!user) return undefined;
	const accesses = rows.flatMap((row) => row.subscription ?? []);
	if (user.grantedUntil)
		accesses.push({ trial: false, expiresAt: user.grantedUntil });
	return {
		id: user.id,
		providerId: user.providerId,
		email: user.email,
		locale: user.locale,
		createdAt: user.createdAt.toISOString(),
		...entitlementOf(accesses, new Date()),
	};
}

async function findUser(
	db: Queries,
	condition: SQL,
): Promise<User | undefined> {
	return toUser(
		await db
			.select(ACCOUNT_COLUMNS)
			.from(users)
			.leftJoin(subscriptions, eq(subscriptions.userId, users.id))
			.where(condition),
	);
}

export function findUserByIdentity(
	db: Queries,
	identity: Identity,
): Promise<User | undefined> {
	return findUser(db, eq(users.providerId, identity.providerId));
}

export async function loadUser(db: Queries, id: string): Promise<User> {
	const user = await findUser(db, eq(users.id, id));
	if (!user) throw new Refusal("account_deleted");
	return user;
}

/** Creates the identity's account on first use, and gives its id. */
export async function upsertUser(
	db: Queries,
	identity: Identity,
	locale: Language,
): Promise<string> {
	const [{ id }] = await db
		.insert(users)
		.values({ ...identity, locale })
		.onConflictDoUpdate({
			target: users.providerId,
			// What a provider leaves out of a later sign-in is kept.
			set: {
				locale,
				email: identity.email ?? undefined,
				encryptedAppleToken: identity.encryptedAppleToken ?? undefined,
			},
		})
		.returning({ id: users.id });
	return id;
}

/** The stored token is dead if its owner has ended the link at Apple since, so the newest is the one to revoke. */
export async function keepAppleToken(
	db: Queries,
	{ providerId, encryptedAppleToken }: Identity,
): Promise<void> {
	if (!encryptedAppleToken) return;
	await db
		.update(users)
		.set({ encryptedAppleToken })
		.where(eq(users.providerId, providerId));
}

export async function setLocale(
	db: Queries,
	id: string,
	locale: Language,
): Promise<void> {
	await db.update(users).set({ locale }).where(eq(users.id, id));
}
