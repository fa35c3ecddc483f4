import { afterAll, beforeAll, expect, test } from "vitest";
import { signProof } from "@/dev/backend/local-store";
import { startTestBackend, type TestBackend } from "@/dev/backend/test-backend";
import { type Database, openDatabase } from "../database/connect";
import { grantAccess } from "./grant";

const [PAST, FUTURE] = ["2020-01-01T00:00:00.000Z", "2999-01-01T00:00:00.000Z"];

let backend: TestBackend;
let db: Database;
beforeAll(async () => {
	backend = await startTestBackend();
	db = await openDatabase(backend.databaseUrl, 1);
});
afterAll(async () => {
	await db.$client.end();
	await backend.stop();
});

const proofOf = (subscriptionId, expiresAt, trial = false) =>
	signProof({ subscriptionId, planId: "yearly", trial, expiresAt });
const entitlementOf = async ({ api }) =>
	(await api.get("/me")).data.user.entitlement;
async function send({ api }, proof) {
	const { data } = await api.put("/me/entitlement", { proof: await proof });
	return data.user?.entitlement ?? data.error.code;
}

test("the store's newest word counts, and an older proof changes nothing", async () => {
	const account = await backend.signIn();
	expect(await send(account, "made up")).toBe("proof_invalid");
	const trial = proofOf("a", FUTURE, true);
	expect(await send(account, trial)).toBe("trial");
	expect(await send(account, proofOf("a", FUTURE))).toBe("active");
	expect(await send(account, trial)).toBe("active");
	expect(await send(account, proofOf("a", PAST))).toBe("expired");
	expect(await send(account, trial)).toBe("expired");
});

test("a proof serves one account at a time, and expiry shows at once", async () => {
	const [first, second, proof] = [
		await backend.signIn(),
		await backend.signIn(),
		proofOf("b", FUTURE),
	];
	await send(first, proof);
	expect([await send(second, proof), await entitlementOf(first)]).toEqual([
		"active",
		"none",
	]);
	await backend.sql("update subscriptions set expires_at = now()");
	expect(await entitlementOf(second)).toBe("expired");
});

test("a lapsed proof does not cut a grant short", async () => {
	const account = await backend.signIn("guest@example.test");
	expect(
		await grantAccess(db, " Guest@example.test", "2998-12-31"),
	).toMatchObject({ entitlementExpiresAt: "2998-12-31T23:59:59.999Z" });
	expect(await send(account, proofOf("c", PAST))).toBe("active");
	await grantAccess(db, account.user.id, "none");
	expect(await entitlementOf(account)).toBe("expired");
	await expect(
		grantAccess(db, "guest@example.test", "2998-02-30"),
	).rejects.toThrow("not a date");
	await expect(
		grantAccess(db, "nobody@example.test", "2998-12-31"),
	).rejects.toThrow("No account");
});
