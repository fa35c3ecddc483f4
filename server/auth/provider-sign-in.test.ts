import { generateKeyPairSync } from "node:crypto";
import express from "express";
import { jwtVerify, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createThrowawayDatabase, query } from "@/dev/backend/database";
import { apiOf, RETURN_ADDRESS } from "@/dev/backend/test-backend";
import { listen } from "../http/listen";
import { sha256 } from "../secrets";
import { readSettings } from "../settings";
import { startServer } from "../start";

const VERIFIER = "v".repeat(43);
const providerKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
const strangerKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
const revocations = { status: 200, asked: [] };

/** A provider that hands the authorization code back as the ID token, so that a test can shape it. */
async function setUp() {
	const app = express().use(express.urlencoded());
	const provider = await listen(app, "127.0.0.1", 0);
	const issuer = `http://127.0.0.1:${provider.port}`;
	app.get("/.well-known/openid-configuration", (_, response) =>
		response.json({
			authorization_endpoint: `${issuer}/auth`,
			token_endpoint: `${issuer}/token`,
			revocation_endpoint: `${issuer}/revoke`,
			jwks_uri: `${issuer}/keys`,
		}),
	);
	app.get("/keys", (_, response) =>
		response.json({ keys: [providerKeys.publicKey.export({ format: "jwk" })] }),
	);
	app.post("/token", ({ body }, response) =>
		response.json({ id_token: body.code, refresh_token: "the-refresh-token" }),
	);
	app.post("/revoke", ({ body }, response) => {
		revocations.asked.push(body);
		response.sendStatus(revocations.status);
	});

	const database = await createThrowawayDatabase();
	const settings = readSettings({
		DATABASE_URL: database.url,
		PUBLIC_URL: "https://quadrel.example.test",
		PORT: "0",
		SECRET_KEY: "k".repeat(32),
		LOG_LEVEL: "silent",
		OPERATOR_NAME: "Test",
		OPERATOR_EMAIL: "test@example.test",
		GOOGLE_ISSUER: issuer,
		GOOGLE_CLIENT_ID: "client",
		GOOGLE_CLIENT_SECRET: "secret",
		APPLE_ISSUER: issuer,
		APPLE_CLIENT_ID: "client",
		APPLE_TEAM_ID: "team",
		APPLE_KEY_ID: "key",
		APPLE_PRIVATE_KEY: appleKeys.privateKey
			.export({ format: "pem", type: "pkcs8" })
			.replaceAll("\n", "\\n"),
	});
	const server = await startServer({ settings });
	return {
		issuer,
		provider,
		database,
		settings,
		server,
		api: apiOf(`http://127.0.0.1:${server.port}`),
		sql: (text) => query(database.url, text),
	};
}

let world: Awaited<ReturnType<typeof setUp>>;
beforeAll(async () => {
	world = await setUp();
});
afterAll(async () => {
	await world.server.stop();
	await world.provider.close();
	await world.database.drop();
});

const parametersOf = (reply) =>
	Object.fromEntries(new URL(reply.headers.location).searchParams);
const start = (changes = {}) =>
	world.api.get("/auth/start", {
		params: {
			provider: "google",
			redirect_uri: RETURN_ADDRESS,
			state: "app",
			code_challenge: sha256(VERIFIER),
			code_challenge_method: "S256",
			...changes,
		},
	});
const answer = (provider, form) =>
	world.api.post(`/auth/callback/${provider}`, new URLSearchParams(form));
const redeem = async (token, verifier = VERIFIER) =>
	(
		await world.api.post("/auth/session", {
			method: "provider",
			token,
			verifier,
			locale: "en",
		})
	).data;

async function visit(provider, changes = {}, key = providerKeys.privateKey) {
	const { state, nonce } = parametersOf(await start({ provider }));
	const claims = {
		iss: world.issuer,
		aud: "client",
		sub: "1",
		exp: Date.now() / 1000 + 60,
		nonce,
		email: "same@example.test",
		email_verified: true,
		...changes,
	};
	const code = key
		? await new SignJWT(claims).setProtectedHeader({ alg: "RS256" }).sign(key)
		: new UnsecuredJWT(claims).encode();
	return parametersOf(await answer(provider, { state, code }));
}
const signIn = async (provider, changes) =>
	redeem((await visit(provider, changes)).code);

test("only the methods with settings are offered", async () => {
	expect((await world.api.get("/auth/methods")).data).toEqual({
		methods: ["apple", "google"],
	});
	expect(
		(
			await world.api.post("/auth/email", {
				email: "a@example.test",
				locale: "en",
			})
		).data.error.code,
	).toBe("method_unavailable");
});

