import { expandFullAscii } from "./code39";
import { withoutGs1Announcement } from "./gs1";
import { shortenUpcA } from "./retail";
import { type ScannedCode, SYMBOLOGIES, type Symbology } from "./symbology";

/** expo-camera says `itf14` for any ITF, and on iOS passes three of Apple's names through. */
const CAMERA_NAMES = new Map<string, Symbology>([
	...SYMBOLOGIES.map((name) => [name, name] as const),
	["itf14", "itf"],
	["org.iso.PDF417", "pdf417"],
	["org.iso.Code39", "code39"],
	["Codabar", "codabar"],
]);

/** Gives one label one record, whichever reader saw it: the digits as they are printed. */
export function normaliseCode({ symbology, raw }: ScannedCode): ScannedCode {
	const upcA = /^0?(\d{12})$/.exec(raw)?.[1];
	switch (symbology) {
		case "ean13":
		case "upc_a":
			return upcA ? { symbology: "upc_a", raw: upcA } : { symbology, raw };
		case "upc_e":
			return { symbology, raw: (upcA && shortenUpcA(upcA)) ?? raw };
		case "codabar":
			return { symbology, raw: raw.replace(/^[A-D](.+)[A-D]$/i, "$1") };
		case "code39":
			return { symbology, raw: expandFullAscii(raw) };
		case "code128":
		case "datamatrix":
		case "qr":
		case "aztec":
			return { symbology, raw: withoutGs1Announcement(raw) || raw };
		default:
			return { symbology, raw };
	}
}

export interface CameraReading {
	type: string;
	/** On Android this is a display text, with `WIFI:` and the like taken out. */
	data?: string | null;
	raw?: string | null;
}

export function codeFromCamera({
	type,
	data,
	raw,
}: CameraReading): ScannedCode | null {
	const symbology = CAMERA_NAMES.get(type);
	const text = raw || data;
	return symbology && text ? normaliseCode({ symbology, raw: text }) : null;
}
