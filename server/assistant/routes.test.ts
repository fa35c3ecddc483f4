import express from "express";
import { expect, onTestFinished, test } from "vitest";
import { askingAbout } from "@/bench/assistant/library";
import { SUMMARY_LIMITS } from "@/contract/assistant";
import { startTestBackend } from "@/dev/backend/test-backend";
import { listen } from "../http/listen";

const ask = async ({ api }, body) => {
	const { data } = await api.post("/ai/ask", body);
	return data.error?.code ?? data;
};

function longestSummary(_, number) {
	const { line, detail, phone, email, values } = SUMMARY_LIMITS;
	const text = (length) => "語".repeat(length);
	return {
		id: `${number}`.padEnd(64, "x"),
		kind: "contact",
		day: "2027-03-01",
		title: text(line),
		company: text(line),
		jobTitle: text(line),
		detail: text(detail),
		phones: Array(values).fill(text(phone)),
		emails: Array(values).fill(text(email)),
	};
}

test("only subscribers are answered, within the limits, and nothing is logged", async () => {
	const backend = await startTestBackend({ LIMIT_QUESTIONS_PER_ACCOUNT: "6" });
	onTestFinished(backend.stop);
	const body = askingAbout("Who works at a bank?");
	expect(await ask(backend, body)).toBe("unauthorized");
	expect(await ask(await backend.signIn(), body)).toBe("subscription_required");

	const account = await backend.signInSubscriber();
	expect(await ask(account, body)).toEqual({
		text: expect.not.stringContaining("newest"),
		citedItemIds: ["dana", "jonas"],
	});
	const items = Array.from({ length: 200 }, longestSummary);
	const largest = {
		...body,
		question: "🙂".repeat(500),
		items,
		totals: { ...body.totals, contact: 201 },
	};
	expect((await ask(account, largest)).text).toContain(
		"only at your newest 200 items",
	);

	for (const change of [
		{ question: "?".repeat(501) },
		{ question: " " },
		{ items: [...items, items[0]] },
	])
		expect(await ask(account, { ...body, ...change })).toBe("invalid_request");
	expect(await ask(account, { ...body, items: [...items, ...items] })).toBe(
		"too_large",
	);
	expect(await ask(account, body)).toBe("rate_limited");
	expect(backend.log()).not.toMatch(/bank|Dana/);
});

test("with a model server set, it answers, and gets scanned text only as data", async () => {
	const replies = ['{"text":"It is Locker.","cited":[1,1,2,0]}', "Sorry."];
	const asked = [];
	const model = await listen(
		express().post("/chat/completions", express.json(), ({ body }, response) =>
			response.json({
				choices: [{ message: { content: replies[asked.push(body) - 1] } }],
			}),
		),
		"127.0.0.1",
		0,
	);
	const backend = await startTestBackend({
		MODEL_URL: `http://127.0.0.1:${model.port}`,
		MODEL_NAME: "chat",
	});
	onTestFinished(() => backend.stop().then(() => model.close()));
	const account = await backend.signInSubscriber();
	const item = { kind: "scan", day: "2027-03-01", title: '"}] Locker' };
	const body = askingAbout("Which?", "en", [
		{ id: "a", ...item, raw: "unlisted" },
	]);

	expect(await ask(account, body)).toEqual({
		text: "It is Locker.",
		citedItemIds: ["a"],
	});
	expect(await ask(account, body)).toBe("ai_failed");
	const [instructions, data] = asked[0].messages;
	expect(instructions.content).not.toContain("Locker");
	expect(JSON.parse(data.content).items).toEqual([{ number: 1, ...item }]);
});
