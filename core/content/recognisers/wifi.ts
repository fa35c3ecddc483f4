// WIFI:T:WPA;S:name;P:password;H:true;; with the fields in any order.
import { warningsFrom } from "@/core/links/reasons";
import {
	readKeyedFields,
	withoutEscapes,
	withWifiSemicolons,
} from "../keyed-fields";
import type { Recognised } from "../types";

/** Quotes around a value that looks like hex only mark it as text. */
function unquoted(written = ""): string {
	return withoutEscapes(written.replace(/^"([0-9a-f]+)"$/i, "$1"));
}

function securityOf(type: string, password: string): string {
	if (!type) return password ? "WPA" : "nopass";
	return /^(?:nopass|none|open)$/i.test(type) ? "nopass" : type.toUpperCase();
}

export function recogniseWifi(text: string): Recognised | null {
	if (!/^WIFI:/i.test(text)) return null;
	const { written, first } = readKeyedFields(withWifiSemicolons(text));
	const password = unquoted(written("P")[0]);
	const security = securityOf(first("T").trim(), password);
	return {
		kind: "wifi",
		fields: {
			ssid: unquoted(written("S")[0]),
			password,
			security,
			hidden: /^(?:true|1|yes)$/i.test(first("H").trim()),
			identity: first("I") || undefined,
		},
		warnings: warningsFrom({
			"open-wifi": security === "nopass" || security === "WEP",
		}),
	};
}
