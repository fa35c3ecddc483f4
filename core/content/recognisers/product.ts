import { parseGs1 } from "../gs1";
import { normaliseCode } from "../normalise";
import { expandUpcE } from "../retail";
import type { Symbology } from "../symbology";
import type { Recognised } from "../types";

const PRODUCT_SYMBOLOGIES: Symbology[] = [
	"ean13",
	"ean8",
	"upc_a",
	"upc_e",
	"code128",
	"code39",
	"itf",
];

export function recogniseProduct(
	text: string,
	symbology: Symbology,
): Recognised | null {
	if (!PRODUCT_SYMBOLOGIES.includes(symbology)) return null;
	const code = normaliseCode({ symbology, raw: text }).raw;
	return {
		kind: "product",
		fields: {
			code,
			upcA:
				symbology === "upc_e" && /^\d{8}$/.test(code)
					? expandUpcE(code)
					: undefined,
			gs1: symbology === "code128" ? parseGs1(text) : undefined,
		},
	};
}

/** GS1 data in a square code, as on medicines. */
export function recogniseGs1(text: string): Recognised | null {
	const gs1 = parseGs1(text);
	return gs1 ? { kind: "text", fields: { subtype: "gs1", gs1 } } : null;
}
