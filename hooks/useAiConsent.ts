import { useTranslation } from "react-i18next";
import { ask } from "@/stores/overlays";
import { setPreference, signedInSession } from "@/stores/session";

/** Gives a check that says what is sent and asks, unless the user has agreed already. */
export function useAiConsent(): () => Promise<boolean> {
	const { t } = useTranslation();
	return async () => {
		if (signedInSession()?.preferences.aiConsent) return true;
		const agreed = await ask({
			title: t("settings.consent_title"),
			message: t("settings.consent_message"),
			confirmLabel: t("settings.consent_allow"),
			cancelLabel: t("common.not_now"),
		});
		if (agreed) setPreference("aiConsent", true);
		return agreed;
	};
}
