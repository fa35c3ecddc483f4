import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ask } from "@/stores/overlays";
import { type Action, useAction } from "./useAction";

/** For a screen that shows one thing: asks in that section's words, deletes the thing, and goes back. */
export function useConfirmedDelete(
	section: "collections" | "contacts" | "designer" | "documents",
	remove: () => Promise<unknown>,
): Action<void> {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return useAction(async () => {
		const confirmed = await ask({
			title: t(`${section}.delete_title`),
			message: t(`${section}.delete_message`),
			confirmLabel: t("common.delete"),
			destructive: true,
		});
		if (!confirmed) return;
		await remove();
		navigation.goBack();
	});
}
