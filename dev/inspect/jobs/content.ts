import { z } from "zod";
import { previewCode } from "@/core/content/preview";
import { SYMBOLOGIES } from "@/core/content/symbology";
import { readJsonFile } from "../read-json";

const casesSchema = z.array(
	z.object({ raw: z.string(), symbology: z.enum(SYMBOLOGIES).nullish() }),
);

export async function run([file]: string[]): Promise<void> {
	if (!file) throw new Error("Usage: inspect content CASES.json");
	for (const { raw, symbology } of await readJsonFile(file, casesSchema)) {
		const { kind, fields, level, reasons } = previewCode(
			raw,
			symbology ?? undefined,
		);
		console.log(JSON.stringify({ kind, fields, level, reasons }));
	}
}
