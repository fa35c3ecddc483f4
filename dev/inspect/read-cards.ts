import { readFile } from "node:fs/promises";
import type { CardFields } from "@/contract/card";
import { createCardReader } from "@/server/cards/card-reader";
import { createLog } from "@/server/log";

export type CardResult = {
	file: string;
	fields: CardFields | null;
	ms: number;
	error?: string;
};

/** Reads the files in turn with the server's own reader, with no language given. */
export async function* readCards(files: string[]): AsyncGenerator<CardResult> {
	const reader = createCardReader({
		log: createLog("error", process.stderr),
		readers: 1,
		queueLength: 1,
	});
	try {
		for (const file of files) {
			const startedAt = performance.now();
			const outcome = await readFile(file)
				.then(async (upload) => ({ fields: await reader.read(upload) }))
				.catch((error: Error) => ({ fields: null, error: error.message }));
			yield { file, ...outcome, ms: Math.round(performance.now() - startedAt) };
		}
	} finally {
		reader.stop();
	}
}
