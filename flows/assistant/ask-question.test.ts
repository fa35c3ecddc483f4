import { expect, onTestFinished, test, vi } from "vitest";
import { deleteThread, readThread } from "@/db/chat-messages";
import { deleteItemRow, insertItem } from "@/db/items";
import { createTestPhone } from "@/test/support/app";
import { scanRecord } from "@/test/support/records";
import { summariseNewest } from "./summarise";

async function start() {
	const phone = await createTestPhone();
	const app = await phone.launch();
	await app.signInAs("ada@example.com");
	const { library } = app.session();
	await library.db.write((orm) =>
		insertItem(orm, "scan", scanRecord("first", "Locker")),
	);
	return {
		phone,
		app,
		db: library.db,
		switches: phone.server.switches,
		thread: () => library.db.read(readThread),
		ask: (question) =>
			app.askQuestion(app.services, library, question, {
				locale: "en",
				weekStart: new Date(),
			}),
	};
}

test("an answer cites only what was sent, and outlives the item", async () => {
	const { ask, thread, switches, db } = await start();
	switches.answer = {
		text: "There.",
		citedItemIds: ["made-up", "first", "first"],
	};
	await ask({ text: "Where?" });
	expect((await thread())[1].citations).toMatchObject([
		{ item: { record: { raw: "Locker" } } },
	]);
	await db.erase((orm) => deleteItemRow(orm, { kind: "scan", id: "first" }));
	expect((await thread())[1].citations).toEqual([{ id: "first" }]);
});

test.each([
	["error", "busy", "busy"],
	["invalidReply", true, "invalid_reply"],
	["answer", { text: " ", citedItemIds: [] }, "invalid_reply"],
])(
	"with the server's %s switch on, the question fails and can be asked again",
	async (name, value, code) => {
		const { ask, thread, switches } = await start();
		switches[name] = value;
		await expect(ask({ text: "Where?" })).rejects.toMatchObject({ code });
		const [failed] = await thread();
		expect(failed.status).toBe("failed");

		delete switches[name];
		await ask(failed);
		expect(await thread()).toMatchObject([
			{ text: "Where?", status: "done" },
			{ text: "It is Locker.", citedItemIds: ["first"] },
		]);
	},
);

test("a server that never answers is given 20 s", async () => {
	const { ask, thread, switches, app } = await start();
	const { backend } = app.services;
	const send = vi.fn((request, token) =>
		backend.send({ ...request, timeoutMs: 20 }, token),
	);
	app.services.backend = { send };
	switches.delay = new Promise(() => {});
	await expect(ask({ text: "Where?" })).rejects.toMatchObject({
		code: "timeout",
	});
	expect(send.mock.calls[0][0].timeoutMs).toBe(20_000);
	expect(await thread()).toMatchObject([{ status: "failed" }]);
});

test("a question cut off by a kill is failed at the next launch", async () => {
	const { ask, phone, app } = await start();
	const send = vi.fn(() => new Promise(() => {}));
	app.services.backend = { send };
	ask({ text: "Where?" });
	await expect.poll(() => send).toHaveBeenCalled();
	const { library } = (await phone.launch()).session();
	expect(await library.db.read(readThread)).toMatchObject([
		{ text: "Where?", status: "failed" },
	]);
});

test("a thread cleared while a slow answer is on its way stays empty, and leaves no trace", async () => {
	const { ask, thread, switches, db, phone } = await start();
	let answer = () => {};
	switches.delay = new Promise((resolve) => {
		answer = resolve;
	});
	await ask({
		text: "Zebrafinch?",
		onSaved: () => db.erase(deleteThread).then(answer),
	});
	expect(await thread()).toEqual([]);
	expect(phone.mentions("Zebrafinch")).toBe(false);
});

test("the thread keeps its newest 100 messages", async () => {
	const { ask, thread } = await start();
	for (let number = 1; number <= 52; number++)
		await ask({ text: `Question ${number}` });
	const messages = await thread();
	expect(messages).toHaveLength(100);
	expect([messages[0].text, messages[98].text]).toEqual([
		"Question 3",
		"Question 52",
	]);
});

test("the newest 200 items are summarised, dated by the phone's clock", async () => {
	vi.stubEnv("TZ", "Asia/Tokyo");
	onTestFinished(vi.unstubAllEnvs);
	const { db } = await start();
	await db.write(async (orm) => {
		for (let number = 1; number <= 210; number++)
			await insertItem(
				orm,
				"scan",
				scanRecord(
					`${number}`,
					"Old",
					new Date(Date.UTC(2020, 0, 1, 20, 0, number)),
				),
			);
	});
	const summaries = await db.read(summariseNewest);
	expect(summaries).toHaveLength(200);
	expect([summaries[0], summaries[199]]).toMatchObject([
		{ id: "first" },
		{ id: "12", day: "2020-01-02" },
	]);
});
