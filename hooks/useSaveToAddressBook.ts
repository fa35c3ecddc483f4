import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { saveToAddressBook } from "@/flows/contacts/save-contact";
import { ask, showToast } from "@/stores/overlays";
import { useLibrary } from "./useLibrary";
import { useServices } from "./useServices";

export function useSaveToAddressBook(): (contactId: string) => Promise<void> {
	const { t } = useTranslation();
	const { addressBook } = useServices();
	const library = useLibrary();
	return async (contactId) => {
		const outcome = await saveToAddressBook(addressBook, library, contactId);
		if (outcome === "saved") showToast({ text: t("contacts.saved_to_phone") });
		if (outcome !== "denied") return;
		const wantsSettings = await ask({
			title: t("contacts.denied_title"),
			message: t("contacts.denied_message"),
			confirmLabel: t("common.open_settings"),
			cancelLabel: t("common.not_now"),
		});
		if (wantsSettings) await openSettings();
	};
}
