import { useTranslation } from "react-i18next";
import { revealAll } from "@/core/links/hidden-characters";
import type { Warning } from "@/core/links/reasons";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { isolate } from "@/utils/bidi";

export function useWarningWords(): (warning: Warning) => {
	title: string;
	message: string;
} {
	const { t } = useTranslation();
	const keepDirection = useIsRightToLeft() ? isolate : String;
	return ({ reason, subject = "" }) => {
		const key = reason === "userinfo" && !subject ? "userinfo-unnamed" : reason;
		const values = { subject: keepDirection(revealAll(subject)) };
		return {
			title: t(`result.reasons.${key}.title`, values),
			message: t(`result.reasons.${key}.message`, values),
		};
	};
}
