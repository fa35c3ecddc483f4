import { chromium } from "@playwright/test";
import type { Size } from "@/core/pages/geometry";
import { chromiumLaunchOptions } from "@/dev/chromium";

/** Prints through Chromium what a phone prints through its web view. The paper is in points. */
export async function printHtml(html: string, paper: Size): Promise<Buffer> {
	const browser = await chromium.launch(chromiumLaunchOptions());
	try {
		const page = await browser.newPage({
			javaScriptEnabled: false,
			offline: true,
		});
		await page.setContent(html);
		return await page.pdf({
			width: `${paper.width / 72}in`,
			height: `${paper.height / 72}in`,
		});
	} finally {
		await browser.close();
	}
}
