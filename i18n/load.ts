import type { Language } from "@/contract/languages";
import type { Strings, Translated } from "./translated";

/** Evaluates only the language that is asked for. */
export async function loadTranslation(
	language: Language,
): Promise<Translated<Strings>> {
	return (await (language === "ar" ? import("./ar") : import("./en"))).strings;
}
