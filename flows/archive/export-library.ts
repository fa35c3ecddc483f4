import { Problem } from "@/core/problem";
import type { Library } from "@/db/library";
import type { FileService } from "@/services/files/files";
import type { Services } from "@/services/services";
import { datedTitle, shareFile } from "../share-file";
import { addRecords } from "./records";
import { listStoredFiles, readablePaths } from "./stored-files";
import { createZipWriter } from "./zip-writer";

const CHUNK_BYTES = 512 * 1024;
// A plain zip ends at 4 GiB and 65,535 entries. These leave room for the records.
const MAX_BYTES = 3_800_000_000;
const MAX_FILES = 65_000;

type OnProgress = (fraction: number) => void;

/** A phone's file calls are synchronous, so without this the progress bar would never be drawn. */
function letScreenDraw(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve));
}

async function writeArchive(
	files: FileService,
	library: Library,
	uri: string,
	onProgress: OnProgress,
): Promise<void> {
	const stored = await listStoredFiles(files, library);
	const totalBytes = stored.reduce((sum, file) => sum + file.size, 0);
	if (totalBytes > MAX_BYTES || stored.length > MAX_FILES)
		throw new Problem("archive_too_large");
	const archivePath = await readablePaths(library);

	const output = await files.openWriter(uri);
	try {
		const zip = createZipWriter(output);
		await addRecords(zip, library.db, archivePath);
		let writtenBytes = 0;
		let shownPercent = 0;
		for (const { path, size } of stored) {
			await zip.add(archivePath(path), async (append) => {
				for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
					if (library.signal.aborted) throw new Problem("library_closed");
					const length = Math.min(CHUNK_BYTES, size - offset);
					await append(
						await files.readRange(library.files.uri(path), offset, length),
					);
					writtenBytes += length;
					const percent = Math.floor((100 * writtenBytes) / totalBytes);
					if (percent > shownPercent) onProgress(percent / 100);
					shownPercent = percent;
					await letScreenDraw();
				}
			});
		}
		await zip.finish();
	} finally {
		await output.close();
	}
}

/** Shares the whole library as one zip, holding one small piece of it in memory at a time. */
export function exportLibrary(
	services: Pick<Services, "files" | "sharing">,
	library: Library,
	onProgress: OnProgress,
): Promise<void> {
	return shareFile(services, {
		title: datedTitle("quadrel"),
		extension: "zip",
		write: (uri) => writeArchive(services.files, library, uri, onProgress),
	});
}
