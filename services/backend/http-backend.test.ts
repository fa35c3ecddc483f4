import axios from "axios";
import { expect, test } from "vitest";
import { createHttpBackend } from "./http-backend";

function backendThatHangs() {
	const sent = [];
	// Like Android's, this transport reports its own timeout as a network error.
	axios.defaults.adapter = (config) =>
		new Promise((_resolve, reject) => {
			const fail = () => reject(new Error("Network Error"));
			sent.push(config);
			if (config.timeout) setTimeout(fail, config.timeout);
			config.signal?.addEventListener("abort", fail);
		});
	return { sent, ...createHttpBackend("https://server.example") };
}

test("a slow server is a timeout on every phone, and its request is dropped", async () => {
	const { send, sent } = backendThatHangs();
	await expect(
		send({ method: "GET", path: "/me", timeoutMs: 20 }),
	).rejects.toThrow("timeout");
	expect(sent[0].signal.aborted).toBe(true);
});

test("the caller's signal stops a request, before or after it starts", async () => {
	const { send } = backendThatHangs();
	const caller = new AbortController();
	const request = { method: "GET", path: "/me", signal: caller.signal };
	setTimeout(() => caller.abort());
	await expect(send(request)).rejects.toThrow("unreachable");
	await expect(send(request)).rejects.toThrow("unreachable");
});
