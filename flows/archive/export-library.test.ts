import { randomBytes } from "node:crypto";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { scans } from "@/db/schema";
import { readCsv } from "@/test/support/contact-readers";
import { openTestLibrary } from "@/test/support/library";
import { insertDocumentAndDraft, scanRecord } from "@/test/support/records";
import { exportLibrary } from "./export-library";

test("the zip holds every record and file, across pages and chunks", async () => {
	const { library, files } = await openTestLibrary();
	const pdf = randomBytes(1_300_000);
	await library.files.write("documents/lease/lease.pdf", pdf);
	await library.db.write(insertDocumentAndDraft);
	await library.db.write((orm) =>
		orm
			.insert(scans)
			.values(
				Array.from({ length: 1200 }, (_, index) =>
					scanRecord(`${index}`, `=scan ${index}`),
				),
			),
	);

	const shared = [];
	const progress = [];
	await exportLibrary(
		{
			files,
			sharing: { shareFile: async (uri) => shared.push(await files.read(uri)) },
		},
		library,
		(fraction) => progress.push(fraction),
	);

	const entries = unzipSync(shared[0]);
	const records = JSON.parse(strFromU8(entries["library.json"]));
	expect(records).toMatchObject({
		version: 1,
		documents: [{ pdfPath: "documents/1 Lease/lease.pdf" }],
		drafts: [{ title: "Receipt" }],
	});
	expect(records.scans).toHaveLength(1200);
	expect(pdf.equals(entries[records.documents[0].pdfPath])).toBe(true);
	expect(readCsv(Buffer.from(entries["history.csv"])).at(-1).content).toBe(
		"'=scan 1199",
	);
	expect(progress).toEqual([0.4, 0.8, 1]);
});

test("a full disk leaves no half-written zip behind", async () => {
	const { library, files } = await openTestLibrary();
	const openWriter = async (uri) => ({
		...(await files.openWriter(uri)),
		write: () => Promise.reject(new Error("ENOSPC")),
	});
	await expect(
		exportLibrary(
			{ files: { ...files, openWriter } },
			library,
			() => undefined,
		),
	).rejects.toThrow("ENOSPC");
	expect(await files.list(`${files.cacheRoot}exports`)).toEqual([]);
});
