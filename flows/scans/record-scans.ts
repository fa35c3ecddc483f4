import { previewCode } from "@/core/content/preview";
import { searchTextOf } from "@/core/content/search-text";
import type { ScannedCode } from "@/core/content/symbology";
import { localDayOf } from "@/core/progress/streak";
import { insertItem } from "@/db/items";
import type { Library } from "@/db/library";
import type { ScanRecord } from "@/db/schema";
import { newId } from "@/utils/id";

function newScan(
	{ raw, symbology }: ScannedCode,
	source: ScanRecord["source"],
): ScanRecord {
	const preview = previewCode(raw, symbology);
	const createdAt = new Date();
	return {
		id: newId(),
		kind: preview.kind,
		symbology,
		raw,
		source,
		favourite: false,
		createdAt,
		localDay: localDayOf(createdAt),
		searchText: searchTextOf(preview, raw),
	};
}

/** Saves codes to History, all or none. */
export async function recordScans(
	library: Library,
	codes: ScannedCode[],
	source: ScanRecord["source"],
): Promise<ScanRecord[]> {
	const scans = codes.map((code) => newScan(code, source));
	await library.db.write(async (orm) => {
		for (const scan of scans) await insertItem(orm, "scan", scan);
	});
	return scans;
}
