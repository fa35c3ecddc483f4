import path from "node:path";
import { devAddresses } from "../addresses";
import { startDevBackend } from "../backend/start";
import { traceRoutes } from "../backend/traces";
import { printerRoutes } from "../printer/routes";
import { DEV_FOLDER } from "./public-files";

/** Starts the backend for the app served on `appPort`, and gives the way to stop it. */
export async function startBackendFor(
	appPort: number,
	databaseUrl: string,
	publicHost?: string,
): Promise<() => Promise<void>> {
	const { appUrl, serverPort } = devAddresses("localhost", appPort);
	const logFile = path.join(DEV_FOLDER, ".expo", `server-${serverPort}.log`);
	const backend = await startDevBackend({
		databaseUrl,
		port: serverPort,
		publicHost,
		logFile,
		returnAddresses: ["quadrel://signed-in", `${appUrl}/signed-in`],
		// Every account here signs in from this one machine.
		settings: { LIMIT_SIGN_INS_PER_IP: "10000", LIMIT_MAILS_PER_IP: "10000" },
	});
	backend.controls.use(traceRoutes(databaseUrl, logFile));
	backend.controls.use(printerRoutes);
	return backend.stop;
}
