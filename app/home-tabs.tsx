import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import LibraryBig from "lucide-react-native/icons/library-big";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { TabRoutes } from "@/config/routes";
import { ITEM_ICONS } from "@/constants/icons";
import { colors, fonts } from "@/constants/theme";
import { AssistantScreen } from "./assistant";
import { CreateScreen } from "./create";
import { LibraryScreen } from "./library";
import { ProfileScreen } from "./profile";
import { ScanScreen } from "./scan";

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
	scan: ITEM_ICONS.scan,
	create: ITEM_ICONS.code,
	library: LibraryBig,
	assistant: Sparkles,
	profile: UserRound,
};

export function HomeTabs(): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	return (
		<Tabs.Navigator
			screenOptions={({ route }) => {
				const Icon = ICONS[route.name];
				return {
					headerShown: false,
					title: t(`common.tabs.${route.name}`),
					tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
					tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
					tabBarInactiveTintColor: colors.muted,
					tabBarLabelPosition: "below-icon",
					tabBarAllowFontScaling: false,
					tabBarLabelStyle: {
						fontFamily: fonts.regular,
						fontWeight: "normal",
						fontSize: 11,
						lineHeight: 18,
						marginHorizontal: -5,
						maxWidth: 80,
					},
					tabBarStyle: { height: 64 + insets.bottom, paddingTop: 2 },
				};
			}}
		>
			<Tabs.Screen name="scan" component={ScanScreen} />
			<Tabs.Screen name="create" component={CreateScreen} />
			<Tabs.Screen name="library" component={LibraryScreen} />
			<Tabs.Screen name="assistant" component={AssistantScreen} />
			<Tabs.Screen name="profile" component={ProfileScreen} />
		</Tabs.Navigator>
	);
}
