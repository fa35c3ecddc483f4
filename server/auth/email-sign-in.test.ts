import { afterAll, beforeAll, expect, test } from "vitest";
import { sessionReplySchema } from "@/contract/auth";
import { LANGUAGES } from "@/contract/languages";
import { startTestBackend, type TestBackend } from "@/dev/backend/test-backend";
import { smtpConnection } from "./mailer";

let backend: TestBackend;
beforeAll(async () => {
	backend = await startTestBackend();
});
afterAll(() => backend.stop());

const redeem = (email, code) =>
	backend.api.post("/auth/session", {
		method: "email",
		email,
		code,
		locale: "de",
	});
const outcome = (reply) => reply.data.error?.code ?? reply.status;
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("a code signs in once, however it and the address are typed", async () => {
	const code = await backend.requestCode("ada@example.test");
	const arabic = code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]);
	const { data } = await redeem(" Ada@Example.TEST ", `${arabic} `);
	expect(sessionReplySchema.parse(data).user).toMatchObject({
		email: "ada@example.test",
		locale: "de",
		entitlement: "none",
	});
	expect(outcome(await redeem("ada@example.test", code))).toBe("code_invalid");
	expect((await backend.signIn("ada@example.test")).user.id).toBe(data.user.id);
});

test("a wrong, replaced, foreign or expired code is refused", async () => {
	const email = "bo@example.test";
	const replaced = await backend.requestCode(email);
	const code = await backend.requestCode(email);
	expect(outcome(await redeem(email, otherThan(code)))).toBe("code_invalid");
	expect(outcome(await redeem(email, replaced))).toBe("code_invalid");
	expect(outcome(await redeem("other@example.test", code))).toBe(
		"code_invalid",
	);
	await backend.sql(
		"update email_codes set expires_at = expires_at - interval '10 minutes'",
	);
	expect(outcome(await redeem(email, code))).toBe("code_invalid");
});

test("tries are capped across resends, also when sent at once", async () => {
	const email = "cy@example.test";
	const wrong = otherThan(await backend.requestCode(email));
	const replies = await Promise.all(
		Array.from({ length: 15 }, () => redeem(email, wrong)),
	);
	expect(
		replies.map(outcome).filter((code) => code === "code_invalid"),
	).toHaveLength(10);
	const afterResend = await redeem(email, await backend.requestCode(email));
	expect(outcome(afterResend)).toBe("rate_limited");
	expect(Number(afterResend.headers["retry-after"])).toBeGreaterThan(3000);
});

test("the mail is written in each language", async () => {
	await Promise.all(
		LANGUAGES.map((locale) =>
			backend.api.post("/auth/email", {
				email: `${locale}@languages.test`,
				locale,
			}),
		),
	);
	const mails = (await backend.inbox()).filter((mail) =>
		mail.to.endsWith("@languages.test"),
	);
	expect(new Set(mails.map((mail) => mail.subject)).size).toBe(14);
	for (const mail of mails) expect(mail.text).toMatch(/^\d{6}\r?$/m);
});

test("sessions are stored hashed, renew with use, expire, and end at sign-out", async () => {
	const [first, second] = [
		await backend.signIn("di@example.test"),
		await backend.signIn("di@example.test"),
	];
	expect(
		JSON.stringify(await backend.sql("select * from sessions")),
	).not.toContain(first.token);
	expect(outcome(await first.api.delete("/auth/session"))).toBe(204);
	expect(outcome(await first.api.get("/me"))).toBe("unauthorized");
	for (const [days, expected] of [
		[60, 200],
		[60, 200],
		[90, "unauthorized"],
	]) {
		await backend.sql(
			`update sessions set expires_at = expires_at - interval '${days} days'`,
		);
		expect(outcome(await second.api.get("/me"))).toBe(expected);
	}
});

test("bad requests get the one error shape", async () => {
	const { api } = backend;
	const json = { headers: { "Content-Type": "application/json" } };
	expect(outcome(await api.post("/auth/email", Buffer.from("{"), json))).toBe(
		"invalid_request",
	);
	expect(
		outcome(
			await api.post("/auth/email", {
				email: "a@b.test\r\nBcc: c@d.test",
				locale: "en",
			}),
		),
	).toBe("invalid_request");
	expect(
		outcome(await api.post("/auth/email", { email: "a".repeat(70_000) })),
	).toBe("too_large");
	expect(outcome(await api.get("/me"))).toBe("unauthorized");
	expect(outcome(await api.get("/nothing"))).toBe("not_found");
});

test.each([
	["", [204, "rate_limited"]],
	["127.0.0.1", [204, 204]],
])(
	"with TRUSTED_PROXIES=%j, two forwarded callers get %j",
	async (TRUSTED_PROXIES, expected) => {
		const limited = await startTestBackend({
			TRUSTED_PROXIES,
			LIMIT_MAILS_PER_IP: "1",
		});
		const from = async (ip) =>
			outcome(
				await limited.api.post(
					"/auth/email",
					{ email: "e@example.test", locale: "en" },
					{ headers: { "X-Forwarded-For": ip } },
				),
			);
		const outcomes = [await from("192.0.2.1"), await from("192.0.2.2")];
		await limited.stop();
		expect(outcomes).toEqual(expected);
	},
);

test("mail needs TLS beyond loopback", () => {
	expect(
		smtpConnection("smtp://mail.example.test?ignoreTLS=true"),
	).toMatchObject({ requireTLS: true, ignoreTLS: false });
	expect(smtpConnection("smtp://127.0.0.1.example.test").requireTLS).toBe(true);
	expect(smtpConnection("smtp://[::1]:25")).toMatchObject({
		host: "::1",
		requireTLS: false,
	});
});
