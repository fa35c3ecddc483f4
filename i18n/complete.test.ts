import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import appConfig from "@/app.json";
import { LANGUAGES } from "@/contract/languages";
import { strings as english } from "./en";
import { loadTranslation } from "./load";

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

function flatten(strings, prefix = "") {
	return Object.entries(strings).flatMap(([key, value]) =>
		typeof value === "string"
			? [[prefix + key, value]]
			: flatten(value, `${prefix}${key}.`),
	);
}

const source = new Map(flatten(english));
const isPlural = (key) =>
	PLURAL_ENDING.test(key) && source.has(key.replace(PLURAL_ENDING, "_one"));
const placeholders = (text) => (text.match(/{{.+?}}/g) ?? []).sort();

describe.each(LANGUAGES)("%s", (language) => {
	test("has every key, in each of its plural forms", async () => {
		const forms = new Intl.PluralRules(language).resolvedOptions()
			.pluralCategories;
		const wanted = [...source.keys()].flatMap((key) =>
			isPlural(key)
				? forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`))
				: key,
		);
		expect(
			flatten(await loadTranslation(language))
				.map(([key]) => key)
				.sort(),
		).toEqual([...new Set(wanted)].sort());
	});

	test("keeps every placeholder", async () => {
		for (const [key, text] of flatten(await loadTranslation(language))) {
			const original = source.get(
				isPlural(key) ? key.replace(PLURAL_ENDING, "_other") : key,
			);
			// Arabic spells none, one and two out.
			const maySpellOut = language === "ar" && /_(zero|one|two)$/.test(key);
			const needed = (name) => !(maySpellOut && name.startsWith("{{count"));
			expect(text.trim(), key).not.toBe("");
			expect(placeholders(text).filter(needed), key).toEqual(
				placeholders(original).filter(needed),
			);
		}
	});

	test.skipIf(language === "en")("leaves no sentence in English", async () => {
		const untranslated = flatten(await loadTranslation(language)).filter(
			([key, text]) => text === source.get(key) && /(\b[a-z]+ ){2}/.test(text),
		);
		expect(untranslated).toEqual([]);
	});

	test("has the system's permission texts", () => {
		const namesIn = (locale) =>
			Object.keys(
				JSON.parse(readFileSync(`i18n/${locale}/permissions.json`, "utf8")).ios,
			);
		expect(Object.values(appConfig.expo.locales)).toContain(
			`./i18n/${language}/permissions.json`,
		);
		expect(namesIn(language)).toEqual(namesIn("en"));
	});
});
