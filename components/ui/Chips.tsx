import type { ReactNode } from "react";
import { View } from "react-native";
import { tw } from "@/constants/theme";
import type { ChoiceProps } from "./Segmented";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** One choice among pills. They wrap unless they sit in a sideways scroll view. */
export function Chips<Value extends string>({
	label,
	options,
	value,
	onChange,
	onSheet,
}: ChoiceProps<Value> & { onSheet?: boolean }): ReactNode {
	const restingFill = onSheet ? "bg-card" : "bg-sheet";
	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={tw`flex-row flex-wrap gap-2`}
		>
			{options.map((option) => (
				<Touchable
					key={option.value}
					role="radio"
					aria-checked={option.value === value}
					onPress={() => onChange(option.value)}
					style={tw.style(
						"min-h-11 justify-center rounded-3xl px-4",
						option.value === value ? "bg-primary" : restingFill,
					)}
				>
					<Text variant="label">{option.label}</Text>
				</Touchable>
			))}
		</View>
	);
}
