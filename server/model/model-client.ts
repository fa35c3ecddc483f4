import { z } from "zod";
import { fetchOk } from "../http/fetch-ok";
import { Refusal } from "../http/refusal";
import type { Settings } from "../settings";

export type ModelQuestion<Answer> = {
	instructions: string;
	/** The user's material. It is sent apart from the instructions. */
	text: string;
	jpeg?: Buffer;
	schema: z.ZodType<Answer>;
	signal?: AbortSignal;
};

export type ModelClient = {
	/** Refuses with `busy` when the model server is, and with `ai_failed` unless the answer fits the schema. */
	ask<Answer>(question: ModelQuestion<Answer>): Promise<Answer>;
};

/** Inside the 20 s that the app waits. */
const TIMEOUT_MS = 18_000;
const BUSY_CODES = ["HTTP_429", "HTTP_503"];

const completionSchema = z.object({
	choices: z
		.array(z.object({ message: z.object({ content: z.string() }) }))
		.min(1),
});

function chatRequest(
	model: string,
	{ instructions, text, jpeg, schema }: ModelQuestion<unknown>,
): object {
	const jsonSchema = z.toJSONSchema(schema);
	const content = jpeg
		? [
				{ type: "text", text },
				{
					type: "image_url",
					image_url: {
						url: `data:image/jpeg;base64,${jpeg.toString("base64")}`,
					},
				},
			]
		: text;
	return {
		model,
		temperature: 0,
		messages: [
			// Many servers enforce `response_format` without showing it to the model.
			{
				role: "system",
				content: `${instructions}\nReply with JSON of this schema: ${JSON.stringify(jsonSchema)}`,
			},
			{ role: "user", content },
		],
		response_format: {
			type: "json_schema",
			json_schema: { name: "answer", strict: true, schema: jsonSchema },
		},
	};
}

/** A client of the operator's own OpenAI-compatible server, if the settings name one. */
export function createModelClient({
	MODEL_URL,
	MODEL_NAME,
	MODEL_API_KEY,
}: Settings): ModelClient | undefined {
	if (!MODEL_URL || !MODEL_NAME) return undefined;
	return {
		async ask(question) {
			const timeout = AbortSignal.timeout(TIMEOUT_MS);
			try {
				const reply = await fetchOk(
					`${MODEL_URL.replace(/\/+$/, "")}/chat/completions`,
					{
						method: "POST",
						headers: {
							"Content-Type": "application/json",
							...(MODEL_API_KEY && {
								Authorization: `Bearer ${MODEL_API_KEY}`,
							}),
						},
						body: JSON.stringify(chatRequest(MODEL_NAME, question)),
						redirect: "error",
						signal: question.signal
							? AbortSignal.any([timeout, question.signal])
							: timeout,
					},
				);
				const [{ message }] = completionSchema.parse(
					await reply.json(),
				).choices;
				return question.schema.parse(
					JSON.parse(message.content.replace(/^\s*```(json)?|```\s*$/g, "")),
				);
			} catch (cause) {
				const busy =
					!timeout.aborted &&
					BUSY_CODES.includes((cause as { code: string }).code);
				throw new Refusal(busy ? "busy" : "ai_failed", { cause });
			}
		},
	};
}
