import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { type DevAddresses, devAddresses } from "@/dev/addresses";
import { sampleAddress } from "@/dev/samples";
import { createSwitchboard, SWITCHES_KEY, type Switches } from "@/dev/switches";
import { strings as english } from "@/i18n/en";
import { photoOfCodes } from "./pictures";

/** The app in one browser page, with the things that a hand and a phone do to it. */
export class Phone {
	readonly page: Page;
	readonly addresses: DevAddresses;
	email = `${randomUUID().slice(0, 8)}@example.com`;
	/** What the app asked the phone to open. Nothing really opens. */
	readonly openedUrls: string[] = [];
	/** Console errors, uncaught errors and requests beyond loopback. Any of them fails the test. */
	readonly faults: string[] = [];
	private expectsFailedRequests = false;

	constructor(page: Page, baseUrl: string) {
		this.page = page;
		this.addresses = devAddresses("localhost", Number(new URL(baseUrl).port));
	}

	async watch() {
		const context = this.page.context();
		context.on("weberror", (error) =>
			this.faults.push(String(error.error().stack)),
		);
		context.on("console", (message) => {
			const isExpected =
				this.expectsFailedRequests &&
				message.text().startsWith("Failed to load resource");
			if (message.type() === "error" && !isExpected)
				this.faults.push(`${message.text()} ${message.location().url}`);
		});
		context.on("request", (request) => {
			if (
				!/^(data:|blob:|https?:\/\/(localhost|127\.0\.0\.1)[:/])/.test(
					request.url(),
				)
			)
				this.faults.push(`Request to ${request.url()}`);
		});
		await this.page.exposeFunction("recordOpenedUrl", (url) =>
			this.openedUrls.push(url),
		);
		await this.page.addInitScript(() => {
			const openPopup = window.open;
			window.open = (url, target, features) =>
				features === "noopener"
					? window.recordOpenedUrl(url)
					: openPopup(url, target, features);
		});
	}

	/** Chromium itself logs each refused or failed request as a console error. */
	expectFailedRequests() {
		this.expectsFailedRequests = true;
	}

	button(name: string | RegExp) {
		return this.page.getByRole("button", { name, exact: true });
	}

	choice(name: string | RegExp) {
		return this.page.getByRole("radio", { name, exact: true });
	}

	field(name: string | RegExp) {
		return this.page.getByRole("textbox", { name, exact: true });
	}

	tab(name: string) {
		return this.page.getByRole("tab", { name, exact: true });
	}

	text(text: string | RegExp) {
		return this.page
			.getByText(text)
			.and(this.page.locator(":visible:not([aria-hidden=true] *)"));
	}

	/** From a fresh install to the Scan tab, on a free trial. */
	async start() {
		await this.install();
		await this.signIn();
		await this.button(english.paywall.start_trial).click();
		await expect(this.tab(english.common.tabs.scan)).toBeVisible();
	}

	async install(languageName = "English") {
		await this.page.goto(this.addresses.appUrl);
		await this.choice(languageName).click();
	}

	async signIn({ sign_in: words } = english) {
		await this.button(words.with_email).click();
		await this.field(words.email_label).fill(this.email);
		await this.button(words.send_code).click();
		await this.field(words.code_label).waitFor();
		await this.field(words.code_label).fill(await this.mailedCode());
		await this.button(words.sign_in).click();
		await this.field(words.code_label).waitFor({ state: "detached" });
	}

	async scanPhotoOf(text: string, { camera, common } = english) {
		await this.pickPhotos(
			() => this.button(camera.from_photo).click(),
			await photoOfCodes([text]),
		);
		await expect(this.button(common.share)).toBeVisible();
	}

	async openLibrary(segment: string) {
		await this.tab("Library").click();
		await this.choice(segment).click();
	}

	/** Taps above the top sheet. */
	async closeSheet({ common } = english) {
		await this.page
			.getByRole("dialog")
			.last()
			.getByRole("button", { name: common.close, exact: true })
			.first()
			.click({ position: { x: 9, y: 9 } });
		await expect(this.page.getByRole("dialog")).toHaveCount(0);
	}

	async addToNewCollection(name: string) {
		await this.button("Add to collection").click();
		await this.button("New collection").click();
		await this.field("Collection name").fill(name);
		await this.button("Save").click();
		await this.button("Done").click();
	}

	async mailedCode() {
		const mails = await (
			await fetch(`${this.addresses.controlsUrl}/mail`)
		).json();
		return mails.find((mail) => mail.to === this.email).text.match(/\d{6}/)[0];
	}

	/** A shortcut past Settings, which also relaunches the app. */
	async relaunchIn(language: string) {
		await this.page.evaluate((code) => {
			const key = Object.keys(localStorage).find((name) =>
				name.startsWith("device"),
			);
			localStorage.setItem(
				key,
				localStorage
					.getItem(key)
					.replace(/"language":"\w+"/, `"language":"${code}"`),
			);
		}, language);
		await this.page.reload();
	}

	async switches() {
		const stored = await this.page.evaluate(
			(key) => localStorage.getItem(key),
			SWITCHES_KEY,
		);
		return createSwitchboard({ getItem: () => stored, setItem() {} }).read();
	}

	async setSwitches(changes: Partial<Switches>) {
		const switches = JSON.stringify({ ...(await this.switches()), ...changes });
		await this.page.evaluate(
			([key, value]) => localStorage.setItem(key, value),
			[SWITCHES_KEY, switches],
		);
	}

	/** Points the camera at a sample by name, at an image file's bytes, or at nothing. */
	async showCamera(picture: string | Buffer | null) {
		const cameraPicture = Buffer.isBuffer(picture)
			? await this.page.evaluate(
					async (base64) =>
						URL.createObjectURL(
							await (await fetch(`data:;base64,${base64}`)).blob(),
						),
					picture.toString("base64"),
				)
			: picture && sampleAddress(picture);
		await this.setSwitches({ cameraPicture: cameraPicture ?? "" });
		await this.page.waitForFunction(
			(wanted) =>
				!document.querySelector("video") ||
				document.body.dataset.cameraShows === wanted,
			cameraPicture ?? "",
		);
	}

	/** Answers the photo picker that `open` brings up. */
	async pickPhotos(open: () => Promise<unknown>, ...pictures: Buffer[]) {
		const [chooser] = await Promise.all([
			this.page.waitForEvent("filechooser"),
			open(),
		]);
		await chooser.setFiles(
			pictures.map((buffer, index) => ({
				name: `photo-${index + 1}.png`,
				mimeType: "image/png",
				buffer,
			})),
		);
	}

	/** The file that `share` hands to the share sheet. */
	async receiveShare(share: () => Promise<unknown>) {
		const [download] = await Promise.all([
			this.page.waitForEvent("download"),
			share(),
		]);
		return {
			name: download.suggestedFilename(),
			bytes: await readFile(await download.path()),
		};
	}

	async setOffline(offline: boolean) {
		this.expectFailedRequests();
		await this.page.context().setOffline(offline);
	}

	async leaveAndReturn() {
		for (const state of ["hidden", "visible"]) {
			await this.page.evaluate(async (value) => {
				Object.defineProperty(document, "visibilityState", {
					value,
					configurable: true,
				});
				document.dispatchEvent(new Event("visibilitychange"));
				await new Promise(requestAnimationFrame);
			}, state);
		}
	}

	async letSubscriptionLapse() {
		const { subscription } = await this.switches();
		await this.setSwitches({
			subscription: {
				...subscription,
				expiresAt: new Date(Date.now() - 1000).toISOString(),
			},
		});
		await this.leaveAndReturn();
	}
}
