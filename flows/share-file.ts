import { formatISO } from "date-fns/formatISO";
import { safeFileName } from "@/core/file-name";
import type { FileService } from "@/services/files/files";
import type { Services } from "@/services/services";
import type { FileType } from "@/services/sharing/sharing";
import { childUri } from "@/utils/uri";

const FILE_TYPES = {
	csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
	pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
	png: { mimeType: "image/png", UTI: "public.png" },
	// Android's Contacts registers this spelling on every version.
	vcf: { mimeType: "text/x-vcard", UTI: "public.vcard" },
	zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
} satisfies Record<string, FileType>;

/** On Android the receiving app reads the file after the share sheet has closed. */
const KEEP_EXPORTS_MS = 60 * 60 * 1000;

export interface OutgoingFile {
	/** Any text; it is made safe for a file name. */
	title: string;
	extension: keyof typeof FILE_TYPES;
	/** Puts the content at this place in the cache. */
	write(uri: string): Promise<void>;
}

const exportsFolder = (files: FileService): string =>
	childUri(files.cacheRoot, "exports");

export function datedTitle(subject: string): string {
	return `${subject}-${formatISO(new Date(), { representation: "date" })}`;
}

export async function clearOldExports(files: FileService): Promise<void> {
	for (const madeAt of await files.list(exportsFolder(files))) {
		if (Math.abs(Date.now() - Number(madeAt)) > KEEP_EXPORTS_MS)
			await files.remove(childUri(exportsFolder(files), madeAt));
	}
}

export async function shareFile(
	{ files, sharing }: Pick<Services, "files" | "sharing">,
	file: OutgoingFile,
): Promise<void> {
	await clearOldExports(files);
	const folder = childUri(exportsFolder(files), String(Date.now()));
	const uri = childUri(folder, `${safeFileName(file.title)}.${file.extension}`);
	try {
		await file.write(uri);
	} catch (error) {
		await files.remove(folder);
		throw error;
	}
	await sharing.shareFile(uri, FILE_TYPES[file.extension]);
}
