import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createDecoderQueue, type DecoderQueue } from "./queue";

const DONE = { status: "done", codes: [{ symbology: "qr", raw: "a" }] };
let pages: number[];
let queue: DecoderQueue;

beforeEach(() => {
	vi.useFakeTimers();
	pages = [];
	queue = createDecoderQueue((key) => key && pages.push(key));
});
afterEach(() => vi.useRealTimers());

test("one page starts at the first picture, and serves each in turn", async () => {
	expect(pages).toHaveLength(0);
	const onProgress = vi.fn();
	const outcomes = [
		queue.readCodes("one", { onProgress }),
		queue.readCodes("two", { quick: true }),
	];
	const first = await queue.takeJob();
	expect(await queue.reportProgress(first.id, 0.5)).toBe(true);
	await queue.finishJob(first.id, DONE);
	const second = await queue.takeJob();
	expect(second).toMatchObject({ base64: "two", quick: true });
	await queue.finishJob(second.id, { status: "not-a-picture" });

	expect(await Promise.all(outcomes)).toEqual([
		DONE,
		{ status: "not-a-picture" },
	]);
	expect(onProgress).toHaveBeenCalledWith(0.5);
	vi.advanceTimersByTime(100_000);
	expect(pages).toHaveLength(1);
});

test("cancelling answers at once and tells the page to stop", async () => {
	const controller = new AbortController();
	const outcome = queue.readCodes("one", { signal: controller.signal });
	const { id } = await queue.takeJob();
	controller.abort();
	expect(await outcome).toEqual({ status: "cancelled" });
	expect(await queue.reportProgress(id, 0.5)).toBe(false);
});

test("a dead page is replaced and gets the picture again", async () => {
	const outcome = queue.readCodes("one");
	await queue.takeJob();
	queue.pageDied();
	expect(pages).toHaveLength(2);
	await queue.finishJob((await queue.takeJob()).id, DONE);
	expect(await outcome).toEqual(DONE);
});

test("a picture that silences two pages fails, and the next one is served", async () => {
	const outcome = queue.readCodes("one");
	queue.readCodes("two");
	vi.advanceTimersByTime(60_000);
	expect(await outcome).toEqual({ status: "failed" });
	expect(await queue.takeJob()).toMatchObject({ base64: "two" });
});
