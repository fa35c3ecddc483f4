import { spawn } from "node:child_process";
import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { connect, createServer } from "node:net";
import { createInterface } from "node:readline";
import { expect, onTestFinished, test } from "vitest";
import { createThrowawayDatabase } from "@/dev/backend/database";
import { startMailCatcher } from "@/dev/backend/mail-catcher";
import { apiOf, startTestBackend } from "@/dev/backend/test-backend";
import { readSettings } from "./settings";

const outcome = (reply) => reply.data.error?.code ?? reply.status;

test("every missing or wrong setting is named", () => {
	const read = () =>
		readSettings({
			PUBLIC_URL: "http://quadrel.example.test",
			SECRET_KEY: " ",
			GOOGLE_CLIENT_ID: "id",
			TRUSTED_PROXIES: "all",
		});
	for (const problem of [
		"DATABASE_URL: is missing",
		"SECRET_KEY: is missing",
		"PUBLIC_URL: must be https",
		"GOOGLE_CLIENT_SECRET: is missing",
		"TRUSTED_PROXIES: must",
	]) {
		expect(read).toThrow(problem);
	}
});

test("two processes start together on an empty database, act as one and stop cleanly", async () => {
	const [database, mail] = [
		await createThrowawayDatabase(),
		await startMailCatcher(0),
	];
	const env = {
		DATABASE_URL: database.url,
		PUBLIC_URL: "https://quadrel.example.test",
		PORT: "0",
		SECRET_KEY: "k".repeat(32),
		OPERATOR_NAME: "A & B",
		OPERATOR_EMAIL: "test@example.test",
		SMTP_URL: `smtp://127.0.0.1:${mail.port}`,
		MAIL_FROM: "test@example.test",
		LIMIT_MAILS_PER_ADDRESS: "1",
	};
	const processes = [1, 2].map(() =>
		spawn(process.execPath, ["--import", "tsx", "main.ts"], {
			cwd: __dirname,
			env,
			stdio: ["ignore", "pipe", "inherit"],
		}),
	);
	onTestFinished(async () => {
		for (const child of processes) child.kill("SIGKILL");
		await database.drop();
	});
	const [one, two] = await Promise.all(
		processes.map(async (child) => {
			const [line] = await once(createInterface(child.stdout), "line");
			return apiOf(`http://127.0.0.1:${JSON.parse(line).port}`);
		}),
	);

	const request = { email: "two@example.test", locale: "en" };
	expect(outcome(await one.post("/auth/email", request))).toBe(204);
	expect(outcome(await two.post("/auth/email", request))).toBe("rate_limited");
	const session = {
		...request,
		method: "email",
		code: mail.inbox[0].text.match(/\d{6}/)[0],
	};
	const replies = await Promise.all(
		[one, two].map((api) => api.post("/auth/session", session)),
	);
	expect(replies.map(outcome).sort()).toEqual([200, "code_invalid"]);

	const signedIn = {
		headers: {
			Authorization: `Bearer ${replies.find((reply) => reply.data.token).data.token}`,
		},
	};
	expect(
		outcome(await one.put("/me/entitlement", { proof: "any" }, signedIn)),
	).toBe("store_unavailable");
	expect(outcome(await one.delete("/me", signedIn))).toBe(204);
	expect(outcome(await two.get("/me", signedIn))).toBe("account_deleted");
	for (const page of ["/terms", "/privacy"])
		expect((await two.get(page)).data).toContain("A &amp; B");

	await mail.close();
	for (const api of [one, two]) {
		expect(
			outcome(
				await api.post("/auth/email", {
					...request,
					email: "late@example.test",
				}),
			),
		).toBe("mail_failed");
	}
	for (const child of processes) {
		child.kill("SIGTERM");
		expect(await once(child, "exit")).toEqual([0, null]);
	}
});

test("a body that says it is too long is refused before it arrives", async () => {
	const backend = await startTestBackend();
	onTestFinished(backend.stop);
	const { token } = await backend.signInSubscriber();
	for (const [path, type] of [
		["/auth/email", "application/json"],
		["/delete-account/email", "application/x-www-form-urlencoded"],
		["/ai/ask", "application/json"],
		["/ai/card", "image/jpeg"],
	]) {
		const upload = httpRequest(backend.serverUrl + path, {
			method: "POST",
			headers: {
				Authorization: `Bearer ${token}`,
				"Content-Type": type,
				"Content-Length": 1e8,
			},
		});
		upload.flushHeaders();
		const [reply] = await once(upload, "response");
		reply.destroy();
		expect(reply.statusCode).toBe(413);
	}
});

/** Passes connections on to PostgreSQL, and drops them all when the server sends `cutAt`. */
async function startRelay(databaseUrl) {
	const { hostname, port } = new URL(databaseUrl);
	const sockets = new Set();
	const relay = { cutAt: undefined };
	const server = createServer((near) => {
		const far = connect(Number(port) || 5432, hostname);
		for (const socket of [near, far]) sockets.add(socket.on("error", () => {}));
		far.pipe(near);
		near.on("close", () => far.destroy());
		near.on("data", (bytes) => {
			if (relay.cutAt === undefined || !bytes.includes(relay.cutAt))
				far.write(bytes);
			else for (const socket of sockets) socket.destroy();
		});
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const url = Object.assign(new URL(databaseUrl), {
		host: `127.0.0.1:${server.address().port}`,
	}).href;
	return Object.assign(relay, { url, server });
}

test("while PostgreSQL is away the answer is `unavailable`, and then the server recovers", async () => {
	const database = await createThrowawayDatabase();
	const relay = await startRelay(database.url);
	// With one connection, a single leak would stop the server for good.
	const backend = await startTestBackend({
		DATABASE_URL: relay.url,
		DATABASE_POOL_SIZE: "1",
	});
	onTestFinished(async () => {
		await backend.stop();
		relay.server.close();
		await database.drop();
	});
	const { api } = await backend.signIn();

	relay.cutAt = "";
	const replies = await Promise.all([
		api.get("/health"),
		api.get("/me"),
		api.post("/auth/email", { email: "a@example.test", locale: "en" }),
	]);
	expect(replies.map(outcome)).toEqual([
		"unavailable",
		"unavailable",
		"unavailable",
	]);
	for (const step of ["begin", "email_codes", "commit"]) {
		relay.cutAt = step;
		expect(outcome(await api.delete("/me"))).toBe("unavailable");
	}

	relay.cutAt = undefined;
	expect(outcome(await api.get("/health"))).toBe(200);
	expect(outcome(await api.delete("/me"))).toBe(204);
});
