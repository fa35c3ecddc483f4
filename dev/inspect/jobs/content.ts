import { readFile } from "node:fs/promises";
import { z } from "zod";
import { previewCode } from "@/core/content/preview";
import { SYMBOLOGIES } from "@/core/content/symbology";

const casesSchema = z.array(
	z.object({ raw: z.string(), symbology: z.enum(SYMBOLOGIES).nullish() }),
);

export async function run([file]: string[]): Promise<void> {
	if (!file) throw new Error("Usage: inspect content CASES.json");
	const cases = casesSchema.safeParse(
		JSON.parse(new TextDecoder().decode(await readFile(file))),
	);
	if (!cases.success)
		throw new Error(`${file}: ${z.prettifyError(cases.error)}`);
	for (const { raw, symbology } of cases.data) {
		const { kind, fields, level, reasons } = previewCode(
			raw,
			symbology ?? undefined,
		);
		console.log(JSON.stringify({ kind, fields, level, reasons }));
	}
}
