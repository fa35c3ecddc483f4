import type { Language } from "@/contract/languages";
import type { Strings, Translated } from "./translated";

const IMPORTS: Record<
	Language,
	() => Promise<{ strings: Translated<Strings> }>
> = {
	en: () => import("./en"),
	es: () => import("./es"),
	ar: () => import("./ar"),
	hi: () => import("./hi"),
	de: () => import("./de"),
	fr: () => import("./fr"),
	it: () => import("./it"),
	pt: () => import("./pt"),
	nl: () => import("./nl"),
	tr: () => import("./tr"),
	id: () => import("./id"),
	ja: () => import("./ja"),
	ko: () => import("./ko"),
	zh: () => import("./zh"),
};

/** Evaluates only the language that is asked for. All but English are model-written. */
export async function loadTranslation(
	language: Language,
): Promise<Translated<Strings>> {
	return (await IMPORTS[language]()).strings;
}
