import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./dev/chromium";

// With QUADREL_PORT set, a running `npm run dev` on that port is used and nothing is built.
const port = Number(process.env.QUADREL_PORT ?? 8181);

export default defineConfig({
	testDir: "e2e",
	testMatch: "*.spec.ts",
	fullyParallel: true,
	workers: 2,
	timeout: 180_000,
	expect: { timeout: 30_000 },
	reporter: "list",
	use: {
		baseURL: `http://localhost:${port}`,
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
		actionTimeout: 30_000,
		screenshot: "only-on-failure",
		launchOptions: chromiumLaunchOptions(),
	},
	webServer: {
		command: `tsx dev/commands/serve-for-tests.ts ${port}`,
		port,
		reuseExistingServer: "QUADREL_PORT" in process.env,
		timeout: 600_000,
		gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
	},
});
