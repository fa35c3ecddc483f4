import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, tw } from "@/constants/theme";

interface ProgressBarProps {
	/** For screen readers. */
	label: string;
	/** From 0 to 1. */
	fraction: number;
	color?: ColorName;
}

export function ProgressBar({
	label,
	fraction,
	color = "primary",
}: ProgressBarProps): ReactNode {
	const percent = Math.round(Math.min(fraction, 1) * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={tw`h-1.5 self-stretch overflow-hidden rounded-full bg-border`}
		>
			<View
				style={[tw`h-full rounded-full bg-${color}`, { width: `${percent}%` }]}
			/>
		</View>
	);
}
