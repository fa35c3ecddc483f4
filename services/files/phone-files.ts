import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileService } from "./files";

function emptyFile(uri: string): File {
	const file = new File(uri);
	file.create({ intermediates: true, overwrite: true });
	return file;
}

export const phoneFiles: FileService = {
	documentRoot: Paths.document.uri,
	cacheRoot: Paths.cache.uri,
	read: (uri) => new File(uri).bytes(),
	readBase64: (uri) => new File(uri).base64(),
	async readRange(uri, offset, length) {
		const handle = new File(uri).open(FileMode.ReadOnly);
		try {
			handle.offset = offset;
			return handle.readBytes(length);
		} finally {
			handle.close();
		}
	},
	write: async (uri, content) => emptyFile(uri).write(content),
	async openWriter(uri) {
		const handle = emptyFile(uri).open(FileMode.WriteOnly);
		return {
			write: async (bytes) => handle.writeBytes(bytes),
			close: async () => handle.close(),
		};
	},
	copy: async (fromUri, toUri) =>
		new File(fromUri).copy(emptyFile(toUri), { overwrite: true }),
	async size(uri) {
		// iOS can refuse to make a `File` of a folder's path.
		const { exists, isDirectory } = Paths.info(uri);
		return exists && !isDirectory ? new File(uri).size : null;
	},
	async list(folderUri) {
		const folder = new Directory(folderUri);
		return folder.exists ? folder.list().map((entry) => entry.name) : [];
	},
	async remove(uri) {
		const { exists, isDirectory } = Paths.info(uri);
		if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
	},
};
