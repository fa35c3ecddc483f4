import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { cleanContact, contactLabel } from "@/core/contacts/fields";
import type { Content } from "@/core/content/types";
import { showScan } from "@/stores/shown-scan";

/** One button for each card in a scanned vCard or MECARD. */
export function SaveScannedContact({
	content,
}: {
	content: Content;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const cards =
		content.kind === "vcard"
			? [content.fields, ...content.fields.otherCards]
			: [];
	if (content.kind === "text" && content.fields.subtype === "mecard")
		cards.push(content.fields);

	return [...cards.map(cleanContact).entries()].map(([position, fields]) => (
		<Button
			key={position}
			icon={UserPlus}
			label={
				cards.length > 1
					? `${t("contacts.save_contact")} · ${contactLabel(fields)}`
					: t("contacts.save_contact")
			}
			onPress={() => {
				showScan(null);
				navigation.navigate("new_contact", { fields });
			}}
		/>
	));
}