test.each([
	["another signer", {}, strangerKeys.privateKey],
	["no signature", {}, null],
	["another issuer", { iss: "https://other.example.test" }, undefined],
	["another audience", { aud: "other" }, undefined],
	["a past expiry", { exp: Date.now() / 1000 - 120 }, undefined],
	["no expiry", { exp: undefined }, undefined],
	["another nonce", { nonce: "other" }, undefined],
	["no nonce", { nonce: undefined }, undefined],
	["no subject", { sub: undefined }, undefined],
])("an ID token with %s is refused", async (_, changes, key) => {
	expect(await visit("google", changes, key)).toEqual({
		error: "sign_in_failed",
		state: "app",
	});
});

test("accounts are keyed on provider and subject, under both of Google's issuers", async () => {
	const google = await signIn("google", {});
	expect(
		(await signIn("google", { iss: world.issuer.replace("http://", "") })).user
			.id,
	).toBe(google.user.id);
	expect((await signIn("apple", {})).user.id).not.toBe(google.user.id);
	expect((await signIn("google", { email: undefined })).user.email).toBe(
		"same@example.test",
	);
});

test.each([
	[{ sub: "2", email_verified: "true" }, "same@example.test"],
	[{ sub: "3", email_verified: "false" }, null],
	[{ sub: "4", email: undefined, email_verified: undefined }, null],
])("the claims %j give the address %j", async (claims, email) => {
	expect((await signIn("apple", claims)).user.email).toBe(email);
});

test("the one-time token needs its verifier, works once and lasts 60 s", async () => {
	const [{ code }, late] = [await visit("google"), await visit("google")];
	expect((await redeem(code, "w".repeat(43))).error.code).toBe(
		"sign_in_failed",
	);
	expect((await redeem(code)).user.providerId).toBe("google:1");
	expect((await redeem(code)).error.code).toBe("sign_in_failed");
	await world.sql(
		"update sign_in_tokens set expires_at = expires_at - interval '60 seconds'",
	);
	expect((await redeem(late.code)).error.code).toBe("sign_in_failed");
});

test("the browser returns only to an exactly listed address", async () => {
	for (const redirect_uri of [
		`${RETURN_ADDRESS}/`,
		`${RETURN_ADDRESS}?x`,
		"https://other.example.test",
	]) {
		const { status, headers } = await start({ redirect_uri });
		expect([status, headers.location]).toEqual([400, undefined]);
	}
});

test("a flow belongs to one provider and ends once; cancelling is reported as such", async () => {
	const { state } = parametersOf(await start({ provider: "apple" }));
	const cancelled = { state, error: "user_cancelled_authorize" };
	expect((await answer("google", cancelled)).status).toBe(400);
	expect(parametersOf(await answer("apple", cancelled))).toEqual({
		error: "access_denied",
		state: "app",
	});
	expect((await answer("apple", cancelled)).status).toBe(400);
});

test("Apple's token is kept encrypted, and revoked after deletion even if Apple is down at first", async () => {
	const { token } = await signIn("apple", { sub: "leaver" });
	expect(JSON.stringify(await world.sql("select * from users"))).not.toContain(
		"the-refresh-token",
	);
	revocations.status = 503;
	expect(
		(
			await world.api.delete("/me", {
				headers: { Authorization: `Bearer ${token}` },
			})
		).status,
	).toBe(204);
	await expect
		.poll(() => revocations.asked, { timeout: 10_000 })
		.toHaveLength(1);
	expect(
		await world.sql(
			"select attempts from apple_revocations where due_at > now()",
		),
	).toEqual([{ attempts: 1 }]);

	revocations.status = 200;
	await world.sql("update apple_revocations set due_at = now()");
	await (await startServer({ settings: world.settings })).stop();
	expect(await world.sql("select * from apple_revocations")).toEqual([]);
	expect(revocations.asked[1].token).toBe("the-refresh-token");
	const { payload } = await jwtVerify(
		revocations.asked[1].client_secret,
		appleKeys.publicKey,
	);
	expect(payload).toMatchObject({
		iss: "team",
		sub: "client",
		aud: world.issuer,
	});
});

test("signing in to the deletion page replaces the Apple token that deletion revokes", async () => {
	await signIn("apple", { sub: "relinked" });
	const stored = async () =>
		(
			await world.sql(
				"select encrypted_apple_token as token from users where provider_id = 'apple:relinked'",
			)
		)[0].token;
	const before = await stored();
	const { code } = await visit("apple", { sub: "relinked" });
	await world.api.get("/delete-account/signed-in", {
		params: { code },
		headers: { Cookie: `quadrel_verifier=${VERIFIER}` },
	});
	expect([before, null]).not.toContain(await stored());
});
