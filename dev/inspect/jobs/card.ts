import { readCards } from "../read-cards";

export async function run(files: string[]): Promise<void> {
	if (files.length === 0) throw new Error("Usage: inspect card PICTURE…");
	for await (const result of readCards(files)) {
		console.log(JSON.stringify(result));
		if (!result.error) continue;
		console.error(`${result.file}: ${result.error}`);
		process.exitCode = 1;
	}
}
