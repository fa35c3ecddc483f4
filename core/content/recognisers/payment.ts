import { warningsFrom } from "@/core/links/reasons";
import type { Recognised } from "../types";
import { readUri } from "../uri";
import { openingInApp } from "./app-link";

/** EPC069-12, a field a line: BCD, version, charset, SCT, BIC, name, IBAN, amount, purpose, reference, text. */
export function recogniseEpc(text: string): Recognised | null {
	if (!/^BCD\s/.test(text)) return null;
	const [
		,
		,
		,
		transfer = "",
		,
		payee = "",
		iban = "",
		sum = "",
		,
		reference,
		note = "",
	] = text.split(/\r\n?|\n/).map((line) => line.trim());
	if (!/^(?:SCT|INST)$/i.test(transfer)) return null;
	const [, currency = "EUR", amount = ""] =
		/^([A-Z]{3})? ?(.*)/i.exec(sum) ?? [];
	return {
		kind: "text",
		fields: {
			subtype: "epc",
			payee,
			iban: iban.replace(/\s/g, "").toUpperCase(),
			amount: amount.replace(/^(\d+),(\d\d?)$/, "$1.$2"),
			currency: currency.toUpperCase(),
			note: reference || note,
		},
	};
}

/** upi://pay?pa=address&pn=name&am=amount&cu=INR&tn=note */
export function recogniseUpi(text: string): Recognised | null {
	if (!/^upi:\/\/pay\/?\?/i.test(text)) return null;
	const { all, first } = readUri(text, { plusIsSpace: true });
	// With two payees or sums, the payment app might take the one that was not shown.
	const isAmbiguous = ["pa", "pn", "am", "cu"].some(
		(key) => new Set(all(key)).size > 1,
	);
	return {
		kind: "text",
		fields: {
			subtype: "upi",
			payee: first("pn"),
			payeeAddress: first("pa"),
			amount: first("am"),
			currency: first("cu").toUpperCase() || "INR",
			note: first("tn"),
		},
		...(isAmbiguous
			? { warnings: warningsFrom({ malformed: true }) }
			: openingInApp(text)),
	};
}

/** EMV merchant codes are a run of two-digit tags, each with a two-digit length and a value. */
function readTags(text = ""): Map<string, string> {
	const tags = new Map<string, string>();
	for (let at = 0; /^\d{4}$/.test(text.slice(at, at + 4));) {
		const end = at + 4 + Number(text.slice(at + 2, at + 4));
		tags.set(text.slice(at, at + 2), text.slice(at + 4, end));
		at = end;
	}
	return tags;
}

/** Brazil's BR Code: an EMV merchant code with an account of the scheme br.gov.bcb.pix. */
export function recognisePix(text: string): Recognised | null {
	if (!text.startsWith("000201")) return null;
	const tags = readTags(text);
	const account = Array.from(tags.values(), (value) => readTags(value)).find(
		(inner) => inner.get("00")?.toLowerCase() === "br.gov.bcb.pix",
	);
	if (!account) return null;
	return {
		kind: "text",
		fields: {
			subtype: "pix",
			payee: tags.get("59") ?? "",
			payeeAddress: account.get("01") ?? account.get("25"),
			amount: tags.get("54") ?? "",
			currency: "BRL",
			note: account.get("02") ?? "",
		},
	};
}
