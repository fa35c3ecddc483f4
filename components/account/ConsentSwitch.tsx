import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "@/components/ui/ActionRow";
import { CheckMark } from "@/components/ui/CheckMark";
import { useAiConsent } from "@/hooks/useAiConsent";
import { setPreference, usePreference } from "@/stores/session";

export function ConsentSwitch(): ReactNode {
	const { t } = useTranslation();
	const hasConsented = usePreference("aiConsent");
	const askForConsent = useAiConsent();
	return (
		<ActionRow
			icon={Sparkles}
			role="switch"
			aria-checked={hasConsented}
			label={t("settings.consent")}
			detail={t(hasConsented ? "settings.consent_on" : "settings.consent_off")}
			end={<CheckMark checked={hasConsented} />}
			onPress={
				hasConsented ? () => setPreference("aiConsent", false) : askForConsent
			}
		/>
	);
}
