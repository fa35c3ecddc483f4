import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TabHeader } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { KIND_ICONS } from "@/constants/icons";
import { tw } from "@/constants/theme";
import { CODE_TYPES } from "@/contract/items";

export function CreateScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Screen header={<TabHeader title={t("common.tabs.create")} />}>
			<Text color="muted">{t("designer.choose_type")}</Text>
			<View style={tw`gap-3`}>
				{CODE_TYPES.map((type) => (
					<Touchable
						key={type}
						onPress={() => navigation.navigate("new_code", { type })}
						style={tw`flex-row items-center gap-4 rounded-2xl bg-card p-4`}
					>
						<IconTile icon={KIND_ICONS[type]} />
						<View style={tw`flex-1`}>
							<Text variant="strong">{t(`common.kinds.${type}`)}</Text>
							<Text variant="note" color="muted">
								{t(`designer.purposes.${type}`)}
							</Text>
						</View>
					</Touchable>
				))}
			</View>
		</Screen>
	);
}
