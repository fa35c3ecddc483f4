import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { onTestFinished, vi } from "vitest";
import { createNodeFiles, nodeSqlite } from "@/dev/node-storage";
import { keyValueDisk } from "./key-value";
import { temporaryFolder } from "./library";
import { startStandInServer } from "./stand-in-server";

export function folderMentions(folder, text) {
	return readdirSync(folder, { recursive: true, withFileTypes: true }).some(
		(entry) =>
			entry.isFile() &&
			readFileSync(path.join(entry.parentPath, entry.name)).includes(text),
	);
}

/** The app below its screens, on a phone whose storage outlives each launch. */
export async function createTestPhone() {
	keyValueDisk.files.clear();
	const server = await startStandInServer();
	const folder = temporaryFolder();
	const connections = new Set();
	const phone = {
		server,
		folder,
		files: createNodeFiles(folder),
		token: null,
		stepsLeft: Number.POSITIVE_INFINITY,
		launch,
		mentions,
	};

	// Once `stepsLeft` runs out nothing more happens, as if the app had been killed.
	function step() {
		if (phone.stepsLeft-- <= 0) throw new Error("Killed");
	}
	keyValueDisk.beforeChange = step;
	const stepwise = (service) =>
		new Proxy(service, {
			get: (target, name) =>
				typeof target[name] === "function"
					? async (...args) => step() ?? target[name](...args)
					: target[name],
		});

	function mentions(text) {
		return (
			folderMentions(folder, text) ||
			JSON.stringify([...keyValueDisk.files]).includes(text)
		);
	}

	async function closeConnections() {
		for (const connection of connections)
			await connection.close().catch(() => undefined);
	}
	onTestFinished(closeConnections);

	async function launch({ keychain } = {}) {
		phone.stepsLeft = Number.POSITIVE_INFINITY;
		await closeConnections();
		vi.resetModules();
		const app = {
			...(await import("@/flows/assistant/ask-question")),
			...(await import("@/flows/contacts/read-card")),
			...(await import("@/flows/deletion/delete-account")),
			...(await import("@/flows/deletion/wipe-account")),
			...(await import("@/flows/session/resume")),
			...(await import("@/flows/session/sign-in")),
			...(await import("@/flows/session/sign-out")),
			...(await import("@/flows/subscription")),
			...(await import("@/services/backend/http-backend")),
			...(await import("@/stores/device")),
			...(await import("@/stores/session")),
		};
		const services = {
			backend: stepwise(app.createHttpBackend(server.url)),
			billing: null,
			files: stepwise(phone.files),
			sqlite: {
				open: (uri) =>
					nodeSqlite
						.open(uri)
						.then((connection) => connections.add(connection) && connection),
			},
			keychain: stepwise({
				read: () => phone.token,
				write: (token) => Object.assign(phone, { token }),
				clear: () => Object.assign(phone, { token: null }),
				...keychain,
			}),
		};
		await app.resumeSession(services);
		await app.checkEntitlement(services);
		return {
			...app,
			services,
			session: app.useSession.getState,
			signInAs: (email) =>
				app.signIn(services, {
					method: "email",
					email,
					code: "123456",
					locale: "en",
				}),
		};
	}

	return phone;
}
