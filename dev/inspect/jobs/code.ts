import { statSync } from "node:fs";
import { type Readers, withReaders } from "@/dev/decoder/with-readers";

async function inspect({ quadrel }: Readers, file: string): Promise<object> {
	if (!statSync(file, { throwIfNoEntry: false })?.isFile())
		return { codes: [], ms: 0, error: "no-such-file" };
	const { result, ms } = await quadrel(file);
	return result.status === "done"
		? { codes: result.codes, ms: Math.round(ms) }
		: { codes: [], ms: Math.round(ms), error: result.status };
}

export async function run(files: string[]): Promise<void> {
	if (files.length === 0) throw new Error("Usage: inspect code PICTURE…");
	await withReaders(async (readers) => {
		for (const file of files)
			console.log(JSON.stringify({ file, ...(await inspect(readers, file)) }));
	});
}
