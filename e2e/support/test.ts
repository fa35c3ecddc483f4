import { test as base, expect } from "@playwright/test";
import { Phone } from "./phone";

export { expect };

export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
	phone: async ({ page, baseURL }, use) =>
		lendPhone(new Phone(page, baseURL), use),
	async secondPhone({ browser, baseURL }, use) {
		const context = await browser.newContext();
		await lendPhone(new Phone(await context.newPage(), baseURL), use);
		await context.close();
	},
});

async function lendPhone(phone, use) {
	await phone.watch();
	await use(phone);
	expect(phone.faults).toEqual([]);
}
