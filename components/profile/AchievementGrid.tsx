import type { LucideIcon } from "lucide-react-native";
import Flame from "lucide-react-native/icons/flame";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { ITEM_ICONS } from "@/constants/icons";
import { colors, tw } from "@/constants/theme";
import type { AchievementKey } from "@/core/progress/achievements";
import type { AchievementRecord } from "@/db/schema";

const ICONS: Record<AchievementKey, LucideIcon> = {
	first_scan: ITEM_ICONS.scan,
	hundred_scans: Trophy,
	ten_cards: ITEM_ICONS.contact,
	ten_documents: ITEM_ICONS.document,
	ten_codes: ITEM_ICONS.code,
	week_streak: Flame,
};

export function AchievementGrid({
	achievements,
}: {
	achievements: AchievementRecord[];
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={tw`flex-row flex-wrap gap-2.5`}>
			{achievements.map(({ key, unlockedAt, progress, target }) => {
				const Icon = ICONS[key];
				const name = t(`profile.achievement_names.${key}`);
				return (
					<View
						accessible
						tabIndex={0}
						key={key}
						style={tw`min-w-25 grow basis-1/4 items-center gap-2 rounded-2xl bg-card px-2 py-4`}
					>
						<Icon
							size={28}
							color={unlockedAt ? colors.caution : colors.muted}
						/>
						<Text variant="small" style={tw`grow text-center`}>
							{name}
						</Text>
						<View style={tw`w-16`}>
							<ProgressBar
								label={name}
								fraction={progress / target}
								color={unlockedAt ? "caution" : "primary"}
							/>
						</View>
						<Text variant="small" color="muted" style={tw`text-center`}>
							{unlockedAt
								? t("profile.unlocked")
								: t("profile.progress", { progress, target })}
						</Text>
					</View>
				);
			})}
		</View>
	);
}
