import type { ErrorCode } from "@/contract/errors";

export type ProblemCode =
	| ErrorCode
	| "unreachable"
	| "timeout"
	| "invalid_reply"
	| "storage_full"
	| "archive_too_large"
	| "document_full"
	| "library_closed"
	| "purchase_failed"
	| "nothing_to_restore"
	| "unknown";

/** A failure that the app can put into words. */
export class Problem extends Error {
	readonly code: ProblemCode;

	constructor(code: ProblemCode) {
		super(code);
		this.code = code;
	}
}

// Native modules give no code for a full disk: these are SQLite's, Android's and iOS's words.
const FULL_DISK =
	/disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;

export function problemCode(error: unknown): ProblemCode {
	if (error instanceof Problem) return error.code;
	if (!(error instanceof Error)) return "unknown";
	return FULL_DISK.test(error.message)
		? "storage_full"
		: problemCode(error.cause);
}
