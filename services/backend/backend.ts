import type { ZodType } from "zod";

export interface BackendRequest<Reply = void> {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	path: string;
	query?: Record<string, string>;
	/** Sent as JSON, unless it is an ArrayBuffer with a `contentType`. */
	body?: unknown;
	contentType?: string;
	/** Without it, only a 204 counts as success. */
	reply?: ZodType<Reply>;
	timeoutMs?: number;
	signal?: AbortSignal;
}

export interface Backend {
	url: string;
	/** Rejects with a `Problem`. */
	send<Reply>(request: BackendRequest<Reply>, token?: string): Promise<Reply>;
}
