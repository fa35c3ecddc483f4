import { getLocales } from "expo-localization";
import { usesLatinScript } from "@/constants/languages";
import type { Language } from "@/contract/languages";
import { useLanguage } from "./useLanguage";

export interface Format {
	number(value: number): string;
	date(moment: Date): string;
	time(moment: Date): string;
}

// Making a formatter is slow on Android, and every list row needs one.
const formats: Partial<Record<Language, Format>> = {};

/** The phone's own variety, such as en-GB. Elsewhere a region could change the digits or the script. */
function dateLocale(language: Language): string {
	const [{ languageCode, regionCode }] = getLocales();
	return languageCode === language && regionCode && usesLatinScript(language)
		? `${language}-${regionCode}`
		: language;
}

function createFormat(language: Language): Format {
	const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
	const dates = new Intl.DateTimeFormat(dateLocale(language), {
		year: "numeric",
		month: "short",
		day: "numeric",
	});
	const times = new Intl.DateTimeFormat(dateLocale(language), {
		hour: "numeric",
		minute: "2-digit",
	});
	return {
		number: (value) => numbers.format(value),
		date: (moment) => dates.format(moment),
		time: (moment) => times.format(moment),
	};
}

export function useFormat(): Format {
	const language = useLanguage();
	formats[language] ??= createFormat(language);
	return formats[language];
}
