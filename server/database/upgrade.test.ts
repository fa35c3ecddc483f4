import { readFileSync } from "node:fs";
import { is } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import { expect, onTestFinished, test } from "vitest";
import { createThrowawayDatabase, query } from "@/dev/backend/database";
import { requireSubscriber } from "../auth/sessions";
import { createVault } from "../secrets";
import { openDatabase } from "./connect";
import * as schema from "./schema";

test("a database of release 1.0.0 opens whole through the migrations", async () => {
	const database = await createThrowawayDatabase();
	onTestFinished(database.drop);
	await query(
		database.url,
		readFileSync("test/fixtures/server-1.0.0.sql", "utf8"),
	);
	const db = await openDatabase(database.url, 1);
	onTestFinished(() => db.$client.end());

	const rows = {};
	for (const [name, table] of Object.entries(schema))
		if (is(table, PgTable)) rows[name] = await db.select().from(table);
	const counts = Object.entries(rows).map(([name, { length }]) => [
		name,
		length,
	]);
	expect(Object.fromEntries(counts)).toMatchObject({
		users: 2,
		sessions: 3,
		subscriptions: 1,
		emailCodes: 1,
		signInFlows: 1,
		signInTokens: 1,
		appleRevocations: 1,
		rateLimits: 5,
	});

	const holderOf = (token) => {
		const authorization = `Bearer ${token}`;
		return requireSubscriber(db, {
			headers: { authorization },
			get: () => authorization,
		});
	};
	expect(await holderOf("ada-session")).toMatchObject({
		email: "ada@example.test",
		entitlement: "active",
	});
	expect(await holderOf("jonas-session")).toMatchObject({
		locale: "de",
		entitlement: "active",
	});
	await expect(holderOf("deleted-session")).rejects.toMatchObject({
		code: "account_deleted",
	});

	const vault = createVault("the invented key of the 1.0.0 server dump");
	expect(await vault.decrypt(rows.appleRevocations[0].encryptedToken)).toBe(
		"deleted-apple-token",
	);
});
