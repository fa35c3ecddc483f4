import { getTableName } from "drizzle-orm";
import { CONTACTS_CSV_HEADER, contactCsvRow } from "@/core/contacts/csv";
import { contactLabel } from "@/core/contacts/fields";
import { writeVcardFile } from "@/core/contacts/vcard";
import { csvHeader, csvRow, textCell } from "@/core/csv";
import { ALL_TABLES, forEachPage } from "@/db/all-records";
import type { Database } from "@/db/database";
import { contacts, type ScanRecord, scans } from "@/db/schema";
import type { Append, ZipWriter } from "./zip-writer";

const JSON_VERSION = 1;

function historyRow({
	createdAt,
	kind,
	symbology,
	raw,
	source,
	favourite,
}: ScanRecord): string {
	return csvRow(
		[
			createdAt.toISOString(),
			kind,
			symbology,
			raw,
			source,
			favourite ? "yes" : "no",
		].map(textCell),
	);
}

async function appendJson(
	append: Append,
	db: Database,
	archivePath: (path: string) => string,
): Promise<void> {
	function exported(key: string, value: unknown): unknown {
		if (key === "searchText") return undefined;
		if (/path$/i.test(key) && typeof value === "string")
			return archivePath(value);
		return /paths$/i.test(key) && Array.isArray(value)
			? value.map(archivePath)
			: value;
	}

	await append(`{"format":"quadrel-library","version":${JSON_VERSION}`);
	for (const table of ALL_TABLES) {
		await append(`,\n"${getTableName(table)}":[`);
		let separator = "\n";
		await forEachPage(db, table, async (page) => {
			await append(
				separator +
					page.map((record) => JSON.stringify(record, exported)).join(",\n"),
			);
			separator = ",\n";
		});
		await append("]");
	}
	await append("}\n");
}

export async function addRecords(
	zip: ZipWriter,
	db: Database,
	archivePath: (path: string) => string,
): Promise<void> {
	await zip.add("library.json", (append) =>
		appendJson(append, db, archivePath),
	);
	await zip.add("contacts.vcf", (append) =>
		forEachPage(db, contacts, (page) =>
			append(writeVcardFile(page.filter(contactLabel))),
		),
	);
	await zip.add("contacts.csv", async (append) => {
		await append(CONTACTS_CSV_HEADER);
		await forEachPage(db, contacts, (page) =>
			append(page.filter(contactLabel).map(contactCsvRow).join("")),
		);
	});
	await zip.add("history.csv", async (append) => {
		await append(
			csvHeader([
				"scanned_at",
				"kind",
				"symbology",
				"content",
				"source",
				"favourite",
			]),
		);
		await forEachPage(db, scans, (page) =>
			append(page.map(historyRow).join("")),
		);
	});
}
