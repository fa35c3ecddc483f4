import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, tw } from "@/constants/theme";

/** The rounded square at the start of a row, holding an icon or anything else. */
export function IconTile({
	icon: Icon,
	children,
}: {
	icon?: LucideIcon;
	children?: ReactNode;
}): ReactNode {
	return (
		<View
			aria-hidden
			style={tw`size-11 items-center justify-center overflow-hidden rounded-xl bg-muted/20`}
		>
			{Icon ? <Icon size={22} color={colors.link} /> : children}
		</View>
	);
}
