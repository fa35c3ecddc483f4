import { once } from "node:events";
import path from "node:path";
import express from "express";
import { createThrowawayDatabase } from "../backend/database";
import { startBackendFor } from "./backend";
import { runExpo } from "./expo";
import { DEV_FOLDER, generatePublicFiles } from "./public-files";
import { runUntilStopped } from "./until-stopped";

// Serves an optimised web build against the real server, on a throwaway database.
runUntilStopped(async (onStop) => {
	const port = Number(process.argv[2]);
	const database = await createThrowawayDatabase();
	onStop(database.drop);
	onStop(await startBackendFor(port, database.url));

	await generatePublicFiles();
	const expo = runExpo(["export", "--platform", "web"]);
	onStop(() => expo.kill());
	const [exitCode] = await once(expo, "exit");
	if (exitCode !== 0) throw new Error("The web build failed.");

	const root = path.join(DEV_FOLDER, "dist");
	express()
		.use(express.static(root))
		.use((_request, response) => response.sendFile("index.html", { root }))
		.listen(port, "localhost");
});
