import { readCodes } from "@/services/decoder/decoder";
import { type CodeDrawing, toPngBase64 } from "@/services/designer/draw-code";

export type TestScanResult = "passed" | "failed" | "unavailable";

/** Whether one plain pass of the decoder gives back exactly what was encoded. */
export async function testScan(
	drawing: CodeDrawing,
	encoded: string,
	signal: AbortSignal,
): Promise<TestScanResult> {
	const outcome = await readCodes(toPngBase64(drawing), {
		quick: true,
		signal,
	});
	if (outcome.status !== "done") return "unavailable";
	return outcome.codes.some(({ raw }) => raw === encoded) ? "passed" : "failed";
}
