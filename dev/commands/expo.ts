import { type ChildProcess, spawn } from "node:child_process";
import { DEV_FOLDER } from "./public-files";

/** Runs Expo's command line on the dev project. Only its warnings and errors are shown. */
export function runExpo(
	args: string[],
	env: Record<string, string | undefined> = {},
): ChildProcess {
	return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		cwd: DEV_FOLDER,
		stdio: ["ignore", "ignore", "inherit"],
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
	});
}
