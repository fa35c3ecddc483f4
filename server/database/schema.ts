import {
	bigint,
	boolean,
	index,
	integer,
	pgTable,
	text,
	timestamp,
	uuid,
	varchar,
} from "drizzle-orm/pg-core";
import type { Provider } from "@/contract/auth";
import type { Language } from "@/contract/languages";

const withTimezone = { withTimezone: true };

export const users = pgTable("users", {
	id: uuid().primaryKey().defaultRandom(),
	providerId: text().notNull().unique("users_provider_id_unique"),
	email: text(),
	locale: text().$type<Language>().notNull(),
	createdAt: timestamp(withTimezone).notNull().defaultNow(),
	/** Access that the operator gave, apart from any store subscription. */
	grantedUntil: timestamp(withTimezone),
	encryptedAppleToken: text(),
});

export const subscriptions = pgTable(
	"subscriptions",
	{
		/** The store's own id, so that one subscription serves one account. */
		id: text().primaryKey(),
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: "cascade" }),
		trial: boolean().notNull(),
		expiresAt: timestamp(withTimezone).notNull(),
		statedAt: timestamp(withTimezone).notNull(),
	},
	(table) => [index("subscriptions_user").on(table.userId)],
);

export const sessions = pgTable(
	"sessions",
	{
		tokenHash: text().primaryKey(),
		/** Null once the account is deleted: the hash stays so that its phone can be told. */
		userId: uuid().references(() => users.id, { onDelete: "set null" }),
		expiresAt: timestamp(withTimezone).notNull(),
	},
	(table) => [
		index("sessions_user").on(table.userId),
		index("sessions_expiry").on(table.expiresAt),
	],
);

export const emailCodes = pgTable("email_codes", {
	identityFingerprint: text().primaryKey(),
	codeFingerprint: text().notNull(),
	expiresAt: timestamp(withTimezone).notNull(),
});

/** A browser that is away at Google or Apple. */
export const signInFlows = pgTable("sign_in_flows", {
	stateHash: text().primaryKey(),
	provider: text().$type<Provider>().notNull(),
	nonce: text().notNull(),
	returnAddress: text().notNull(),
	appState: text().notNull(),
	codeChallenge: text().notNull(),
	expiresAt: timestamp(withTimezone).notNull(),
});

/** An identity that a provider has confirmed, waiting for the app to collect it. */
export const signInTokens = pgTable("sign_in_tokens", {
	tokenHash: text().primaryKey(),
	codeChallenge: text().notNull(),
	providerId: text().notNull(),
	email: text(),
	encryptedAppleToken: text(),
	expiresAt: timestamp(withTimezone).notNull(),
});

/** The outbox of deleted accounts' Apple tokens. */
export const appleRevocations = pgTable("apple_revocations", {
	id: uuid().primaryKey().defaultRandom(),
	encryptedToken: text().notNull(),
	attempts: integer().notNull().default(0),
	dueAt: timestamp(withTimezone).notNull().defaultNow(),
	expiresAt: timestamp(withTimezone).notNull(),
});

/** The columns, in this order, are rate-limiter-flexible's. */
export const rateLimits = pgTable("rate_limits", {
	key: varchar({ length: 255 }).primaryKey(),
	points: integer().notNull().default(0),
	expire: bigint({ mode: "number" }),
});
