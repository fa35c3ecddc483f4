import { randomInt, randomUUID } from "node:crypto";
import { readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import axios, { type AxiosInstance } from "axios";
import type { QueryResultRow } from "pg";
import type { SessionReply } from "@/contract/auth";
import type { Environment } from "@/server/settings";
import { createThrowawayDatabase, query } from "./database";
import { signProof } from "./local-store";
import type { CaughtMail } from "./mail-catcher";
import {
	type DevBackend,
	type DevBackendOptions,
	startDevBackend,
} from "./start";

export const RETURN_ADDRESS = "quadrel://signed-in";

export type TestAccount = SessionReply & { api: AxiosInstance };

export type TestBackend = {
	serverUrl: string;
	databaseUrl: string;
	api: AxiosInstance;
	inbox(): Promise<CaughtMail[]>;
	requestCode(email: string): Promise<string>;
	signIn(email?: string): Promise<TestAccount>;
	signInSubscriber(email?: string): Promise<TestAccount>;
	sql(statement: string): Promise<QueryResultRow[]>;
	log(): string;
	stop(): Promise<void>;
};

/** A client that follows no redirect and throws on no status. */
export function apiOf(baseURL: string, token?: string): AxiosInstance {
	const headers = token ? { Authorization: `Bearer ${token}` } : {};
	return axios.create({
		baseURL,
		headers,
		validateStatus: null,
		maxRedirects: 0,
		proxy: false,
	});
}

async function startOnFreePorts(
	options: Omit<DevBackendOptions, "port">,
): Promise<DevBackend> {
	return startDevBackend({ ...options, port: 4 * randomInt(3000, 4500) }).catch(
		(error: Error) => {
			if (!error.message.includes("is in use")) throw error;
			return startOnFreePorts(options);
		},
	);
}

/** The dev backend on a throwaway database, for server tests and benchmarks. */
export async function startTestBackend(
	settings: Environment = {},
): Promise<TestBackend> {
	const database = await createThrowawayDatabase();
	const logFile = path.join(tmpdir(), `quadrel-${randomUUID()}.log`);
	const backend = await startOnFreePorts({
		databaseUrl: database.url,
		returnAddresses: [RETURN_ADDRESS],
		logFile,
		settings,
	});
	const api = apiOf(backend.serverUrl);
	const inbox = async (): Promise<CaughtMail[]> =>
		(await api.get(`${backend.controlsUrl}/mail`)).data;

	async function requestCode(email: string): Promise<string> {
		await api.post(
			"/auth/email",
			{ email, locale: "en" },
			{ validateStatus: (status) => status === 204 },
		);
		return (
			(await inbox())
				.find((mail) => mail.to === email)
				?.text.match(/\d{6}/)?.[0] ?? ""
		);
	}

	async function signIn(
		email = `${randomUUID()}@example.test`,
	): Promise<TestAccount> {
		const { data } = await api.post<SessionReply>("/auth/session", {
			method: "email",
			email,
			code: await requestCode(email),
			locale: "en",
		});
		return { ...data, api: apiOf(backend.serverUrl, data.token) };
	}

	return {
		serverUrl: backend.serverUrl,
		databaseUrl: database.url,
		api,
		inbox,
		requestCode,
		signIn,
		async signInSubscriber(email) {
			const account = await signIn(email);
			const proof = await signProof({
				subscriptionId: account.user.id,
				planId: "yearly",
				trial: false,
				expiresAt: "2999-01-01T00:00:00Z",
			});
			await account.api.put("/me/entitlement", { proof });
			return account;
		},
		sql: (statement) => query(database.url, statement),
		log: () => readFileSync(logFile, "utf8"),
		async stop() {
			await backend.stop();
			await database.drop();
			rmSync(logFile);
		},
	};
}
