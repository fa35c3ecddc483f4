import type { Printer } from "@/services/printer/printer";
import { addresses } from "./page-state";

/** Has the dev backend print the same HTML through Chromium. */
export const browserPrinter: Printer = {
	async print(html, paper) {
		const response = await fetch(`${addresses.controlsUrl}/print`, {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ html, paper }),
		});
		if (!response.ok) throw new Error(await response.text());
		return URL.createObjectURL(await response.blob());
	},
};
