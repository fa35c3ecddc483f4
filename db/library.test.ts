import { expect, test, vi } from "vitest";
import { EMPTY_CONTACT } from "@/core/contacts/fields";
import { saveContact } from "@/flows/contacts/save-contact";
import { deleteItem } from "@/flows/delete-item";
import { folderMentions } from "@/test/support/app";
import { openTestLibrary } from "@/test/support/library";
import { scanRecord } from "@/test/support/records";
import {
	addToCollection,
	createCollection,
	deleteCollection,
	listCollectionItems,
	listCollections,
} from "./collections";
import { findLikelyDuplicate } from "./contacts";
import { countItems, insertItem, listItems } from "./items";
import { readStatistics } from "./statistics";

async function libraryWith(...records) {
	const opened = await openTestLibrary();
	for (const record of records)
		await opened.library.db.write((orm) => insertItem(orm, "scan", record));
	return { ...opened, db: opened.library.db };
}

test.each([
	["Crème Brûlée", "BRULE"],
	["Große Straße", "strasse"],
	["IŞILTI İzmir", "ışıltı izm"],
	["مُحَمَّد أحمد", "محمد احمد"],
	["ज़िला कार्यालय", "जिला"],
	["東京タワー", "ﾀﾜｰ"],
	["サクラ商事", "さくら"],
	["한빛은행", "은행"],
	["深圳电子", "电"],
	["Room ١٢", "room 12"],
	["100% pure", "%"],
	["snake_case", "_"],
	["O’Brien", "o'b"],
])("%s is found by %s, and nothing else is", async (raw, search) => {
	const { db } = await libraryWith(
		scanRecord("wanted", raw),
		scanRecord("other", "plain words"),
	);
	expect(
		await db.read((orm) => listItems(orm, "scan", { search }, { size: 9 })),
	).toMatchObject([{ id: "wanted" }]);
});

test("pages neither skip nor repeat items saved in the same millisecond", async () => {
	const { db } = await libraryWith(
		...[..."abcde"].map((id) => scanRecord(id, "text\0more", new Date(0))),
	);
	const first = await db.read((orm) => listItems(orm, "scan", {}, { size: 3 }));
	const second = await db.read((orm) =>
		listItems(orm, "scan", {}, { size: 3, after: first[2] }),
	);
	expect([...first, ...second].map((scan) => scan.id).join("")).toBe("edcba");
	expect(first[0].raw).toBe("text\0more");
});

test("a deleted item leaves its collections, and no trace in any file", async () => {
	const { library, db, folder } = await libraryWith(scanRecord("kept", "kept"));
	const item = { kind: "contact", id: "secret" };
	await saveContact(library, item.id, { ...EMPTY_CONTACT, name: "canary" });
	await library.files.write("contacts/secret/card.jpg", Buffer.from("canary"));
	const work = await db.write((orm) => createCollection(orm, "Work"));
	for (const member of [item, item, { kind: "scan", id: "kept" }])
		await db.write((orm) => addToCollection(orm, work, member));
	expect(
		await db.read((orm) => listCollectionItems(orm, work, { size: 9 })),
	).toHaveLength(2);
	expect(folderMentions(folder, "canary")).toBe(true);

	await deleteItem(library, item);
	expect(folderMentions(folder, "canary")).toBe(false);
	expect(await db.read(listCollections)).toMatchObject([{ itemCount: 1 }]);
	await db.erase((orm) => deleteCollection(orm, work));
	expect(await db.read(countItems)).toMatchObject({ scan: 1 });
});

test("a likely duplicate shares an address or a number, however it is spelt", async () => {
	const { library, db } = await libraryWith();
	await saveContact(library, "first", {
		...EMPTY_CONTACT,
		name: "Ana",
		phones: ["+44 20 7946 0123"],
		emails: ["Ana@faro.example"],
	});
	const find = (fields, id = "new") =>
		db.read((orm) =>
			findLikelyDuplicate(orm, id, { ...EMPTY_CONTACT, ...fields }),
		);
	expect(await find({ phones: ["(020) 7946-0123"] })).toMatchObject({
		id: "first",
	});
	expect(await find({ emails: ["ana@FARO.example"] })).toMatchObject({
		id: "first",
	});
	expect(await find({ emails: ["na@faro.example"] })).toBeNull();
	expect(await find({ emails: ["ana@faro.example"] }, "first")).toBeNull();
});

test.each(["America/New_York", "Pacific/Kiritimati", "Asia/Kolkata"])(
	"in %s a streak counts local days across a clock change, and stays unlocked",
	async (zone) => {
		vi.stubEnv("TZ", zone);
		const days = [11, 12, 13, 14, 15, 16, 17];
		const { library, db } = await libraryWith(
			...days.map((day) =>
				scanRecord(
					`${day}`,
					"text",
					day % 2
						? new Date(2027, 2, day, 0, 1)
						: new Date(2027, 2, day, 23, 59),
				),
			),
		);
		const on = (day) =>
			db.read((orm) =>
				readStatistics(orm, new Date(2027, 2, day, 12), new Date(2027, 2, 15)),
			);
		vi.stubEnv("TZ", "Europe/Berlin");
		expect(await on(18)).toMatchObject({ streak: 7, scansThisWeek: 3 });
		expect(await on(19)).toMatchObject({ streak: 0 });

		for (const day of days)
			await deleteItem(library, { kind: "scan", id: `${day}` });
		const unlocked = (await on(19)).achievements.filter(
			(achievement) => achievement.unlockedAt,
		);
		expect(unlocked.map((achievement) => achievement.key)).toEqual([
			"first_scan",
			"week_streak",
		]);
	},
);
