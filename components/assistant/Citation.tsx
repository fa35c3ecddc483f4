import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { UserText } from "@/components/ui/UserText";
import { ITEM_ICONS, KIND_ICONS } from "@/constants/icons";
import { colors, tw } from "@/constants/theme";
import type { Item } from "@/db/items";
import { summarise } from "@/flows/assistant/summarise";
import { useOpenItem } from "@/hooks/useOpenItem";

export function Citation({ item }: { item: Item }): ReactNode {
	const { t } = useTranslation();
	const openItem = useOpenItem();
	const { id, kind, type, title } = useMemo(() => summarise(item), [item]);
	const Icon = kind === "scan" && type ? KIND_ICONS[type] : ITEM_ICONS[kind];
	return (
		<Touchable
			onPress={() => {
				Keyboard.dismiss();
				openItem({ kind, id });
			}}
			style={tw`min-h-11 max-w-full flex-row items-center gap-2 rounded-full border border-border bg-card px-4`}
		>
			<Icon size={18} color={colors.link} style={tw`shrink-0`} />
			<UserText
				variant="label"
				color="link"
				numberOfLines={1}
				// The end of a host says whose it is.
				ellipsizeMode={type === "url" ? "head" : "tail"}
				style={tw`shrink`}
			>
				{title || t(type ? `common.kinds.${type}` : "cards.unread")}
			</UserText>
		</Touchable>
	);
}
