import type { Language } from "@/contract/languages";
import { PHRASEBOOKS } from "./languages";
import type { Phrasebook } from "./languages/phrasebook";

export function reply(
	locale: Language,
	name: keyof Phrasebook["replies"],
	count = 0,
): string {
	return PHRASEBOOKS[locale].replies[name].replace(
		"{count}",
		count.toLocaleString(locale),
	);
}
