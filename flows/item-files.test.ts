import { expect, test } from "vitest";
import { appendMessage, readThread } from "@/db/chat-messages";
import { countItems } from "@/db/items";
import { createTestPhone } from "@/test/support/app";
import { captureCard } from "./contacts/capture-card";
import { deleteItem } from "./delete-item";

const PHOTO = "photo-of-a-card";
const addCard = (library) => captureCard(library, Buffer.from(PHOTO), "manual");

async function signedInPhone() {
	const phone = await createTestPhone();
	const app = await phone.launch();
	await app.signInAs("ada@example.com");
	return { phone, library: app.session().library };
}

test("killed at any step of adding or deleting a card, its photo is there only if its row is", async () => {
	const counts = [];
	for (let steps = 0; steps < 7; steps++) {
		const { phone, library } = await signedInPhone();
		// A killed app writes no rows either.
		const killable = (name) => async (work) => {
			if (phone.stepsLeft-- <= 0) throw new Error("Killed");
			return library.db[name](work);
		};
		const db = {
			...library.db,
			write: killable("write"),
			erase: killable("erase"),
		};
		phone.stepsLeft = steps;
		await addCard({ ...library, db })
			.then((id) => deleteItem({ ...library, db }, { kind: "contact", id }))
			.catch(() => undefined);

		const relaunched = (await phone.launch()).session().library;
		const { contact } = await relaunched.db.read(countItems);
		expect(phone.mentions(PHOTO)).toBe(contact === 1);
		counts.push(contact);
	}
	expect(counts.join("")).toBe("0001110");
});

test("a deleted item's details go from the assistant's answers too", async () => {
	const { phone, library } = await signedInPhone();
	const id = await addCard(library);
	const answer = (text, citedItemIds) =>
		library.db.write((orm) =>
			appendMessage(orm, {
				id: String(text.length),
				role: "assistant",
				status: "done",
				text,
				citedItemIds,
			}),
		);
	await answer("Amara Okafor: +44 20 7946 0123", ["other", id]);
	await answer("Jonas Brandt", ["other"]);

	await deleteItem(library, { kind: "contact", id });

	expect(phone.mentions("Okafor")).toBe(false);
	expect(await library.db.read(readThread)).toMatchObject([
		{ text: "", citedItemIds: ["other", id] },
		{ text: "Jonas Brandt" },
	]);
});
