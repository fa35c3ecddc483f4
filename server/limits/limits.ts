import { inArray } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database, Queries } from "../database/connect";
import { rateLimits } from "../database/schema";
import { Refusal } from "../http/refusal";
import type { Vault } from "../secrets";
import type { Settings } from "../settings";

const WINDOW_SECONDS = 3600;

/** Every `LIMIT_…` setting is a counter, by the hour. */
type LimitName = Extract<keyof Settings, `LIMIT_${string}`>;

/** A subject is a caller's network, or a person's `providerId`. Only its fingerprint is stored. */
export type Limits = {
	/** Counts one use, and refuses past the limit. */
	spend(name: LimitName, subject: string): Promise<void>;
	refund(name: LimitName, subject: string): Promise<void>;
	forget(queries: Queries, subject: string): Promise<void>;
};

function refuse(reason: unknown): never {
	throw reason instanceof RateLimiterRes
		? new Refusal("rate_limited", {
				retryAfterSeconds: Math.ceil(reason.msBeforeNext / 1000),
			})
		: new Refusal("unavailable", { cause: reason });
}

export function createLimits(
	db: Database,
	settings: Settings,
	vault: Vault,
): Limits {
	const names = Object.keys(settings).filter((name): name is LimitName =>
		name.startsWith("LIMIT_"),
	);
	const limiters = Object.fromEntries(
		names.map((name) => [
			name,
			new RateLimiterPostgres({
				storeClient: db.$client,
				storeType: "pool",
				tableName: "rate_limits",
				tableCreated: true,
				clearExpiredByTimeout: false,
				keyPrefix: name,
				points: settings[name],
				duration: WINDOW_SECONDS,
			}),
		]),
	);
	return {
		async spend(name, subject) {
			await limiters[name].consume(vault.fingerprint(subject)).catch(refuse);
		},
		async refund(name, subject) {
			await limiters[name].reward(vault.fingerprint(subject)).catch(refuse);
		},
		async forget(queries, subject) {
			const keys = names.map((name) =>
				limiters[name].getKey(vault.fingerprint(subject)),
			);
			await queries.delete(rateLimits).where(inArray(rateLimits.key, keys));
		},
	};
}
