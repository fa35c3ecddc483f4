import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import type { StackRoutes } from "@/config/routes";
import { ITEM_ICONS } from "@/constants/icons";
import type { ItemKind } from "@/contract/items";

const CREATION_FLOWS: Record<ItemKind, NonNullable<StackRoutes["home"]>> = {
	scan: { screen: "scan", params: { mode: "code" } },
	contact: { screen: "scan", params: { mode: "card" } },
	document: { screen: "scan", params: { mode: "document" } },
	code: { screen: "create" },
};

export function NoItemsYet({ kind }: { kind: ItemKind }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	// A fresh object each time: the navigator ignores parameters that it has seen before.
	const start = (): void =>
		navigation.navigate("home", { ...CREATION_FLOWS[kind] }, { pop: true });
	return (
		<EmptyState
			icon={ITEM_ICONS[kind]}
			title={t(`library.empty.${kind}.title`)}
			message={t(`library.empty.${kind}.message`)}
			action={{ label: t(`library.empty.${kind}.action`), onPress: start }}
		/>
	);
}

export function NoMatches({ onClear }: { onClear(): void }): ReactNode {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={SearchX}
			title={t("library.no_matches_title")}
			message={t("library.no_matches_message")}
			action={{ label: t("library.show_everything"), onPress: onClear }}
		/>
	);
}
