import { detailsOf, isSecret } from "@/core/content/details";
import { previewCode } from "@/core/content/preview";
import { maskSecrets } from "@/core/content/secrets";
import type { ScannedCode } from "@/core/content/symbology";
import { percentDecoded } from "@/core/links/percent";
import { localDayOf } from "@/core/progress/streak";
import { toSearchText } from "@/core/search";
import { insertItem } from "@/db/items";
import type { Library } from "@/db/library";
import type { ScanRecord } from "@/db/schema";
import { newId } from "@/utils/id";

function newScan(
	{ raw, symbology }: ScannedCode,
	source: ScanRecord["source"],
): ScanRecord {
	const preview = previewCode(raw, symbology);
	const masked = maskSecrets(raw);
	const readable = [
		percentDecoded(masked),
		(preview.kind === "url" && preview.fields.host) || "",
		...detailsOf(preview)
			.filter((detail) => !isSecret(detail))
			.flatMap(({ name, value }) =>
				name === "phone" ? [value, value.replace(/\D/g, "")] : value,
			),
	];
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
		searchText: toSearchText([
			masked,
			...readable.filter((text) => !masked.includes(text)),
		]),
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
