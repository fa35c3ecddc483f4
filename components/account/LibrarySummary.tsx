import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Loading } from "@/components/ui/Loading";
import { Text } from "@/components/ui/Text";
import { UserText } from "@/components/ui/UserText";
import { ITEM_ICONS } from "@/constants/icons";
import { colors, tw } from "@/constants/theme";
import { ITEM_KINDS } from "@/contract/items";
import { countItems } from "@/db/items";
import { useFormat } from "@/hooks/useFormat";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { useUser } from "@/stores/session";

/** Names the open library's account and counts what it holds. */
export function LibrarySummary(): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const user = useUser();
	const counts = useLibraryQuery(["counts"], countItems);
	const signInName = t(
		user?.providerId.startsWith("apple:")
			? "deletion.apple_account"
			: "deletion.google_account",
	);
	return (
		<View style={tw`gap-4 rounded-2xl bg-card p-4`}>
			<UserText variant="strong">{user?.email ?? signInName}</UserText>
			{counts.data ? (
				ITEM_KINDS.map((kind) => {
					const Icon = ITEM_ICONS[kind];
					return (
						<View accessible key={kind} style={tw`flex-row items-center gap-3`}>
							<Icon size={20} color={colors.muted} />
							<Text style={tw`flex-1`}>{t(`common.items.${kind}`)}</Text>
							<Text variant="strong">{format.number(counts.data[kind])}</Text>
						</View>
					);
				})
			) : (
				<Loading query={counts} />
			)}
		</View>
	);
}
