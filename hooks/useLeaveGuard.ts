import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ask } from "@/stores/overlays";

/** Asks before a screen with unsaved changes is left. Call the result once they are saved. */
export function useLeaveGuard(hasChanges: boolean): () => void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isReleased = useRef(false);

	usePreventRemove(hasChanges, async ({ data }) => {
		const mayLeave =
			isReleased.current ||
			(await ask({
				title: t("common.discard_title"),
				message: t("common.discard_message"),
				confirmLabel: t("common.discard"),
				cancelLabel: t("common.keep_editing"),
				destructive: true,
			}));
		if (mayLeave) navigation.dispatch(data.action);
	});

	return () => {
		isReleased.current = true;
	};
}
