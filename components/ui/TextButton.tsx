import type { ReactNode } from "react";
import { type ColorName, tw } from "@/constants/theme";
import { Text, type TextProps } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends Omit<TouchableProps, "onPress"> {
	label: string;
	onPress(): void;
	color?: ColorName;
	variant?: TextProps["variant"];
}

export function TextButton({
	label,
	onPress,
	color = "link",
	variant = "label",
	style,
	...props
}: TextButtonProps): ReactNode {
	return (
		<Touchable
			onPress={() => onPress()}
			style={[tw`min-h-11 min-w-11 items-center justify-center`, style]}
			{...props}
		>
			<Text variant={variant} color={color}>
				{label}
			</Text>
		</Touchable>
	);
}
