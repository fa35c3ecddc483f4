import type { Language } from "@/contract/languages";

export const LANGUAGE_NAMES: Record<Language, string> = {
	en: "English",
	es: "Español",
	ar: "العربية",
	hi: "हिन्दी",
	de: "Deutsch",
	fr: "Français",
	it: "Italiano",
	pt: "Português",
	nl: "Nederlands",
	tr: "Türkçe",
	id: "Bahasa Indonesia",
	ja: "日本語",
	ko: "한국어",
	zh: "中文",
};

export function isRightToLeft(language: Language): boolean {
	return language === "ar";
}

/** These scripts stack marks above and below their letters. */
export function needsTallLines(language: Language): boolean {
	return language === "ar" || language === "hi";
}

export function usesLatinScript(language: Language): boolean {
	return !["ar", "hi", "ja", "ko", "zh"].includes(language);
}
