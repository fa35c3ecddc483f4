import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { type ColorName, colors, tw } from "@/constants/theme";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
	primary: { fill: "primary", ink: "white" },
	secondary: { fill: "border", ink: "white" },
	destructive: { fill: "destructive", ink: "white" },
	light: { fill: "white", ink: "page" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, "onPress"> {
	label: string;
	onPress(): void;
	variant?: keyof typeof VARIANTS;
	icon?: LucideIcon;
	busy?: boolean;
}

export function Button({
	label,
	onPress,
	variant = "primary",
	icon: Icon,
	busy,
	disabled,
	style,
	...props
}: ButtonProps): ReactNode {
	const { fill, ink } = VARIANTS[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={busy}
			disabled={disabled || busy}
			onPress={() => onPress()}
			style={[
				tw`min-h-12 flex-row items-center justify-center gap-2 rounded-3xl px-5 py-2 bg-${fill}`,
				style,
			]}
			{...props}
		>
			{busy ? (
				<ActivityIndicator aria-hidden color={colors[ink]} />
			) : (
				Icon && <Icon size={20} color={colors[ink]} style={tw`shrink-0`} />
			)}
			<Text color={ink} variant="strong" style={tw`shrink text-center`}>
				{label}
			</Text>
		</Touchable>
	);
}
