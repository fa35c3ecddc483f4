import { percentDecoded } from "@/core/links/percent";
import { splitFields, withWifiSemicolons } from "./keyed-fields";
import { trimmed } from "./trimmed";
import { splitOnce } from "./uri";

/** Of one length, so that it gives nothing away. */
export const MASK = "••••••••";

/** The raw content with Wi-Fi passwords and sign-in secrets masked. */
export function maskSecrets(raw: string): string {
	const text = trimmed(raw);
	if (/^WIFI:/i.test(text)) {
		const [prefix, body] = splitOnce(withWifiSemicolons(raw), ":");
		const parts = splitFields(body).map((part) =>
			part.replace(/^(\s*P:)[\s\S]+/i, `$1${MASK}`),
		);
		return `${prefix}:${parts.join(";")}`;
	}
	if (/^otpauth(?:-migration)?:/i.test(text)) {
		return raw.replace(/([?&])([^?&=]*)=[^&]+/g, (pair, lead, key) =>
			/^(?:secret|data)$/i.test(percentDecoded(key).trim())
				? `${lead}${key}=${MASK}`
				: pair,
		);
	}
	return raw;
}
