import type { Language } from "@/contract/languages";
import { ar } from "./ar";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { hi } from "./hi";
import { id } from "./id";
import { it } from "./it";
import { ja } from "./ja";
import { ko } from "./ko";
import { nl } from "./nl";
import type { Phrasebook } from "./phrasebook";
import { pt } from "./pt";
import { tr } from "./tr";
import { zh } from "./zh";

export const PHRASEBOOKS: Record<Language, Phrasebook> = {
	en,
	es,
	ar,
	hi,
	de,
	fr,
	it,
	pt,
	nl,
	tr,
	id,
	ja,
	ko,
	zh,
};
