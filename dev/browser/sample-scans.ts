import { localDayOf } from "@/core/progress/streak";
import { toSearchText } from "@/core/search";
import { recordProgress } from "@/db/achievements";
import { type ScanRecord, scans } from "@/db/schema";
import { signedInSession } from "@/stores/session";
import { newId } from "@/utils/id";

const BATCH_SIZE = 500;
const HOUR_MS = 60 * 60 * 1000;

function invent(index: number): ScanRecord {
	const raw = `https://shop${index}.example.com/menu/table?seat=${index % 97}&from=poster`;
	const createdAt = new Date(Date.now() - index * HOUR_MS);
	return {
		id: newId(),
		raw,
		createdAt,
		localDay: localDayOf(createdAt),
		searchText: toSearchText([raw]),
		kind: "url",
		symbology: "qr",
		source: "camera",
		favourite: false,
	};
}

/** Tops the history up to `total` invented scans. Call it from the browser's console. */
export async function fillHistory(total: number): Promise<void> {
	await signedInSession()?.library.db.write(async (orm) => {
		for (
			let count = await orm.$count(scans);
			count < total;
			count += BATCH_SIZE
		) {
			await orm
				.insert(scans)
				.values(
					Array.from(
						{ length: Math.min(BATCH_SIZE, total - count) },
						(_, index) => invent(count + index),
					),
				);
		}
		await recordProgress(orm, "scan", new Date());
	});
}
