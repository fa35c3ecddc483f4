import { strings as arabic } from "@/i18n/ar";
import { expect, test } from "./support/test";

const DAY_MS = 24 * 60 * 60 * 1000;

test("acceptance 1: a fresh install in Arabic is right to left", async ({
	phone,
	page,
}) => {
	await phone.install("العربية");
	await expect(phone.button(arabic.sign_in.with_apple)).toBeVisible();
	expect((await phone.button("العربية").boundingBox()).x).toBeLessThan(50);
	await phone.signIn(arabic);
	await phone.button(arabic.paywall.start_trial).click();

	const { scan, profile } = arabic.common.tabs;
	await phone.tab(profile).click();
	await expect(phone.text(arabic.profile.achievements)).toBeVisible();
	expect((await phone.tab(scan).boundingBox()).x).toBeGreaterThan(
		(await phone.tab(profile).boundingBox()).x,
	);

	await phone.button(arabic.settings.title).click();
	await phone.button(new RegExp(arabic.settings.language)).click();
	await phone.choice("English").click();
	await expect(phone.text(phone.email)).toBeVisible();
	await page.reload();
	expect((await phone.tab("Scan").boundingBox()).x).toBeLessThan(50);
});

test("Apple and Google sign in to separate accounts, even with one address", async ({
	phone,
	page,
}) => {
	await phone.install();
	const accountIds = [];
	for (const provider of ["Apple", "Google"]) {
		const [popup] = await Promise.all([
			page.waitForEvent("popup"),
			phone.button(`Continue with ${provider}`).click(),
		]);
		await popup.getByLabel("Email").fill(phone.email);
		const [reply] = await Promise.all([
			page.waitForResponse(
				(response) =>
					response.url().endsWith("/auth/session") &&
					response.request().method() === "POST",
			),
			popup.getByRole("button", { name: "Continue" }).click(),
		]);
		accountIds.push((await reply.json()).user.id);
		await phone.button("Sign out").click();
	}
	expect(accountIds[0]).not.toBe(accountIds[1]);
});

test("signing in explains an unreachable server, a bad address and a wrong code", async ({
	phone,
	page,
}) => {
	phone.expectFailedRequests();
	await page.route("**/auth/methods", (route) => route.abort(), { times: 1 });
	await phone.install();
	await expect(phone.text("The server can’t be reached")).toBeVisible();
	await phone.button("Retry").click();

	await phone.button("Continue with email").click();
	await phone.field("Email address").fill("amara");
	await phone.button("Send code").click();
	await expect(phone.text("Enter an address like")).toBeVisible();
	await phone.field("Email address").fill(` ${phone.email.toUpperCase()} `);
	await phone.text("We’ll email you a code").click();
	await expect(phone.field("Email address")).not.toBeFocused();
	await phone.button("Send code").click();

	await expect(phone.field("Sign-in code")).toBeVisible();
	const code = await phone.mailedCode();
	await phone
		.field("Sign-in code")
		.fill(code === "000000" ? "000001" : "000000");
	await phone.button("Sign in").click();
	await expect(phone.text("That code is wrong or has expired")).toBeVisible();
	await phone
		.field("Sign-in code")
		.fill(code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]));
	await phone.button("Sign in").click();
	await expect(phone.button("Start free trial")).toBeVisible();
});

test("the paywall is the only way in, and follows the store", async ({
	phone,
	page,
}) => {
	await phone.install();
	await phone.setSwitches({ storeDown: true });
	await phone.signIn();
	await page.goto("/home/library");
	await expect(phone.text("The store can’t be reached")).toBeVisible();
	await expect(page.getByRole("tab")).toHaveCount(0);

	await phone.setSwitches({ storeDown: false, purchaseOutcome: "failed" });
	await phone.button("Retry").click();
	await expect(phone.choice(/Yearly.*7 days free.*\$29\.99/)).toBeChecked();
	await phone.button("Start free trial").click();
	await expect(page.getByRole("alert")).toContainText(
		"The purchase didn’t go through",
	);
	await phone.setSwitches({ purchaseOutcome: "cancelled" });
	await phone.button("Start free trial").click();
	await expect(page.getByRole("alert")).toHaveCount(0);
	await phone.setSwitches({ purchaseOutcome: "purchased" });
	await phone.button("Start free trial").click();
	await expect(phone.tab("Scan")).toBeVisible();

	await phone.letSubscriptionLapse();
	await phone.choice(/Monthly.*\$4\.99/).click();
	await expect(phone.text("days free")).toHaveCount(0);
	await phone.button("Subscribe").click();
	await expect(phone.tab("Scan")).toBeVisible();
});

test("offline, the entitlement holds until three days past its expiry", async ({
	phone,
	page,
}) => {
	await phone.start();
	phone.expectFailedRequests();
	await page.route(`${phone.addresses.serverUrl}/**`, (route) => route.abort());
	await page.clock.setSystemTime(Date.now() + 9.9 * DAY_MS);
	await Promise.all([
		page.waitForEvent("requestfailed", (request) =>
			request.url().endsWith("/me"),
		),
		page.reload(),
	]);
	await expect(phone.tab("Scan")).toBeVisible();
	await page.clock.setSystemTime(Date.now() + 10.1 * DAY_MS);
	await phone.leaveAndReturn();
	await expect(phone.button("Subscribe")).toBeVisible();
});

test("a library survives signing out, and another account never sees it", async ({
	phone,
}) => {
	async function switchAccount(email) {
		await phone.tab("Profile").click();
		await phone.button("Settings").click();
		await phone.button(/Sign out/).click();
		phone.email = email;
		await phone.signIn();
		await phone.tab("Library").click();
		await phone.choice("Collections").click();
	}
	const firstEmail = phone.email;
	await phone.start();
	await phone.tab("Library").click();
	await phone.choice("Collections").click();
	await phone.button("New collection").click();
	await phone.field("Collection name").fill("Private");
	await phone.button("Save").click();
	await expect(phone.button(/Private/)).toBeVisible();

	await switchAccount(`other-${firstEmail}`);
	await expect(phone.text("No collections yet")).toBeVisible();
	await switchAccount(firstEmail);
	await expect(phone.button(/Private/)).toBeVisible();
});
