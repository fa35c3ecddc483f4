import { describeError } from "../log";
import { findFields } from "./fields/find-fields";
import { loadPaddleModels } from "./ocr/paddle-models";
import { readText } from "./ocr/read-text";
import type { OcrJob, OcrReply } from "./ocr-process";

const models = loadPaddleModels();

async function answer({ picture, locale }: OcrJob): Promise<OcrReply> {
	try {
		return {
			fields: findFields(await readText(await models, picture, locale)),
		};
	} catch (error) {
		return { failure: describeError(error) };
	}
}

process.on("message", async (job: OcrJob) => process.send?.(await answer(job)));
process.on("disconnect", () => process.exit());
// A signal to the whole group must not end a card that the server is letting finish.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
