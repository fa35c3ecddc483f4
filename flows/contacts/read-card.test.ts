import { expect, test } from "vitest";
import { EMPTY_CONTACT } from "@/core/contacts/fields";
import { insertContact } from "@/db/contacts";
import { countItems, findItem } from "@/db/items";
import { createTestPhone } from "@/test/support/app";
import { FIXED_CONTACT } from "@/test/support/stand-in-server";
import { deleteItem } from "../delete-item";
import { saveContact, saveToAddressBook } from "./save-contact";

async function pendingCard() {
	const phone = await createTestPhone();
	const app = await phone.launch();
	await app.signInAs("owner@example.com");
	const { library } = app.session();
	await library.files.write("contacts/card/card.jpg", Buffer.from("picture"));
	await library.db.write((orm) =>
		insertContact(orm, {
			...EMPTY_CONTACT,
			id: "card",
			cardImagePath: "contacts/card/card.jpg",
			extraction: "pending",
		}),
	);
	const read = (services = app.services) =>
		app.readCard(services, library, "card", "en");
	// `meanwhile` happens between the server's answer and its arrival.
	const readWhile = (meanwhile) =>
		read({
			...app.services,
			backend: {
				send: (...args) =>
					app.services.backend.send(...args).finally(meanwhile),
			},
		});
	return {
		app,
		library,
		switches: phone.server.switches,
		read,
		readWhile,
		stored: () => library.db.read((orm) => findItem(orm, "contact", "card")),
	};
}

test.each([
	[{}, "done"],
	[{ invalidReply: true }, "failed"],
	[{ error: "ai_failed" }, "failed"],
	[{ error: "busy" }, "pending"],
	[{ loseReplies: true }, "pending"],
])("a server with %j leaves the card %s", async (changes, extraction) => {
	const { switches, read, stored } = await pendingCard();
	Object.assign(switches, changes);
	await read().catch(() => undefined);
	expect(await stored()).toMatchObject({
		...(extraction === "done" ? FIXED_CONTACT : EMPTY_CONTACT),
		extraction,
	});
});

test("a server that never answers marks the card failed", async () => {
	const { switches, read, stored } = await pendingCard();
	switches.delay = new Promise(() => undefined);
	await read();
	expect(await stored()).toMatchObject({
		...EMPTY_CONTACT,
		extraction: "failed",
	});
});

test("a late reply fills only untouched fields", async () => {
	const { library, readWhile, stored } = await pendingCard();
	await readWhile(() =>
		saveContact(library, "card", {
			...EMPTY_CONTACT,
			name: "Typed",
			phones: ["12345"],
		}),
	);
	expect(await stored()).toMatchObject({
		...FIXED_CONTACT,
		name: "Typed",
		phones: ["12345"],
		extraction: "done",
	});
});

test("a reply after deletion is dropped", async () => {
	const { library, readWhile, stored } = await pendingCard();
	await readWhile(() => deleteItem(library, { kind: "contact", id: "card" }));
	expect(await stored()).toBeNull();
});

test("a reply after a change of account is dropped", async () => {
	const { app, readWhile } = await pendingCard();
	await expect(
		readWhile(() => app.signInAs("other@example.com")),
	).rejects.toMatchObject({ code: "library_closed" });
	expect(await app.session().library.db.read(countItems)).toMatchObject({
		contact: 0,
	});
});

test("the address book gets one copy, even after a failed try", async () => {
	const { library, read } = await pendingCard();
	await read();
	const added = [];
	const book = {
		requestAccess: async () => true,
		add: async (entry) => added.push(entry),
	};
	await expect(
		saveToAddressBook(
			{ ...book, add: () => Promise.reject(new Error("No")) },
			library,
			"card",
		),
	).rejects.toThrow();
	await saveToAddressBook(book, library, "card");
	await saveToAddressBook(book, library, "card");
	expect(added).toMatchObject([{ givenName: "Amara", familyName: "Okafor" }]);
});
