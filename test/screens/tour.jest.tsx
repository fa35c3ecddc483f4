import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import {
	act,
	configure,
	fireEvent,
	render,
	screen,
} from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/app/app";
import { queryClient } from "@/config/query-client";
import { insertItem } from "@/db/items";
import { createNodeFiles, nodeSqlite } from "@/dev/node-storage";
import {
	DEFAULT_PREFERENCES,
	writeAccountSettings,
} from "@/stores/account-settings";
import { useDevice } from "@/stores/device";
import { setSession, signedInSession } from "@/stores/session";
import { insertDocumentAndDraft, scanRecord } from "../support/records";

configure({ asyncUtilTimeout: 20_000 });
const folder = mkdtempSync(path.join(tmpdir(), "quadrel-"));
afterAll(() => {
	queryClient.clear();
	rmSync(folder, { recursive: true });
});

const user = {
	id: "account",
	providerId: "email:a",
	email: "amara@example.com",
	locale: "en",
	entitlement: "none",
	entitlementExpiresAt: null,
};
const services = {
	backend: {
		url: "https://server.example",
		async send(request) {
			if (request.path === "/ai/ask")
				return {
					text: "Nobody does.",
					citedItemIds: [request.body.items[0].id],
				};
			if (request.path === "/me/entitlement") user.entitlement = "trial";
			return {
				methods: ["apple", "google", "email"],
				token: "token",
				user: { ...user },
			};
		},
	},
	billing: {
		getPlans: async () => [{ id: "yearly", price: "$29.99", trialDays: 7 }],
		getEntitlement: async () => null,
		purchase: async () => ({ outcome: "purchased", proof: "proof" }),
	},
	direction: { async apply() {} },
	files: createNodeFiles(folder),
	keychain: { async read() {}, async write() {}, async clear() {} },
	photos: { isBlocked: async () => false },
	sqlite: nodeSqlite,
};

const see = async (text) => (await screen.findAllByText(text)).at(-1);
const labelled = async (label) =>
	(await screen.findAllByLabelText(label)).at(-1);
const fire = (element, ...event) =>
	act(async () => void fireEvent(element, ...event));
const tap = async (text) => fire(await see(text), "press");
const tapLabelled = async (label) => fire(await labelled(label), "press");
const type = async (label, text) =>
	fire(await labelled(label), "changeText", text);

test("every screen renders, from the first launch to deleting the account", async () => {
	render(<App services={services} />);
	await tap("English");
	await tap("Continue with email");
	await type("Email address", user.email);
	await tap("Send code");
	await type("Sign-in code", "123456");
	await tap("Sign in");
	await tap("Start free trial");

	await see("From photo");
	await tap("Card");
	await tapLabelled("Add by hand");
	await type("Name", "Jonas Brandt");
	await tap("Save");
	await see("Contact saved");

	await act(() =>
		signedInSession().library.db.write((orm) =>
			insertItem(orm, "scan", scanRecord("scan", "http://example.test/a")),
		),
	);
	await tapLabelled("Library");
	await tap("example.test");
	await see("Not encrypted");
	await tap("Add to collection");
	await tap("New collection");
	await type("Collection name", "Work");
	await tap("Save");
	await tap("Done");
	await tap("Delete");

	await act(() => signedInSession().library.db.write(insertDocumentAndDraft));
	await tap("Documents");
	await tap("Lease");
	await see("Share PDF");
	await tapLabelled("Back");
	await tapLabelled("Scan");
	await tap("Code");
	await tap("Unsaved document");
	await tapLabelled("Page 1");
	await tap("Adjust corners");
	await see("Whole photo");
	await tapLabelled(/^(Close|Cancel)$/);
	await tapLabelled("Back");

	await tapLabelled("Library");
	await tap("Contacts");
	await tap("Jonas Brandt");
	await see("Save to phone contacts");
	await tapLabelled("Back");
	await tap("Collections");
	await tap("Work");
	await tap("Add items");
	await tap("Done");
	await tapLabelled("Back");

	await tapLabelled("Create");
	await tap("Joins a network");
	await type("Network name (SSID)", "Home;Net");
	expect(await labelled("Password")).toHaveProp(
		"keyboardType",
		{ ios: "ascii-capable", android: "visible-password" }[Platform.OS],
	);
	await tap("None");
	await tap("Next");
	await tapLabelled("Pick the foreground colour");
	await tap("Done");
	await tap("Save");
	await see("Save to photos");
	await tapLabelled("Back");

	await tapLabelled("Assistant");
	await tap("Who works at a bank?");
	await tap("Allow");
	await see("Nobody does.");

	await tapLabelled("Profile");
	await see("First scan");
	await tapLabelled("Settings");
	await tap("Delete account");
	await see("Export everything first");
	await tapLabelled("Delete account");
	await tap("Delete for good");
	expect(await see(/Your account and its data are deleted/)).toBeOnTheScreen();
});

test("a failed launch offers Retry, and a paywall with no store says so", async () => {
	user.entitlement = "none";
	writeAccountSettings({ user, preferences: DEFAULT_PREFERENCES });
	useDevice.setState({ language: "en", signedInAccountId: user.id });
	setSession({ status: "starting" });
	const read = jest
		.fn()
		.mockRejectedValueOnce(new Error("The keychain is locked"))
		.mockResolvedValue("token");
	// React logs each error that a boundary catches.
	jest.spyOn(console, "error").mockImplementation();

	render(<App services={{ ...services, billing: null, keychain: { read } }} />);
	await see("Something went wrong");
	await tap("Retry");
	expect(await see("No store is connected")).toBeOnTheScreen();
});
