import { type Browser, chromium } from "@playwright/test";
import pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import {
	apiOf,
	startTestBackend,
	type TestBackend,
} from "@/dev/backend/test-backend";
import { chromiumLaunchOptions } from "@/dev/chromium";

let backend: TestBackend;
let browser: Browser;
beforeAll(async () => {
	[backend, browser] = await Promise.all([
		startTestBackend(),
		chromium.launch(chromiumLaunchOptions()),
	]);
});
afterAll(() => Promise.all([backend.stop(), browser.close()]));

const everyTable = async () =>
	(
		await backend.sql("select schema_to_xml('public', true, false, '') as dump")
	)[0].dump;
const personalCounters = () =>
	backend.sql(
		"select key from rate_limits where key not like '%PER_IP%' order by key",
	);

test("deletion leaves nothing that names the account, and touches no other", async () => {
	const bystander = await backend.signInSubscriber();
	const countersBefore = await personalCounters();
	const email = "canary@example.test";
	const [phone, secondPhone] = [
		await backend.signInSubscriber(email),
		await backend.signIn(email),
	];
	await backend.requestCode(email);
	expect(await everyTable()).toContain(email);

	expect((await phone.api.delete("/me")).status).toBe(204);
	expect((await everyTable()) + backend.log()).not.toMatch(
		new RegExp(`canary|${phone.user.id}|127\\.0\\.0\\.1`),
	);
	expect(await personalCounters()).toEqual(countersBefore);
	expect(await backend.sql("select * from email_codes")).toEqual([]);
	expect((await bystander.api.get("/me")).data.user.entitlement).toBe("active");

	const again = await backend.signIn(email);
	expect(again.user.id).not.toBe(phone.user.id);
	for (const { status, data } of [
		await phone.api.delete("/me"),
		await secondPhone.api.get("/me"),
	]) {
		expect([status, data.error.code]).toEqual([401, "account_deleted"]);
	}
	expect((await again.api.get("/me")).data.user.entitlement).toBe("none");
});

test("two requests at once both succeed", async () => {
	const { api, user } = await backend.signIn();
	const holder = new pg.Client(backend.databaseUrl);
	await holder.connect();
	await holder.query(
		`begin; select from users where id = '${user.id}' for update`,
	);
	const replies = Promise.all([api.delete("/me"), api.delete("/me")]);
	await expect
		.poll(
			() =>
				backend.sql(
					"select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
				),
			{ timeout: 4000 },
		)
		.toHaveLength(2);
	await holder.end();
	expect((await replies).map((reply) => reply.status)).toEqual([204, 204]);
});

test("a deletion that fails midway removes nothing, and logs no address", async () => {
	const { api } = await backend.signInSubscriber("midway@example.test");
	await backend.sql("alter table sign_in_tokens rename to hidden");
	const { data } = await api.delete("/me");
	await backend.sql("alter table hidden rename to sign_in_tokens");
	expect(data.error.code).toBe("internal");
	expect((await api.get("/me")).data.user.entitlement).toBe("active");
	expect(backend.log()).toContain("42P01");
	expect(backend.log()).not.toContain("midway");
});

async function openPage() {
	const page = await browser.newPage();
	await page.goto(`${backend.serverUrl}/delete-account`);
	const submit = async (label, text, name = "Continue") => {
		await page.getByLabel(label).fill(text);
		await page.getByRole("button", { name }).click();
	};
	return { page, submit };
}

test("the web page deletes after an e-mail sign-in and a confirmation", async () => {
	const { api } = await backend.signIn("web@example.test");
	const { page, submit } = await openPage();
	await submit("Email", '"><b>web', "Send code");
	await page.getByText("Enter an address like").waitFor();
	expect(await page.getByLabel("Email").inputValue()).toBe('"><b>web');
	await submit("Email", "Web@example.test", "Send code");
	await submit("Code", "12");
	await page.getByText("The code has 6 digits.").waitFor();
	await submit("Code", (await backend.inbox())[0].text.match(/\d{6}/)[0]);
	await page.getByText("Delete this account?").waitFor();
	expect((await api.get("/me")).status).toBe(200);
	const token = await page.locator("[name=token]").first().inputValue();
	expect((await apiOf(backend.serverUrl, token).get("/me")).status).toBe(401);
	await page.getByRole("button", { name: "Delete account" }).click();
	await page.getByText("Your account is deleted").waitFor();
	expect((await api.get("/me")).data.error.code).toBe("account_deleted");
	expect(
		await backend.sql(
			"select 1 from sessions where expires_at < now() + interval '15 minutes'",
		),
	).toHaveLength(1);
});

test.each(["Apple", "Google"])(
	"signing in to the web page with %s creates no account",
	async (provider) => {
		const { page, submit } = await openPage();
		await page.getByText(`Continue with ${provider}`).click();
		await page.getByText(`Sign in with ${provider}`).waitFor();
		await submit("Email", "stranger@example.test");
		await page.getByText("No account found").waitFor();
		expect(await everyTable()).not.toContain("stranger");
	},
);
