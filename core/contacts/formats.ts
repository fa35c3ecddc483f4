import { writeContactsCsv } from "./csv";
import { writeVcardFile } from "./vcard";

export const EXPORT_FORMATS = {
	vcard: { extension: "vcf", write: writeVcardFile },
	csv: { extension: "csv", write: writeContactsCsv },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
