import { blocksOpening, levelOf } from "@/core/links/reasons";
import { recogniseAppLink } from "./recognisers/app-link";
import { recogniseMailto, recogniseMatmsg } from "./recognisers/email";
import { recogniseEvent } from "./recognisers/event";
import { recogniseGeo } from "./recognisers/geo";
import { recogniseMecard } from "./recognisers/mecard";
import { recogniseOtpauth } from "./recognisers/otpauth";
import {
	recogniseEpc,
	recognisePix,
	recogniseUpi,
} from "./recognisers/payment";
import { recogniseSms, recogniseTel } from "./recognisers/phone";
import { recogniseGs1, recogniseProduct } from "./recognisers/product";
import { recogniseVcard } from "./recognisers/vcard";
import { recogniseWebLink } from "./recognisers/web-link";
import { recogniseWifi } from "./recognisers/wifi";
import { maskSecrets } from "./secrets";
import type { Symbology } from "./symbology";
import { trimmed } from "./trimmed";
import type { Preview, Recognised, Recogniser } from "./types";

/** The first that knows the text wins. A link in a barcode is still a link. */
const RECOGNISERS: Recogniser[] = [
	recogniseWebLink,
	recogniseWifi,
	recogniseVcard,
	recogniseMailto,
	recogniseTel,
	recogniseProduct,
	recogniseMecard,
	recogniseMatmsg,
	recogniseSms,
	recogniseGeo,
	recogniseEvent,
	recogniseOtpauth,
	recogniseEpc,
	recogniseUpi,
	recognisePix,
	recogniseGs1,
	recogniseAppLink,
];

function recognise(raw: string, symbology: Symbology): Recognised {
	const text = trimmed(raw);
	for (const recogniser of RECOGNISERS) {
		const content = recogniser(text, symbology);
		if (content) return content;
	}
	return { kind: "text", fields: { text: raw } };
}

/** Says what a code holds, what opening it would do, and what speaks against that. */
export function previewCode(raw: string, symbology: Symbology = "qr"): Preview {
	const { kind, fields, openUrl, warnings = [] } = recognise(raw, symbology);
	const reasons = warnings.map(({ reason }) => reason).sort();
	const canOpen = openUrl !== undefined && !reasons.some(blocksOpening);
	return {
		kind,
		fields: {
			...fields,
			canOpen,
			openUrl: canOpen ? openUrl : null,
			sensitive: maskSecrets(raw) !== raw,
		},
		level: levelOf(reasons),
		reasons,
		warnings,
	} as Preview;
}
