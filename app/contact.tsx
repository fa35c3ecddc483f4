import Check from "lucide-react-native/icons/check";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardPhoto } from "@/components/cards/CardPhoto";
import { AddToCollectionRow } from "@/components/collections/CollectionPicker";
import { ContactDetails } from "@/components/contacts/ContactDetails";
import { DuplicateNotice } from "@/components/contacts/DuplicateNotice";
import { ExportSheet } from "@/components/contacts/ExportSheet";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { TextButton } from "@/components/ui/TextButton";
import type { ScreenProps } from "@/config/routes";
import { tw } from "@/constants/theme";
import { contactLabel } from "@/core/contacts/fields";
import { deleteItem } from "@/flows/delete-item";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { useItem, useLibrary } from "@/hooks/useLibrary";
import { useSaveToAddressBook } from "@/hooks/useSaveToAddressBook";

export function ContactScreen({
	route,
	navigation,
}: ScreenProps<"contact">): ReactNode {
	const { id } = route.params;
	const { t } = useTranslation();
	const library = useLibrary();
	const query = useItem("contact", id);
	const [isExporting, setIsExporting] = useState(false);
	const saveToPhone = useAction(useSaveToAddressBook());
	const remove = useConfirmedDelete("contacts", () =>
		deleteItem(library, { kind: "contact", id }),
	);

	const contact = query.data;
	if (!contact)
		return (
			<Screen header={<Header title={t("contacts.title")} />}>
				<Loading query={query} />
			</Screen>
		);
	const hasDetails = contactLabel(contact) !== "";
	const isOnPhone = contact.savedToDevice;

	return (
		<Screen
			header={
				<Header
					title={t("contacts.title")}
					end={
						<TextButton
							label={t("common.edit")}
							style={tw`px-3`}
							onPress={() => navigation.navigate("contact_edit", { id })}
						/>
					}
				/>
			}
			footer={
				hasDetails && (
					<Button
						label={t(
							isOnPhone ? "contacts.on_phone" : "contacts.save_to_phone",
						)}
						icon={isOnPhone ? Check : undefined}
						variant={isOnPhone ? "secondary" : "primary"}
						disabled={isOnPhone}
						busy={saveToPhone.isRunning}
						onPress={() => saveToPhone.run(id)}
					/>
				)
			}
		>
			<CardPhoto contact={contact} />
			{hasDetails && <ContactDetails contact={contact} />}
			<DuplicateNotice id={id} contact={contact} />
			<View>
				{hasDetails && (
					<ActionRow
						icon={Share2}
						label={t("contacts.export")}
						onPress={() => setIsExporting(true)}
					/>
				)}
				<AddToCollectionRow item={{ kind: "contact", id }} />
				<ActionRow
					icon={Trash}
					color="danger"
					label={t("common.delete")}
					onPress={remove.run}
				/>
			</View>
			<ExportSheet
				scope={isExporting ? { ids: [id] } : null}
				onClose={() => setIsExporting(false)}
			/>
		</Screen>
	);
}
