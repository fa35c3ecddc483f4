import { and, eq, gt, isNotNull, lt, type SQL } from "drizzle-orm";
import type { Request } from "express";
import type { User } from "@/contract/account";
import { ACCOUNT_COLUMNS, toUser } from "../accounts/users";
import type { Queries } from "../database/connect";
import { sessions, subscriptions, users } from "../database/schema";
import { fromNow, NOW } from "../database/time";
import { Refusal } from "../http/refusal";
import { randomToken, sha256 } from "../secrets";

/** A session ends after this long without use. */
export const SESSION_DAYS = 90;

const CONFIRM_MINUTES = 15;
/** Marks the deletion page's sessions. No random token has a dot. */
const CONFIRMING = "confirm.";

async function storeSession(
	db: Queries,
	userId: string,
	token: string,
	expiresAt: SQL,
): Promise<string> {
	await db
		.insert(sessions)
		.values({ tokenHash: sha256(token), userId, expiresAt });
	return token;
}

export function openSession(db: Queries, userId: string): Promise<string> {
	return storeSession(db, userId, randomToken(), fromNow(SESSION_DAYS, "days"));
}

/** A short session for the deletion page, which the API refuses and nothing renews. */
export function openConfirmation(db: Queries, userId: string): Promise<string> {
	return storeSession(
		db,
		userId,
		CONFIRMING + randomToken(),
		fromNow(CONFIRM_MINUTES, "minutes"),
	);
}

export async function endSession(db: Queries, token: string): Promise<void> {
	await db
		.delete(sessions)
		.where(
			and(eq(sessions.tokenHash, sha256(token)), isNotNull(sessions.userId)),
		);
}

export function bearerToken(request: Request): string {
	const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
	if (!token || token.startsWith(CONFIRMING)) throw new Refusal("unauthorized");
	return token;
}

export async function userOfSession(db: Queries, token: string): Promise<User> {
	const isThisSession = eq(sessions.tokenHash, sha256(token));
	const rows = await db
		.select({
			...ACCOUNT_COLUMNS,
			dueForRenewal: lt(sessions.expiresAt, fromNow(SESSION_DAYS - 1, "days")),
		})
		.from(sessions)
		.leftJoin(users, eq(users.id, sessions.userId))
		.leftJoin(subscriptions, eq(subscriptions.userId, users.id))
		.where(and(isThisSession, gt(sessions.expiresAt, NOW)));
	if (rows.length === 0) throw new Refusal("unauthorized");
	const user = toUser(rows);
	if (!user) throw new Refusal("account_deleted");
	if (rows[0].dueForRenewal && !token.startsWith(CONFIRMING)) {
		await db
			.update(sessions)
			.set({ expiresAt: fromNow(SESSION_DAYS, "days") })
			.where(isThisSession);
	}
	return user;
}

export function requireUser(db: Queries, request: Request): Promise<User> {
	return userOfSession(db, bearerToken(request));
}

/** Refuses with a 403, since a 401 would sign the app out. */
export async function requireSubscriber(
	db: Queries,
	request: Request,
): Promise<User> {
	const user = await requireUser(db, request);
	if (user.entitlement === "trial" || user.entitlement === "active")
		return user;
	throw new Refusal("subscription_required");
}
