import { expect, test } from "vitest";
import {
	addToCollection,
	collectionIdsOf,
	createCollection,
} from "@/db/collections";
import { listItems } from "@/db/items";
import { useShownScan } from "@/stores/shown-scan";
import { openTestLibrary } from "@/test/support/library";
import { deleteShownScan, openScan } from "./manage-scan";
import { recordScans } from "./record-scans";

const record = (library, ...texts) =>
	recordScans(
		library,
		texts.map((raw) => ({ symbology: "qr", raw })),
		"photo",
	);

test("a scan is found by what its preview shows, and never by its password", async () => {
	const { library } = await openTestLibrary();
	await record(
		library,
		"WIFI:S:Home\\;Net;P:hunter2;;",
		"https://a.example/caf%C3%A9",
		"BEGIN:VCARD\nFN;QUOTED-PRINTABLE:Zo=C3=AB\nTEL:555-0100",
	);
	const kindsFor = async (search) =>
		(
			await library.db.read((orm) =>
				listItems(orm, "scan", { search }, { size: 9 }),
			)
		).map(({ kind }) => kind);

	expect(await kindsFor("home;net")).toEqual(["wifi"]);
	expect(await kindsFor("café")).toEqual(["url"]);
	expect(await kindsFor("zoe 5550100")).toEqual(["vcard"]);
	expect(await kindsFor("hunter")).toEqual([]);
});

test("Undo brings a scan back whole, and into its collections", async () => {
	const { library } = await openTestLibrary();
	const [scan] = await record(library, "before\0after");
	const work = await library.db.write((orm) => createCollection(orm, "Work"));
	await library.db.write((orm) =>
		addToCollection(orm, work, { kind: "scan", id: scan.id }),
	);

	const undo = await deleteShownScan(library, scan);
	expect(await openScan(library, scan.id)).toBe(false);
	await undo();
	await openScan(library, scan.id);
	expect(useShownScan.getState().scan).toEqual(scan);
	expect(await library.db.read((orm) => collectionIdsOf(orm, scan.id))).toEqual(
		[work],
	);
});
