import type { Express } from "express";
import { destination } from "pino";
import { listen } from "@/server/http/listen";
import { type Environment, readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { createControls } from "./controls";
import { ensureDatabase } from "./database";
import { createIdentityProvider } from "./identity-provider";
import { localProofChecker } from "./local-store";
import { startMailCatcher } from "./mail-catcher";

export type DevBackendOptions = {
	databaseUrl: string;
	/** The server's. The identity provider, the mail catcher and the controls take the next three. */
	port: number;
	/** This machine's address on the LAN, for a phone. Without it, everything stays on loopback. */
	publicHost?: string;
	returnAddresses: string[];
	/** Takes the server's whole log. Without it, only warnings and errors are printed. */
	logFile?: string;
	/** Overrides the server's settings, by their names in the environment. */
	settings?: Environment;
};

export type DevBackend = {
	serverUrl: string;
	controlsUrl: string;
	controls: Express;
	stop(): Promise<void>;
};

function webOrigins(addresses: string[]): string[] {
	return addresses
		.filter((address) => address.startsWith("http"))
		.map((address) => new URL(address).origin);
}

/** Starts the real server, with local stand-ins for the providers, the mail server and the store. */
export async function startDevBackend(
	options: DevBackendOptions,
): Promise<DevBackend> {
	const { databaseUrl, port, publicHost, returnAddresses, logFile } = options;
	const [providerPort, mailPort, controlsPort] = [port + 1, port + 2, port + 3];
	const host = publicHost ? "0.0.0.0" : "127.0.0.1";
	const urlOf = (ownPort: number): string =>
		`http://${publicHost ?? "localhost"}:${ownPort}`;

	await ensureDatabase(databaseUrl);
	const identityProvider = createIdentityProvider(
		urlOf(providerPort),
		urlOf(port),
	);
	const settings = {
		...readSettings({
			DATABASE_URL: databaseUrl,
			PUBLIC_URL: "http://localhost",
			HOST: host,
			PORT: String(port),
			SECRET_KEY: "the local server's key, for development only",
			OPERATOR_NAME: "Quadrel Development",
			OPERATOR_EMAIL: "support@quadrel.test",
			RETURN_ADDRESSES: returnAddresses.join(),
			CORS_ORIGINS: webOrigins(returnAddresses).join(),
			SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
			MAIL_FROM: "Quadrel <sign-in@quadrel.test>",
			LOG_LEVEL: logFile ? "info" : "warn",
			...identityProvider.settings,
			...options.settings,
		}),
		// On the LAN these are plain http, which the server refuses from its environment.
		PUBLIC_URL: urlOf(port),
		GOOGLE_ISSUER: `${urlOf(providerPort)}/google`,
		APPLE_ISSUER: `${urlOf(providerPort)}/apple`,
	};

	const closers: (() => Promise<void>)[] = [];
	async function stop(): Promise<void> {
		for (const close of closers.splice(0).reverse()) await close();
	}

	try {
		const mail = await startMailCatcher(mailPort);
		closers.push(mail.close);
		const controls = createControls(mail.inbox);
		closers.push((await listen(controls, host, controlsPort)).close);
		closers.push(
			(await listen(identityProvider.app, host, providerPort)).close,
		);
		const server = await startServer({
			settings,
			proofChecker: localProofChecker,
			logDestination: logFile
				? destination({ dest: logFile, mkdir: true, sync: true })
				: undefined,
		});
		closers.push(server.stop);
		return {
			serverUrl: urlOf(port),
			controlsUrl: urlOf(controlsPort),
			controls,
			stop,
		};
	} catch (error) {
		await stop();
		const { code, port: busyPort } = error as { code?: string; port?: number };
		if (code !== "EADDRINUSE") throw error;
		throw new Error(
			`Port ${busyPort} is in use. Stop the program that holds it: Quadrel's backend needs ${port} to ${controlsPort}.`,
		);
	}
}
