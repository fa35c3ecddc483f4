import { readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

/** Calls `run(args)` of the file in `folder` that the command line's first word names. */
export async function runJob(folder: string): Promise<void> {
	const [name, ...args] = process.argv.slice(2);
	const jobs = readdirSync(folder).map((file) => path.parse(file).name);
	try {
		if (!jobs.includes(name))
			throw new Error(`Name one of: ${jobs.join(", ")}`);
		const job = await import(
			pathToFileURL(path.join(folder, `${name}.ts`)).href
		);
		await job.run(args);
	} catch (error) {
		console.error(error instanceof Error ? error.message : error);
		process.exit(1);
	}
}
