import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { type ColorName, colors, tw } from "@/constants/theme";
import { Touchable, type TouchableProps } from "./Touchable";

const FILLS = { plain: "", filled: "bg-sheet", active: "bg-primary" };

interface IconButtonProps extends Omit<TouchableProps, "onPress"> {
	icon: LucideIcon;
	/** For screen readers. */
	label: string;
	onPress(): void;
	variant?: keyof typeof FILLS;
	color?: ColorName;
}

export function IconButton({
	icon: Icon,
	label,
	onPress,
	variant = "plain",
	color = "white",
	style,
	...props
}: IconButtonProps): ReactNode {
	return (
		<Touchable
			aria-label={label}
			onPress={() => onPress()}
			style={[
				tw`size-12 items-center justify-center rounded-full ${FILLS[variant]}`,
				style,
			]}
			{...props}
		>
			<Icon size={22} color={colors[color]} />
		</Touchable>
	);
}
