import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { openLibrary } from "@/db/library";
import { createNodeFiles, nodeSqlite } from "@/dev/node-storage";

export function temporaryFolder() {
	const folder = mkdtempSync(path.join(tmpdir(), "quadrel-"));
	onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
	return folder;
}

/** A real library in a folder that is removed after the test. */
export async function openTestLibrary() {
	const folder = temporaryFolder();
	const files = createNodeFiles(folder);
	const library = await openLibrary({ files, sqlite: nodeSqlite }, "account");
	onTestFinished(library.close);
	return { library, files, folder };
}
