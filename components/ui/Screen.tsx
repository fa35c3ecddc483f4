import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tw } from "@/constants/theme";

interface ScreenProps {
	header?: ReactNode;
	/** The main buttons, which stay at the bottom while the content scrolls. */
	footer?: ReactNode;
	/** Off for content that scrolls by itself, which then gets no padding either. */
	scroll?: boolean;
	children: ReactNode;
}

export function Screen({
	header,
	footer,
	scroll = true,
	children,
}: ScreenProps): ReactNode {
	const insets = useSafeAreaInsets();
	const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
	return (
		<View
			style={[
				tw`flex-1 bg-page`,
				{
					paddingTop: insets.top,
					paddingBottom: isAboveTabBar ? 0 : insets.bottom,
				},
			]}
		>
			{header}
			{scroll ? (
				<KeyboardAwareScrollView
					bottomOffset={48}
					keyboardDismissMode="on-drag"
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={tw`grow`}
				>
					<View style={tw`grow gap-4 px-6 pb-4 pt-2`}>{children}</View>
				</KeyboardAwareScrollView>
			) : (
				<View style={tw`flex-1`}>{children}</View>
			)}
			{footer && <View style={tw`gap-3 px-6 pb-4 pt-2`}>{footer}</View>}
		</View>
	);
}
