import { once } from "node:events";
import { readSettings } from "./settings";
import { startServer } from "./start";

/** As long as the app waits for a card, the slowest request. */
const SHUTDOWN_GRACE_MS = 20_000;

async function main(): Promise<void> {
	const stopRequested = Promise.race([
		once(process, "SIGINT"),
		once(process, "SIGTERM"),
	]);
	// To connect a store, hand in its `proofChecker` here: see docs/server.md.
	const server = await startServer({ settings: readSettings(process.env) });
	await stopRequested;
	await server.stop(SHUTDOWN_GRACE_MS);
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
