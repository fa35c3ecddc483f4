import { eq } from "drizzle-orm";
import { restoreToCollections } from "./collections";
import type { Orm } from "./database";
import { type CollectionItemRecord, type ScanRecord, scans } from "./schema";

export async function setScanFavourite(
	orm: Orm,
	id: string,
	favourite: boolean,
): Promise<void> {
	await orm.update(scans).set({ favourite }).where(eq(scans.id, id));
}

/** Puts a deleted scan back, without counting it as a new one. */
export async function restoreScan(
	orm: Orm,
	scan: ScanRecord,
	places: CollectionItemRecord[],
): Promise<void> {
	await orm.insert(scans).values(scan);
	await restoreToCollections(orm, places);
}
