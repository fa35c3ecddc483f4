// tel:number[;ext=12][,tones] (RFC 3966), sms:number?body=… (RFC 5724) and SMSTO:number:body.
import { withAsciiDigits, withoutFormatMarks } from "@/contract/typed-text";
import { fullyDecoded, percentEncoded } from "@/core/links/percent";
import { type Warning, warningsFrom } from "@/core/links/reasons";
import type { Recognised } from "../types";
import { readUri, splitOnce } from "../uri";

/** Letters are for numbers such as 1-800-FLOWERS. */
const DIALLABLE = /^\+?\d[\dA-Z]*$/i;

function withoutSeparators(written: string): string {
	return withAsciiDigits(withoutFormatMarks(fullyDecoded(written)))
		.normalize("NFKC")
		.replace(/^([\s/]*\+\d{1,3}[\s-]*)\(0\)/, "$1")
		.replace(/[\s()./\u2010-\u2015\u2212-]/g, "");
}

function dialWarnings(numbers: string[]): Warning[] {
	const isServiceCode = numbers.some((number) => /[*#]/.test(number));
	return warningsFrom({
		"dial-code": isServiceCode,
		malformed:
			!isServiceCode && !numbers.every((number) => DIALLABLE.test(number)),
	});
}

export function recogniseTel(text: string): Recognised | null {
	if (!/^tel(?:prompt)?:/i.test(text)) return null;
	const written = withoutSeparators(splitOnce(text, ":")[1]).replace(
		/(\d)(?:ext|x)(\d+)$/i,
		"$1;ext=$2",
	);
	const extension = /;ext=(\d+)/i.exec(written)?.[1];
	const dialled = written.replace(/;[a-z]+=[^;,]*/gi, "");
	// P and W are pauses, unless the number is spelled in letters.
	const paused = /[a-oq-vx-z]/i.test(dialled)
		? dialled
		: dialled.replace(/p/gi, ",").replace(/w/gi, ";");
	const [, number = "", rest = ""] = /^[,;]*([^,;]*)(.*)/.exec(paused) ?? [];
	const tones = /[\d*#]/.test(rest) ? rest.replace(/[^\d*#,;]/g, "") : "";
	return {
		kind: "phone",
		fields: { number, extension, tones: tones || undefined },
		// Diallers would turn the letters of ";ext=" into digits, so it becomes a pause.
		openUrl: `tel:${number}${extension ? `,${extension}` : ""}${tones.replace(/#/g, "%23")}`,
		warnings: dialWarnings([number]),
	};
}

export function recogniseSms(text: string): Recognised | null {
	const head = /^(?:sms|mms)(?:to)?:([^:?&]*?)([:?&]|;(?=body=)|$)/i.exec(text);
	if (!head) return null;
	const rest = text.slice(head[0].length);
	const body = head[2] === ":" ? rest : readUri(`sms:?${rest}`).first("body");
	const numbers = withoutSeparators(head[1]).split(/[,;]/).filter(Boolean);
	const number = numbers.join(",");
	return {
		kind: "text",
		fields: { subtype: "sms", number, body },
		openUrl: `sms:${number}${body && `?body=${percentEncoded(body)}`}`,
		warnings: dialWarnings(numbers),
	};
}
