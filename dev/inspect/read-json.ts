import { readFile } from "node:fs/promises";
import { z } from "zod";

export async function readJsonFile<T>(
	file: string,
	schema: z.ZodType<T>,
): Promise<T> {
	const result = schema.safeParse(
		JSON.parse(new TextDecoder().decode(await readFile(file))),
	);
	if (!result.success)
		throw new Error(`${file}: ${z.prettifyError(result.error)}`);
	return result.data;
}
