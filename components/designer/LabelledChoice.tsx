import type { ReactNode } from "react";
import { View } from "react-native";
import { type ChoiceProps, Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";

export function LabelledChoice<Value extends string>(
	props: ChoiceProps<Value>,
): ReactNode {
	return (
		<View style={tw`gap-1`}>
			<Text variant="label">{props.label}</Text>
			<Segmented {...props} />
		</View>
	);
}
