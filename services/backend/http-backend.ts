import axios, { type AxiosResponse } from "axios";
import { ERROR_STATUS, errorReplySchema } from "@/contract/errors";
import { Problem, type ProblemCode } from "@/core/problem";
import { withTimeout } from "@/utils/timeout";
import type { Backend, BackendRequest } from "./backend";

const DEFAULT_TIMEOUT_MS = 15_000;

function refusalCode({ status, data }: AxiosResponse): ProblemCode {
	const code = errorReplySchema.safeParse(data).data?.error.code;
	if (code && ERROR_STATUS[code] === status) return code;
	// Not our server's words: a proxy or a Wi-Fi login page answered.
	return status >= 500 ? "unavailable" : "invalid_reply";
}

export function createHttpBackend(url: string): Backend {
	const http = axios.create({ baseURL: url, validateStatus: null });

	/** Keeps its own time: Android reports a timeout as a network error, and iOS counts only silence. */
	function exchange(
		request: BackendRequest<unknown>,
		token?: string,
	): Promise<AxiosResponse> {
		const attempt = new AbortController();
		const stop = (): void => attempt.abort();
		if (request.signal?.aborted) stop();
		request.signal?.addEventListener("abort", stop);
		const response = http
			.request({
				method: request.method,
				url: request.path,
				params: request.query,
				data: request.body,
				signal: attempt.signal,
				headers: {
					Authorization: token && `Bearer ${token}`,
					"Content-Type": request.contentType,
				},
			})
			.catch(() => {
				throw new Problem("unreachable");
			});
		return withTimeout(
			response,
			request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
		).finally(() => {
			request.signal?.removeEventListener("abort", stop);
			stop();
		});
	}

	async function send<Reply>(
		request: BackendRequest<Reply>,
		token?: string,
	): Promise<Reply> {
		const response = await exchange(request, token);
		if (response.status >= 300) throw new Problem(refusalCode(response));
		if (!request.reply && response.status === 204) return undefined as Reply;
		const reply = request.reply?.safeParse(response.data);
		if (!reply?.success) throw new Problem("invalid_reply");
		return reply.data;
	}

	return { url, send };
}
