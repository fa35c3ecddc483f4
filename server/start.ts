import type { DestinationStream } from "pino";
import { createApp } from "./app";
import { createMailer } from "./auth/mailer";
import { createProviders } from "./auth/providers";
import { createCardReader } from "./cards/card-reader";
import type { Context } from "./context";
import { openDatabase } from "./database/connect";
import { sweepExpiredRows } from "./database/sweep";
import { sendDueRevocations } from "./deletion/apple-revocations";
import type { ProofChecker } from "./entitlements/proof-checker";
import { listen } from "./http/listen";
import { createLimits } from "./limits/limits";
import { createLog } from "./log";
import { createModelClient } from "./model/model-client";
import { createVault } from "./secrets";
import type { Settings } from "./settings";

const UPKEEP_INTERVAL_MS = 60_000;

export type ServerOptions = {
	settings: Settings;
	/** Without one, every store proof is refused. */
	proofChecker?: ProofChecker;
	/** Standard output by default. */
	logDestination?: DestinationStream;
};

export type RunningServer = {
	port: number;
	/** Lets running requests finish for up to `graceMs`. */
	stop(graceMs?: number): Promise<void>;
};

async function runUpkeep(context: Context): Promise<void> {
	await sweepExpiredRows(context.db).catch((err) =>
		context.log.warn({ err }, "expired rows could not be removed yet"),
	);
	await sendDueRevocations(context);
}

export async function startServer({
	settings,
	proofChecker,
	logDestination,
}: ServerOptions): Promise<RunningServer> {
	const log = createLog(settings.LOG_LEVEL, logDestination);
	const db = await openDatabase(
		settings.DATABASE_URL,
		settings.DATABASE_POOL_SIZE,
	);
	const vault = createVault(settings.SECRET_KEY);
	const model = createModelClient(settings);
	const context: Context = {
		settings,
		log,
		db,
		vault,
		limits: createLimits(db, settings, vault),
		providers: createProviders(settings),
		cardReader: createCardReader({
			log,
			model,
			readers: settings.CARD_READERS,
			queueLength: settings.CARD_QUEUE_LENGTH,
		}),
		model,
		mailer: createMailer(settings),
		proofChecker,
	};

	const listener = await listen(
		createApp(context),
		settings.HOST,
		settings.PORT,
	);
	log.info({ port: listener.port }, "listening");
	let upkeep = runUpkeep(context);
	const upkeepTimer = setInterval(() => {
		upkeep = upkeep.then(() => runUpkeep(context));
	}, UPKEEP_INTERVAL_MS);

	return {
		port: listener.port,
		async stop(graceMs) {
			clearInterval(upkeepTimer);
			await Promise.all([listener.close(graceMs), upkeep]);
			context.cardReader.stop();
			await db.$client.end();
			log.info("stopped");
		},
	};
}
