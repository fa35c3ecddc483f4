import { devAddresses } from "../addresses";
import { startDevBackend } from "../backend/start";

/** Starts the backend for the app served on `appPort`, and gives the way to stop it. */
export async function startBackendFor(
	appPort: number,
	databaseUrl: string,
	publicHost?: string,
): Promise<() => Promise<void>> {
	const { appUrl, serverPort } = devAddresses("localhost", appPort);
	const backend = await startDevBackend({
		databaseUrl,
		port: serverPort,
		publicHost,
		returnAddresses: ["quadrel://signed-in", `${appUrl}/signed-in`],
		// Every account here signs in from this one machine.
		settings: { LIMIT_SIGN_INS_PER_IP: "10000", LIMIT_MAILS_PER_IP: "10000" },
	});
	return backend.stop;
}
