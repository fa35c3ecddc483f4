import { Zip, ZipPassThrough } from "fflate";
import type { FileWriter } from "@/services/files/files";

export type Append = (content: Uint8Array | string) => Promise<void>;

export interface ZipWriter {
	add(name: string, fill: (append: Append) => Promise<void>): Promise<void>;
	finish(): Promise<void>;
}

/** Writes each piece to the file before taking the next. Nothing is compressed: the bulk is JPEG already. */
export function createZipWriter(file: FileWriter): ZipWriter {
	const encoder = new TextEncoder();
	const waiting: Uint8Array[] = [];
	const zip = new Zip((error, chunk) => {
		if (error) throw error;
		waiting.push(chunk);
	});

	async function flush(): Promise<void> {
		for (const chunk of waiting.splice(0)) {
			if (chunk.length > 0) await file.write(chunk);
		}
	}

	return {
		async add(name, fill) {
			const entry = new ZipPassThrough(name);
			zip.add(entry);
			await fill((content) => {
				entry.push(
					typeof content === "string" ? encoder.encode(content) : content,
				);
				return flush();
			});
			entry.push(new Uint8Array(), true);
		},
		finish() {
			zip.end();
			return flush();
		},
	};
}
