import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, tw } from "@/constants/theme";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const TONES = {
	info: { color: "link", icon: Info },
	good: { color: "good", icon: CircleCheck },
	caution: { color: "caution", icon: TriangleAlert },
	danger: { color: "danger", icon: TriangleAlert },
} as const;

interface NoticeProps {
	tone: keyof typeof TONES;
	icon?: LucideIcon;
	title?: string;
	message: string;
	action?: { label: string; onPress(): void };
}

export function Notice({
	tone,
	icon,
	title,
	message,
	action,
}: NoticeProps): ReactNode {
	const { color } = TONES[tone];
	const Icon = icon ?? TONES[tone].icon;
	return (
		<View
			role={tone === "danger" ? "alert" : undefined}
			style={tw`flex-row gap-3 rounded-2xl bg-${color}/10 p-3`}
		>
			<Icon size={20} color={colors[color]} />
			<View style={tw`flex-1 gap-0.5`}>
				{title ? (
					<Text variant="label" color={color}>
						{title}
					</Text>
				) : null}
				<Text variant="note">{message}</Text>
				{action && (
					<TextButton {...action} style={tw`-my-2 items-start self-start`} />
				)}
			</View>
		</View>
	);
}
