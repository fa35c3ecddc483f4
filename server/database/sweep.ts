import { lt } from "drizzle-orm";
import type { Queries } from "./connect";
import {
	appleRevocations,
	emailCodes,
	rateLimits,
	sessions,
	signInFlows,
	signInTokens,
} from "./schema";
import { NOW } from "./time";

const EXPIRING_TABLES = [
	sessions,
	emailCodes,
	signInFlows,
	signInTokens,
	appleRevocations,
];

export async function sweepExpiredRows(db: Queries): Promise<void> {
	for (const table of EXPIRING_TABLES) {
		await db.delete(table).where(lt(table.expiresAt, NOW));
	}
	await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
