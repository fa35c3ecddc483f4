import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { User } from "@/contract/account";
import { loadUser } from "../accounts/users";
import type { Queries } from "../database/connect";
import { users } from "../database/schema";

function endOfGrant(until: string): Date | null {
	if (until === "none") return null;
	if (!z.iso.date().safeParse(until).success) {
		throw new Error(
			`"${until}" is not a date. Write it as YYYY-MM-DD, or "none" to end a grant.`,
		);
	}
	return new Date(`${until}T23:59:59.999Z`);
}

/** Gives the account with this id or e-mail address access through the day `until`, in UTC. */
export async function grantAccess(
	db: Queries,
	account: string,
	until: string,
): Promise<User> {
	const grantedUntil = endOfGrant(until.trim().toLowerCase());
	const wanted = account.trim().toLowerCase();
	const matches = await db
		.select({ id: users.id, providerId: users.providerId })
		.from(users)
		.where(
			z.uuid().safeParse(wanted).success
				? eq(users.id, wanted)
				: eq(sql`lower(${users.email})`, wanted),
		);
	if (matches.length === 0)
		throw new Error(
			`No account matches ${wanted}. Its owner must sign in once first.`,
		);
	if (matches.length > 1) {
		const choices = matches.map(
			({ id, providerId }) => `${id} (${providerId.split(":")[0]})`,
		);
		throw new Error(
			[
				"Several accounts have that address. Name one by its id:",
				...choices,
			].join("\n  "),
		);
	}
	const [{ id }] = matches;
	await db.update(users).set({ grantedUntil }).where(eq(users.id, id));
	return loadUser(db, id);
}
