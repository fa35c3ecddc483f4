import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";

interface LabelledProps {
	label: string;
	end: ReactNode;
	children: ReactNode;
}

export function Labelled({ label, end, children }: LabelledProps): ReactNode {
	return (
		<View style={tw`flex-row items-center gap-3`}>
			<View style={tw`flex-1`}>
				<Text variant="small" color="muted">
					{label}
				</Text>
				{children}
			</View>
			{end}
		</View>
	);
}
