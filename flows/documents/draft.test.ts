import sharp from "sharp";
import { expect, test } from "vitest";
import { PAPERS } from "@/core/pages/paper";
import { readDraft } from "@/db/drafts";
import { findItem } from "@/db/items";
import { loadHeadlessSkia } from "@/dev/pages/headless-skia";
import { createDarkroom } from "@/services/pages/darkroom";
import { openTestLibrary } from "@/test/support/library";
import { childUri } from "@/utils/uri";
import { addPage, discardDraft, removePage } from "./draft";
import { saveDocument } from "./save-document";

async function draftOf(count) {
	const { library, files } = await openTestLibrary();
	const bench = {
		library,
		files,
		darkroom: createDarkroom(await loadHeadlessSkia()),
	};
	const photo = await sharp({
		create: { width: 30, height: 40, channels: 3, background: "white" },
	})
		.jpeg()
		.toBuffer();
	const ids = [];
	while (ids.length < count) ids.push((await addPage(bench, photo)).id);
	return {
		bench,
		photo,
		ids,
		order: async () =>
			(await library.db.read(readDraft)).pages.map((page) => page.id),
		namesIn: (folder) => files.list(library.files.uri(folder)),
	};
}

test("a full draft refuses another page, but takes a retake", async () => {
	const { bench, photo, ids, order, namesIn } = await draftOf(50);
	await expect(addPage(bench, photo)).rejects.toThrow("document_full");
	ids[7] = (await addPage(bench, photo, ids[7])).id;
	expect(await order()).toEqual(ids);
	expect(await namesIn("draft")).toHaveLength(50);
});

test("Undo puts a page back in its place, and discarding leaves no file", async () => {
	const { bench, ids, order, namesIn } = await draftOf(3);
	const undo = await removePage(bench.library, ids[1]);
	expect(await order()).toEqual([ids[0], ids[2]]);
	await undo();
	expect(await order()).toEqual(ids);
	await discardDraft(bench.library);
	expect([await order(), await namesIn("draft")]).toEqual([[], []]);
});

test("a failed print keeps the draft, and the next save clears it", async () => {
	const { bench, ids, order, namesIn } = await draftOf(2);
	const saveWith = (print) =>
		saveDocument(
			{ ...bench, printer: { print } },
			{ title: "Lease", paper: PAPERS.a4, onProgress() {} },
		);
	await expect(
		saveWith(() => Promise.reject(new Error("no memory"))),
	).rejects.toThrow("no memory");
	expect([await order(), await namesIn("documents")]).toEqual([ids, []]);

	const printed = childUri(bench.files.cacheRoot, "printed.pdf");
	const id = await saveWith((html) =>
		bench.files.write(printed, html).then(() => printed),
	);
	expect(
		await bench.library.db.read((orm) => findItem(orm, "document", id)),
	).toMatchObject({ title: "Lease", pageCount: 2 });
	expect([
		await order(),
		await namesIn("draft"),
		await bench.files.size(printed),
	]).toEqual([[], [], null]);
});
