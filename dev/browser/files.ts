import type { FileService, FileWriter } from "@/services/files/files";
import { switchboard } from "./page-state";

/** Files live in the origin's private file system. public/file-server.js serves them here. */
export const FILES_ROOT = `${location.origin}/phone-files`;

function namesIn(uri: string): string[] {
	return new URL(uri).pathname
		.split("/")
		.filter(Boolean)
		.map(decodeURIComponent);
}

async function openFolder(
	names: string[],
	create = false,
): Promise<FileSystemDirectoryHandle> {
	let folder = await navigator.storage.getDirectory();
	for (const name of names)
		folder = await folder.getDirectoryHandle(name, { create });
	return folder;
}

async function openParent(
	uri: string,
	create = false,
): Promise<[FileSystemDirectoryHandle, string]> {
	const names = namesIn(uri);
	return [
		await openFolder(names.slice(0, -1), create),
		names[names.length - 1],
	];
}

/** In a browser the camera, picker and manipulator give data: and blob: addresses. */
async function readBlob(uri: string): Promise<Blob> {
	if (!uri.startsWith(FILES_ROOT)) return (await fetch(uri)).blob();
	const [folder, name] = await openParent(uri);
	return (await folder.getFileHandle(name)).getFile();
}

async function openStream(uri: string): Promise<FileSystemWritableFileStream> {
	if (switchboard.read().diskFull)
		throw new Error("write failed: ENOSPC (No space left on device)");
	const [folder, name] = await openParent(uri, true);
	return (await folder.getFileHandle(name, { create: true })).createWritable();
}

async function write(
	uri: string,
	content: Uint8Array | string | Blob,
): Promise<void> {
	const stream = await openStream(uri);
	await stream.write(content as FileSystemWriteChunkType);
	await stream.close();
}

function ifMissing<T>(fallback: T): (error: Error) => T {
	return (error) => {
		if (error.name !== "NotFoundError" && error.name !== "TypeMismatchError")
			throw error;
		return fallback;
	};
}

export const browserFiles: FileService = {
	documentRoot: `${FILES_ROOT}/documents/`,
	cacheRoot: `${FILES_ROOT}/cache/`,
	read: async (uri) =>
		new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
	async readBase64(uri) {
		const reader = new FileReader();
		reader.readAsDataURL(await readBlob(uri));
		await new Promise((onload, onerror) =>
			Object.assign(reader, { onload, onerror }),
		);
		return String(reader.result).split(",")[1];
	},
	readRange: async (uri, offset, length) =>
		new Uint8Array(
			await (await readBlob(uri)).slice(offset, offset + length).arrayBuffer(),
		),
	write,
	openWriter: (uri) => openStream(uri) as Promise<FileWriter>,
	copy: async (fromUri, toUri) => write(toUri, await readBlob(fromUri)),
	size: (uri) => readBlob(uri).then((blob) => blob.size, ifMissing(null)),
	async list(folderUri) {
		const folder = await openFolder(namesIn(folderUri)).catch(ifMissing(null));
		const names: string[] = [];
		for await (const name of folder?.keys() ?? []) names.push(name);
		return names;
	},
	async remove(uri) {
		if (!uri.startsWith(FILES_ROOT)) return URL.revokeObjectURL(uri);
		await openParent(uri)
			.then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
			.catch(ifMissing(undefined));
	},
};
