import type { ScannedCode } from "@/core/content/symbology";

export const LARGEST_FILE_MEGABYTES = 40;
export const LARGEST_PICTURE_MEGAPIXELS = 120;

export type DecodeOutcome =
	| { status: "done"; codes: ScannedCode[] }
	| { status: "not-a-picture" | "too-large" | "cancelled" | "failed" };

export interface DecodeOptions {
	/** One pass and no retries, as an ordinary scanner would see the picture. */
	quick?: boolean;
	signal?: AbortSignal;
	/** From 0 to 1. */
	onProgress?(progress: number): void;
}

export interface DecodeJob {
	id: number;
	base64: string;
	quick: boolean;
}

/** What the page calls in the app. All of it crosses the web view's bridge as JSON. */
export interface PageActions {
	/** Waits until there is work. */
	takeJob(): Promise<DecodeJob>;
	/** Gives false once the job is no longer wanted. */
	reportProgress(id: number, progress: number): Promise<boolean>;
	finishJob(id: number, outcome: DecodeOutcome): Promise<void>;
}
