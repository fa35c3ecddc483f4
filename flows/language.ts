import { getLocales } from "expo-localization";
import { activateLanguage } from "@/config/i18n";
import { isRightToLeft } from "@/constants/languages";
import { type Language, languageSchema } from "@/contract/languages";
import type { Services } from "@/services/services";
import { useDevice } from "@/stores/device";

/** The first of the phone's languages that Quadrel speaks. */
export function phoneLanguage(): Language {
	// By the tag, since older Androids give Indonesian the language code "in".
	const spoken = getLocales().map(
		(locale) => languageSchema.safeParse(locale.languageTag.split("-")[0]).data,
	);
	return spoken.find(Boolean) ?? "en";
}

export async function showLanguage(
	services: Services,
	language: Language,
): Promise<void> {
	await activateLanguage(language);
	await services.direction.apply(isRightToLeft(language));
}

export async function chooseLanguage(
	services: Services,
	language: Language,
): Promise<void> {
	await activateLanguage(language);
	// Stored before the direction changes, since that restarts the app.
	useDevice.setState({ language });
	await services.direction.apply(isRightToLeft(language));
}
