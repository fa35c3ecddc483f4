import * as fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Database } from "node-sqlite3-wasm";
import type { FileService } from "@/services/files/files";
import { DATABASE_FILE, type SqliteService } from "@/services/sqlite/sqlite";

// The phone's storage in Node, for tests and benchmarks.

async function withFolder(uri: string): Promise<string> {
	const file = fileURLToPath(uri);
	await fs.mkdir(path.dirname(file), { recursive: true });
	return file;
}

export function createNodeFiles(folder: string): FileService {
	return {
		documentRoot: `${pathToFileURL(folder)}/documents/`,
		cacheRoot: `${pathToFileURL(folder)}/cache/`,
		read: async (uri) => new Uint8Array(await fs.readFile(new URL(uri))),
		readBase64: (uri) => fs.readFile(new URL(uri), "base64"),
		async readRange(uri, offset, length) {
			const handle = await fs.open(new URL(uri));
			const { buffer, bytesRead } = await handle
				.read(new Uint8Array(length), 0, length, offset)
				.finally(() => handle.close());
			return buffer.subarray(0, bytesRead);
		},
		write: async (uri, content) => fs.writeFile(await withFolder(uri), content),
		async openWriter(uri) {
			const handle = await fs.open(await withFolder(uri), "w");
			return {
				write: (bytes) => handle.appendFile(bytes),
				close: () => handle.close(),
			};
		},
		copy: async (fromUri, toUri) =>
			fs.copyFile(new URL(fromUri), await withFolder(toUri)),
		size: (uri) =>
			fs.stat(new URL(uri)).then(
				(stats) => (stats.isFile() ? stats.size : null),
				() => null,
			),
		list: (folderUri) => fs.readdir(new URL(folderUri)).catch(() => []),
		remove: (uri) => fs.rm(new URL(uri), { recursive: true, force: true }),
	};
}

export const nodeSqlite: SqliteService = {
	async open(folderUri) {
		const database = new Database(
			await withFolder(`${folderUri}/${DATABASE_FILE}`),
		);
		// This build has no shared memory, and keeps a write-ahead log only when locked.
		database.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF;");
		return {
			query: async (sql, params) =>
				database.all(sql, params).map(Object.values),
			runScript: async (sql) => database.exec(sql),
			close: async () => database.close(),
		};
	},
};
