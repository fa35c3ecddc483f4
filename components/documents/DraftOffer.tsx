import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { Text } from "@/components/ui/Text";
import { ITEM_ICONS } from "@/constants/icons";
import { tw } from "@/constants/theme";
import { useDraft } from "@/hooks/useDraft";

/** Leads back to a document that was begun and not saved. */
export function DraftOffer(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const count = useDraft().data?.pages.length;
	if (!count) return null;
	return (
		<View style={tw`rounded-2xl bg-sheet px-4`}>
			<ActionRow
				icon={ITEM_ICONS.document}
				label={t("documents.unsaved")}
				detail={t("documents.page_count", { count })}
				end={
					<Text variant="label" color="link">
						{t("documents.resume")}
					</Text>
				}
				onPress={() => navigation.navigate("pages")}
			/>
		</View>
	);
}
