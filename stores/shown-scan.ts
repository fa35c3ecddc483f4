import { create } from "zustand";
import type { ScanRecord } from "@/db/schema";

interface ShownScan {
	/** What the Result sheet shows. */
	scan: ScanRecord | null;
	/** It was scanned a moment ago, and not opened from a list. */
	isNew: boolean;
}

export const useShownScan = create<ShownScan>(() => ({
	scan: null,
	isNew: false,
}));

export function showScan(
	scan: ScanRecord | null,
	{ isNew = false } = {},
): void {
	useShownScan.setState({ scan, isNew });
}
