// otpauth://totp/Issuer:account?secret=…&issuer=…, and an authenticator's export, otpauth-migration.
import { percentDecoded } from "@/core/links/percent";
import type { Recognised } from "../types";
import { readUri, splitOnce } from "../uri";
import { openingInApp } from "./app-link";

export function recogniseOtpauth(text: string): Recognised | null {
	if (!/^otpauth(?:-migration)?:/i.test(text)) return null;
	const { path, first } = readUri(text, { plusIsSpace: true });
	const label = percentDecoded(splitOnce(path, "/")[1]);
	const [issuer, account] = label.includes(":")
		? splitOnce(label, ":")
		: ["", label];
	return {
		kind: "text",
		fields: {
			subtype: "otpauth",
			issuer: first("issuer") || issuer,
			account: account.trim(),
			secret: first("secret") || readUri(text).first("data"),
		},
		...openingInApp(text),
	};
}
