import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, colors, tw } from "@/constants/theme";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { UserText } from "./UserText";

interface ActionRowProps extends Omit<TouchableProps, "onPress"> {
	icon: LucideIcon;
	label: string;
	detail?: string;
	color?: ColorName;
	end?: ReactNode;
	onPress(): void;
}

export function ActionRow({
	icon: Icon,
	label,
	detail,
	color = "white",
	end,
	onPress,
	...props
}: ActionRowProps): ReactNode {
	return (
		<Touchable
			onPress={() => onPress()}
			style={tw`min-h-12 flex-row items-center gap-4 py-2`}
			{...props}
		>
			<Icon size={22} color={colors[color]} />
			<View style={tw`flex-1`}>
				<Text color={color}>{label}</Text>
				{detail ? (
					<UserText variant="small" color="muted">
						{detail}
					</UserText>
				) : null}
			</View>
			{end}
		</Touchable>
	);
}
