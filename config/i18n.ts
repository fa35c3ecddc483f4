// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@/contract/languages";
import { loadTranslation } from "@/i18n/load";
import type { Strings } from "@/i18n/translated";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: Strings };
	}
}

void i18next.use(initReactI18next).init({
	resources: {},
	fallbackLng: false,
	interpolation: { escapeValue: false },
});

export async function activateLanguage(language: Language): Promise<void> {
	i18next.addResourceBundle(
		language,
		"translation",
		await loadTranslation(language),
	);
	await i18next.changeLanguage(language);
}
