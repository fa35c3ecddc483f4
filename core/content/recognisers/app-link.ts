// scheme:anything, for the schemes that no other recogniser knows.
import {
	hiddenCharactersIn,
	isSpellingMark,
} from "@/core/links/hidden-characters";
import { warningsFrom } from "@/core/links/reasons";
import { parseUrl } from "@/core/links/tables";
import type { Recognised } from "../types";
import { splitOnce } from "../uri";

type Opening = Pick<Recognised, "openUrl" | "warnings">;

const SCRIPTS = new Set(["javascript", "vbscript"]);
const UNSAFE = new Set([
	...SCRIPTS,
	..."data file content blob intent itms-services android-app filesystem jar view-source".split(
		" ",
	),
]);
/** Without "//", only known schemes count: "SN:4711" and "Note:call" are plain text. */
const WITHOUT_SLASHES = new Set(
	`bitcoin bitcoincash ethereum litecoin dogecoin monero solana lightning wc magnet spotify skype callto
	facetime facetime-audio sip sips xmpp matrix nostr market maps geo fido lpa tg whatsapp`.split(
		/\s+/,
	),
);

/** Hands the link over as it is. Android matches only a scheme in small letters. */
export function openingInApp(link: string): Opening {
	const [written, rest] = splitOnce(link, ":");
	const scheme = schemeOf(written);
	return {
		openUrl: `${scheme}:${rest}`,
		warnings: warningsFrom({
			"app-scheme": scheme,
			"hidden-chars": !hiddenCharactersIn(link).every(isSpellingMark),
		}),
	};
}

/** Browsers skip control characters here, so "java\nscript" is a script. */
function schemeOf(written: string): string {
	return written.replace(/\p{Cc}/gu, "").toLowerCase();
}

function openingOf(link: string, scheme: string, rest: string): Opening | null {
	// "Content: 500 ml" is a sentence.
	if (!/^\S/.test(rest) && !SCRIPTS.has(scheme)) return null;
	if (UNSAFE.has(scheme))
		return { warnings: warningsFrom({ "unsafe-scheme": scheme }) };
	// A browser would mend "https:example.com" and open it with none of the checks made.
	if (/^https?$/.test(scheme))
		return { warnings: warningsFrom({ malformed: true }) };
	const isOneWord = !/\s/.test(link.slice(0, -rest.length));
	return isOneWord && (rest.startsWith("//") || WITHOUT_SLASHES.has(scheme))
		? openingInApp(link)
		: null;
}

export function recogniseAppLink(text: string): Recognised | null {
	const [written, rest] = splitOnce(text, ":");
	const scheme = schemeOf(written);
	if (!rest || !/^[a-z][a-z0-9+.-]*$/.test(scheme)) return null;
	const opening = openingOf(text, scheme, rest);
	if (!opening) return null;
	const host = /^https?$/.test(scheme)
		? null
		: parseUrl(text)?.hostname || null;
	return {
		kind: "text",
		fields: { subtype: "app", text, scheme, host },
		...opening,
	};
}
