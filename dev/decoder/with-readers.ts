import path from "node:path";
import { chromium } from "@playwright/test";
import { build } from "esbuild";
import { chromiumLaunchOptions } from "@/dev/chromium";
import type * as Page from "./page";

declare const readers: typeof Page;

export type Readers = {
	[Name in keyof typeof Page]: (
		file: string,
	) => ReturnType<(typeof Page)[Name]>;
};

/** Opens the decoder's page in Chromium for as long as `use` runs. */
export async function withReaders<Result>(
	use: (readers: Readers) => Promise<Result>,
): Promise<Result> {
	const { outputFiles } = await build({
		entryPoints: [path.join(__dirname, "page.ts")],
		bundle: true,
		globalName: "readers",
		write: false,
	});
	const browser = await chromium.launch(chromiumLaunchOptions());
	try {
		const page = await browser.newPage();
		await page.setContent('<input type="file">');
		await page.addScriptTag({ content: outputFiles[0].text });
		return await use({
			async quadrel(file) {
				await page.setInputFiles("input", file);
				return page.evaluate(() => readers.quadrel());
			},
			async plainZxing(file) {
				await page.setInputFiles("input", file);
				return page.evaluate(() => readers.plainZxing());
			},
		});
	} finally {
		await browser.close();
	}
}
