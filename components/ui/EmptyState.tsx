import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors, tw } from "@/constants/theme";
import { Button } from "./Button";
import { Text } from "./Text";

interface EmptyStateProps {
	icon: LucideIcon;
	title: string;
	message: string;
	action?: { label: string; onPress(): void };
}

const VIEWFINDER =
	"M24 42V32a12 12 0 0 1 12-12h10M98 20h10a12 12 0 0 1 12 12v10M120 94v10a12 12 0 0 1-12 12H98M46 116H36a12 12 0 0 1-12-12V94";

function Illustration({ icon: Icon }: { icon: LucideIcon }): ReactNode {
	return (
		<View aria-hidden>
			<Svg width={144} height={136}>
				<Circle cx={72} cy={68} r={66} fill={colors.card} />
				<Rect
					x={40}
					y={36}
					width={64}
					height={64}
					rx={16}
					fill={colors.sheet}
				/>
				<Path
					d={VIEWFINDER}
					fill="none"
					stroke={colors.primary}
					strokeWidth={4}
					strokeLinecap="round"
				/>
			</Svg>
			<View style={tw`absolute inset-0 items-center justify-center`}>
				<Icon size={32} color={colors.link} />
			</View>
		</View>
	);
}

export function EmptyState({
	icon,
	title,
	message,
	action,
}: EmptyStateProps): ReactNode {
	return (
		<View style={tw`grow items-center justify-center gap-2 p-6`}>
			<Illustration icon={icon} />
			<Text variant="heading" style={tw`mt-2 text-center`}>
				{title}
			</Text>
			<Text variant="note" color="muted" style={tw`text-center`}>
				{message}
			</Text>
			{action && <Button {...action} style={tw`mt-3 max-w-full`} />}
		</View>
	);
}
