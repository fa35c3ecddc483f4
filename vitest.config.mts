import { defineConfig } from "vitest/config";

export default defineConfig({
	resolve: { alias: { "@": import.meta.dirname } },
	test: {
		include: ["**/*.test.ts"],
		setupFiles: ["test/support/setup.ts"],
		testTimeout: 60_000,
		hookTimeout: 60_000,
	},
});
