import type {
	DecodeJob,
	DecodeOptions,
	DecodeOutcome,
	PageActions,
} from "./types";

/** A page that reports nothing for this long is taken for dead. */
const SILENCE_MS = 30_000;

interface Pending extends DecodeJob {
	hasCrashed: boolean;
	onProgress?(progress: number): void;
	resolve(outcome: DecodeOutcome): void;
}

export interface DecoderQueue extends PageActions {
	readCodes(base64: string, options?: DecodeOptions): Promise<DecodeOutcome>;
	pageDied(): void;
}

/** Hands pictures to the page one at a time. `showPage` gets a new key for a new page, or null for none. */
export function createDecoderQueue(
	showPage: (key: number | null) => void,
): DecoderQueue {
	const jobs: Pending[] = [];
	let lastId = 0;
	let hasPage = false;
	let waitingPage: ((job: DecodeJob) => void) | undefined;
	let watchdog: ReturnType<typeof setTimeout> | undefined;

	function advance(): void {
		clearTimeout(watchdog);
		if (jobs.length === 0) return;
		watchdog = setTimeout(pageDied, SILENCE_MS);
		if (!hasPage) showPage(++lastId);
		hasPage = true;
		const [{ id, base64, quick }] = jobs;
		waitingPage?.({ id, base64, quick });
		waitingPage = undefined;
	}

	function settle(id: number, outcome: DecodeOutcome): void {
		const at = jobs.findIndex((job) => job.id === id);
		if (at >= 0) jobs.splice(at, 1)[0].resolve(outcome);
		advance();
	}

	function pageDied(): void {
		hasPage = false;
		waitingPage = undefined;
		showPage(null);
		const [job] = jobs;
		// A picture that kills two pages would kill a third.
		if (job?.hasCrashed) jobs.shift()?.resolve({ status: "failed" });
		else if (job) job.hasCrashed = true;
		advance();
	}

	return {
		pageDied,
		readCodes: (base64, { quick = false, signal, onProgress } = {}) =>
			new Promise((resolve) => {
				if (signal?.aborted) return resolve({ status: "cancelled" });
				const id = ++lastId;
				signal?.addEventListener("abort", () =>
					settle(id, { status: "cancelled" }),
				);
				jobs.push({
					id,
					base64,
					quick,
					hasCrashed: false,
					onProgress,
					resolve,
				});
				advance();
			}),
		takeJob: () =>
			new Promise((resolve) => {
				waitingPage = resolve;
				advance();
			}),
		async reportProgress(id, progress) {
			advance();
			if (jobs[0]?.id !== id) return false;
			jobs[0].onProgress?.(progress);
			return true;
		},
		async finishJob(id, outcome) {
			// After an abort, such as for lack of memory, the wasm cannot be used again.
			if (outcome.status === "failed") pageDied();
			else settle(id, outcome);
		},
	};
}
