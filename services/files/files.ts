export interface FileWriter {
	write(bytes: Uint8Array): Promise<void>;
	close(): Promise<void>;
}

/** Files by URI. Whatever writes a file makes its folders and replaces what was there. */
export interface FileService {
	documentRoot: string;
	cacheRoot: string;
	read(uri: string): Promise<Uint8Array<ArrayBuffer>>;
	readBase64(uri: string): Promise<string>;
	readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
	write(uri: string, content: Uint8Array | string): Promise<void>;
	openWriter(uri: string): Promise<FileWriter>;
	copy(fromUri: string, toUri: string): Promise<void>;
	/** Null when there is no such file. */
	size(uri: string): Promise<number | null>;
	/** The names in a folder; none when it is missing. */
	list(folderUri: string): Promise<string[]>;
	/** Removes a file or a whole folder, if it is there. */
	remove(uri: string): Promise<void>;
}
