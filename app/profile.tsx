import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AchievementGrid } from "@/components/profile/AchievementGrid";
import { StatCards } from "@/components/profile/StatCards";
import { TabHeader } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useStatistics } from "@/hooks/useStatistics";

export function ProfileScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const statistics = useStatistics();
	const settingsButton = (
		<IconButton
			icon={Settings}
			variant="filled"
			label={t("settings.title")}
			onPress={() => navigation.navigate("settings")}
		/>
	);
	return (
		<Screen
			header={
				<TabHeader title={t("common.tabs.profile")} end={settingsButton} />
			}
		>
			{statistics.data ? (
				<>
					<StatCards statistics={statistics.data} />
					<Text role="heading" variant="label">
						{t("profile.achievements")}
					</Text>
					<AchievementGrid achievements={statistics.data.achievements} />
				</>
			) : (
				<Loading query={statistics} />
			)}
		</Screen>
	);
}
