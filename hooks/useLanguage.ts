import { useTranslation } from "react-i18next";
import { isRightToLeft } from "@/constants/languages";
import type { Language } from "@/contract/languages";

export function useLanguage(): Language {
	return useTranslation().i18n.language as Language;
}

export function useIsRightToLeft(): boolean {
	return isRightToLeft(useLanguage());
}
