import { withoutFormatMarks } from "@/contract/typed-text";

/** At four bytes each, this leaves room for an ending within the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;
const FORBIDDEN = /[\p{Cc}\p{Cs}\s/\\:*?"<>|%#]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A title as a file name, without an ending, that phones, Windows and mail programs all accept. */
export function safeFileName(title: string): string {
	const cleaned = withoutFormatMarks(title)
		.normalize("NFC")
		.replace(FORBIDDEN, " ")
		.replace(/^[. ]+/, "");
	const name = [...cleaned]
		.slice(0, MAX_CHARACTERS)
		.join("")
		.replace(/[. ]+$/, "");
	if (WINDOWS_DEVICE.test(name)) return `_${name}`;
	return name || "Quadrel";
}
