const SHARED = /[\p{Script=Common}\p{Script=Inherited}]/u;
const SCRIPTS = Object.entries({
	latin: /\p{Script=Latin}/u,
	cjk: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Bopomofo}]/u,
	cyrillic: /\p{Script=Cyrillic}/u,
	greek: /\p{Script=Greek}/u,
	armenian: /\p{Script=Armenian}/u,
	georgian: /\p{Script=Georgian}/u,
	cherokee: /\p{Script=Cherokee}/u,
	arabic: /\p{Script=Arabic}/u,
	hebrew: /\p{Script=Hebrew}/u,
	devanagari: /\p{Script=Devanagari}/u,
	bengali: /\p{Script=Bengali}/u,
	thai: /\p{Script=Thai}/u,
});

const LATIN_LOOKING_CYRILLIC = /^[аысԁеԍһіюјӏорԗԛѕԝхуъьҽпгѵѡү0-9-]+$/;
const CYRILLIC_COUNTRIES = new Set(
	"bg by kg kz mk mn rs ru su tj ua uz".split(" "),
);

function scriptsOf(label: string): Set<string> {
	return new Set(
		Array.from(label)
			.filter((character) => !SHARED.test(character))
			.map(
				(character) =>
					SCRIPTS.find(([, pattern]) => pattern.test(character))?.[0] ??
					"other",
			),
	);
}

/** Latin beside Chinese, Japanese or Korean is the one everyday mix (UTS #39 §5.2). */
export function mixesScripts(label: string): boolean {
	const scripts = scriptsOf(label);
	if (scripts.has("cjk")) scripts.delete("latin");
	return scripts.size > 1;
}

export function isCyrillicPosingAsLatin(
	label: string,
	topLevel: string,
): boolean {
	return (
		LATIN_LOOKING_CYRILLIC.test(label) &&
		scriptsOf(label).has("cyrillic") &&
		!CYRILLIC_COUNTRIES.has(topLevel) &&
		!scriptsOf(topLevel).has("cyrillic")
	);
}
