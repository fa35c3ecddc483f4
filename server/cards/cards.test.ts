import express from "express";
import sharp from "sharp";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { cardReplySchema, MAX_CARD_BYTES } from "@/contract/card";
import { drawCard, SAMPLE_CARD } from "@/dev/backend/drawn-card";
import {
	startTestBackend,
	type TestAccount,
	type TestBackend,
} from "@/dev/backend/test-backend";
import { listen } from "../http/listen";

const NO_FIELDS = {
	name: "",
	company: "",
	title: "",
	phones: [],
	emails: [],
	address: "",
};

let backend: TestBackend;
let subscriber: TestAccount;
beforeAll(async () => {
	backend = await startTestBackend({ CARD_QUEUE_LENGTH: "1" });
	subscriber = await backend.signInSubscriber();
});
afterAll(() => backend.stop());

const upload = (picture, { api } = subscriber) =>
	api.post("/ai/card?locale=en", picture, {
		headers: { "Content-Type": "image/jpeg" },
	});
const outcome = (reply) => reply.data.error?.code ?? reply.status;
const blank = (width, height) =>
	sharp({ create: { width, height, channels: 3, background: "white" } })
		.jpeg()
		.toBuffer();

async function read(lines, options) {
	const { fields } = cardReplySchema.parse(
		(await upload(await drawCard(lines, options))).data,
	);
	return {
		...fields,
		phones: fields.phones.map((phone) => phone.replaceAll(" ", "")),
	};
}

test("an upside-down card is read without its fax, and none of it is logged", async () => {
	expect(await read(SAMPLE_CARD, { turn: 175 })).toEqual({
		name: "Imogen Hartley",
		company: "Northgate Savings Bank",
		title: "Branch Manager",
		phones: ["+14155550134"],
		emails: ["imogen@mail.example"],
		address: "52 Orchard Street, Salem, OR 97301",
	});
	expect(backend.log()).not.toMatch(/imogen/i);
});

test("a dark, sideways German card keeps its accents", async () => {
	const lines = [
		["Höller Gerüstbau GmbH", 40, 100],
		["Jürgen Schäfer", 64, 230],
		["Bauleiter", 30, 280],
		["Tel. +49 30 23125 100", 26, 420],
		["Lindenstraße 8", 26, 480],
		["10969 Berlin", 26, 515],
	];
	expect(
		await read(lines, { turn: 96, paper: "#14213d", ink: "#f1f1f1" }),
	).toEqual({
		name: "Jürgen Schäfer",
		company: "Höller Gerüstbau GmbH",
		title: "Bauleiter",
		phones: ["+493023125100"],
		emails: [],
		address: "Lindenstraße 8, 10969 Berlin",
	});
});

test.each([
	["Arabic", "شركة النور للمقاولات", "سمير حداد", "مدير المشاريع"],
	["Hindi", "गंगा वस्त्र उद्योग", "राहुल वर्मा", "प्रबंधक"],
])(
	"a card in %s is recognised with no hint of its language",
	async (_, company, name, title) => {
		const lines = [
			[company, 40, 100],
			[name, 64, 250],
			[title, 32, 320],
			["020 7946 0100", 26, 460],
			["office@mail.example", 26, 500],
		];
		expect(await read(lines, {})).toEqual({
			name,
			company,
			title,
			phones: ["02079460100"],
			emails: ["office@mail.example"],
			address: "",
		});
	},
);

test("a picture with no text gives empty fields, and a full queue answers `busy`", async () => {
	const picture = await blank(800, 600);
	const replies = await Promise.all(
		[1, 2, 3, 4, 5, 6].map(() => upload(picture)),
	);
	expect(new Set(replies.map(outcome))).toEqual(new Set([200, "busy"]));
	expect((await upload(picture)).data).toEqual({ fields: NO_FIELDS });
});

test("uploads that cannot be read are refused with their reason", async () => {
	const card = await drawCard(SAMPLE_CARD);
	expect((await upload(card, await backend.signIn())).status).toBe(403);
	expect(outcome(await upload(card, backend))).toBe("unauthorized");
	expect(outcome(await upload(Buffer.alloc(0)))).toBe("not_an_image");
	expect(
		outcome(
			await upload(
				Buffer.from(
					'<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>',
				),
			),
		),
	).toBe("not_an_image");
	expect(outcome(await upload(card.subarray(0, 4000)))).toBe("not_an_image");
	expect(outcome(await upload(Buffer.alloc(MAX_CARD_BYTES + 1)))).toBe(
		"too_large",
	);
	expect(outcome(await upload(await blank(7100, 7100)))).toBe("too_large");
});

test("with a model server set, its answer is used only when it fits the schema", async () => {
	const fields = { ...NO_FIELDS, name: "From The Model" };
	const answers = [
		[200, `\`\`\`json\n${JSON.stringify(fields)}\n\`\`\``],
		[200, '{"name": 7}'],
		[200, "Sorry."],
		[500, ""],
		[429, ""],
	];
	const asked = [];
	const model = await listen(
		express().post(
			"/v1/chat/completions",
			express.json({ limit: "5mb" }),
			(request, response) => {
				const [status, content] = answers[asked.push(request) - 1];
				response.status(status).json({ choices: [{ message: { content } }] });
			},
		),
		"127.0.0.1",
		0,
	);
	const withModel = await startTestBackend({
		MODEL_URL: `http://127.0.0.1:${model.port}/v1/`,
		MODEL_NAME: "vision",
		MODEL_API_KEY: "key",
	});
	onTestFinished(() => withModel.stop().then(() => model.close()));
	const [account, picture] = [
		await withModel.signInSubscriber(),
		await blank(300, 200),
	];

	expect((await upload(picture, account)).data).toEqual({ fields });
	for (const code of ["ai_failed", "ai_failed", "ai_failed", "busy"])
		expect(outcome(await upload(picture, account))).toBe(code);
	expect(asked[0].headers.authorization).toBe("Bearer key");
	expect(asked[0].body.messages[1].content[1].image_url.url).toMatch(
		/^data:image\/jpeg;base64,\/9j\//,
	);
});
