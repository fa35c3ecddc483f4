import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "@/constants/theme";

export function Logo({ size }: { size: number }): ReactNode {
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
			<Rect width={96} height={96} rx={24} fill={colors.primary} />
			<Rect
				x={22}
				y={22}
				width={48}
				height={48}
				rx={14}
				fill="none"
				stroke={colors.white}
				strokeWidth={8}
			/>
			<Rect
				x={37.5}
				y={37.5}
				width={17}
				height={17}
				rx={5}
				fill={colors.white}
			/>
			<Path
				d="M64 64l12 12"
				stroke={colors.white}
				strokeWidth={8}
				strokeLinecap="round"
			/>
		</Svg>
	);
}
