import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tw } from "@/constants/theme";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { UserText } from "./UserText";

interface HeaderProps {
	title: string;
	end?: ReactNode;
}

export function BackButton({ onPress }: { onPress?(): void }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton
			icon={useIsRightToLeft() ? ArrowRight : ArrowLeft}
			label={t("common.back")}
			onPress={onPress ?? navigation.goBack}
		/>
	);
}

/** The top of a pushed screen. `start` replaces the Back button. */
export function Header({
	title,
	start,
	end,
}: HeaderProps & { start?: ReactNode }): ReactNode {
	return (
		<View style={tw`min-h-16 flex-row items-center gap-2 px-3`}>
			<View style={tw`min-w-12 flex-row`}>{start ?? <BackButton />}</View>
			<UserText
				role="heading"
				variant="heading"
				numberOfLines={2}
				style={tw`flex-1 text-center`}
			>
				{title}
			</UserText>
			<View style={tw`min-w-12 flex-row justify-end`}>{end}</View>
		</View>
	);
}

/** The top of a tab. */
export function TabHeader({ title, end }: HeaderProps): ReactNode {
	return (
		<View style={tw`min-h-16 flex-row items-center gap-2 px-6`}>
			<Text role="heading" variant="title" style={tw`flex-1`}>
				{title}
			</Text>
			{end}
		</View>
	);
}
