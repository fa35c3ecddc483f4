import { useEffect, useMemo, useState } from "react";
import type { Look } from "@/core/designer/look";
import { buildMatrix, overflowOf } from "@/core/designer/matrix";
import { type TestScanResult, testScan } from "@/flows/designer/test-scan";
import { type CodeDrawing, drawCode } from "@/services/designer/draw-code";

/** Making the file to scan takes far longer than a preview, so it waits for a pause. */
const PAUSE_MS = 400;

/** A logo that leaves no room for the content is left out. */
export function useCodeDrawing(encoded: string, look: Look): CodeDrawing {
	const hasLogo = look.logo !== null && !overflowOf(encoded, true);
	const matrix = useMemo(
		() => buildMatrix(encoded, hasLogo),
		[encoded, hasLogo],
	);
	return useMemo(
		() => drawCode(matrix, hasLogo ? look : { ...look, logo: null }),
		[matrix, look, hasLogo],
	);
}

export function useTestScan(
	drawing: CodeDrawing,
	encoded: string,
): TestScanResult | "running" {
	const [last, setLast] = useState<[CodeDrawing, TestScanResult]>();
	useEffect(() => {
		const scanning = new AbortController();
		const timer = setTimeout(async () => {
			const result = await testScan(drawing, encoded, scanning.signal).catch(
				() => "unavailable" as const,
			);
			if (!scanning.signal.aborted) setLast([drawing, result]);
		}, PAUSE_MS);
		return () => {
			clearTimeout(timer);
			scanning.abort();
		};
	}, [drawing, encoded]);
	return last?.[0] === drawing ? last[1] : "running";
}
