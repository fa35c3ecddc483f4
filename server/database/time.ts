import { type SQL, sql } from "drizzle-orm";

// Expiry runs on the database's clock, which every process shares.
export const NOW = sql`now()`;

export function fromNow(
	amount: number,
	unit: "seconds" | "minutes" | "days",
): SQL {
	return sql`now() + ${`${amount} ${unit}`}::interval`;
}
