import type { ReactNode } from "react";
import { View } from "react-native";
import { tw } from "@/constants/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> {
	/** Names the group for screen readers. */
	label: string;
	options: { value: Value; label: string }[];
	value: Value;
	onChange(value: Value): void;
}

export function Segmented<Value extends string>({
	label,
	options,
	value,
	onChange,
}: ChoiceProps<Value>): ReactNode {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={tw`flex-row rounded-3xl bg-sheet p-0.5`}
		>
			{options.map((option) => (
				<Touchable
					key={option.value}
					role="radio"
					aria-checked={option.value === value}
					onPress={() => onChange(option.value)}
					style={tw.style(
						"min-h-11 shrink grow items-center justify-center rounded-3xl px-2",
						option.value === value && "bg-raised",
					)}
				>
					<Text
						variant="label"
						maxFontSizeMultiplier={1.3}
						style={tw`text-center`}
					>
						{option.label}
					</Text>
				</Touchable>
			))}
		</View>
	);
}
