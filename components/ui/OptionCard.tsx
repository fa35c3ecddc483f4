import type { ReactNode } from "react";
import { View } from "react-native";
import { tw } from "@/constants/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionCardProps {
	title: string;
	description: string;
	selected: boolean;
	onPress(): void;
	badge?: ReactNode;
	start?: ReactNode;
	end?: ReactNode;
}

/** One of a few large choices. */
export function OptionCard({
	title,
	description,
	selected,
	onPress,
	badge,
	start,
	end,
}: OptionCardProps): ReactNode {
	return (
		<Touchable
			role="radio"
			aria-checked={selected}
			onPress={onPress}
			style={tw.style(
				"flex-row items-center gap-3 rounded-2xl border-2 bg-card px-4 py-3.5",
				selected ? "border-primary" : "border-sheet",
			)}
		>
			{start}
			<View style={tw`flex-1`}>
				<View style={tw`flex-row flex-wrap items-center gap-x-2`}>
					<Text variant="strong">{title}</Text>
					{badge}
				</View>
				<Text variant="small" color="muted">
					{description}
				</Text>
			</View>
			{end}
		</Touchable>
	);
}
