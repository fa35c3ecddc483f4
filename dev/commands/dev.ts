import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { DEFAULT_PORT, devAddresses } from "../addresses";
import { DEFAULT_DATABASE_URL } from "../backend/database";
import { startBackendFor } from "./backend";
import { runExpo } from "./expo";
import { generatePublicFiles } from "./public-files";
import { runUntilStopped } from "./until-stopped";

async function requireFreePort(port: number): Promise<void> {
	const probe = createServer().listen(port);
	await once(probe, "listening").catch(() => {
		throw new Error(
			`Port ${port} is in use. Stop what is using it, or set QUADREL_PORT.`,
		);
	});
	await once(probe.close(), "close");
}

async function waitUntilServing(appUrl: string): Promise<void> {
	while (!(await fetch(appUrl).catch(() => undefined))) await sleep(300);
}

runUntilStopped(async (onStop) => {
	const port = Number(process.env.QUADREL_PORT ?? DEFAULT_PORT);
	const publicHost = process.env.QUADREL_HOST;
	const { appUrl } = devAddresses("localhost", port);
	await requireFreePort(port);
	onStop(
		await startBackendFor(
			port,
			process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
			publicHost,
		),
	);

	await generatePublicFiles();
	const expo = runExpo(["start", "--dev-client", "--port", String(port)], {
		REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
	});
	onStop(() => expo.kill());
	void waitUntilServing(appUrl).then(() =>
		console.log(
			`Quadrel is running at ${appUrl}/phone.html (the first load builds it, in about a minute)`,
		),
	);
	await once(expo, "exit");
	throw new Error("Expo has stopped.");
});
