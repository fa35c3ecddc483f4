import { findItem } from "@/db/items";
import type { Library } from "@/db/library";
import { restoreScan, setScanFavourite } from "@/db/scans";
import type { ScanRecord } from "@/db/schema";
import { deleteItem } from "@/flows/delete-item";
import { showScan, useShownScan } from "@/stores/shown-scan";

/** Shows a saved scan in the Result sheet. False if it has been deleted. */
export async function openScan(library: Library, id: string): Promise<boolean> {
	const scan = await library.db.read((orm) => findItem(orm, "scan", id));
	showScan(scan);
	return scan !== null;
}

export async function toggleFavourite(
	library: Library,
	{ id, favourite }: ScanRecord,
): Promise<void> {
	await library.db.write((orm) => setScanFavourite(orm, id, !favourite));
	useShownScan.setState(({ scan }) =>
		scan?.id === id ? { scan: { ...scan, favourite: !favourite } } : {},
	);
}

/** Deletes the shown scan at once, and gives back the way to undo that. */
export async function deleteShownScan(
	library: Library,
	scan: ScanRecord,
): Promise<() => Promise<void>> {
	const places = await deleteItem(library, { kind: "scan", id: scan.id });
	showScan(null);
	return () => library.db.write((orm) => restoreScan(orm, scan, places));
}
