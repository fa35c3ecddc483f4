import { type ReactNode, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedProps,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/constants/theme";
import { throughCover } from "@/core/pages/framing";
import type { Size } from "@/core/pages/geometry";
import type { Sighting } from "@/hooks/useLiveOutline";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const GLIDE = { duration: 220 };

function coordinates({ corners, photo }: Sighting, view: Size): number[] {
	return throughCover(corners, photo, view).flatMap(({ x, y }) => [x, y]);
}

/** A phone held sideways turns its shots, though not the upright screen, and does not say which way. */
function isTurned({ photo }: Sighting, view: Size): boolean {
	return (
		Platform.OS !== "web" &&
		photo.width > photo.height &&
		view.width < view.height
	);
}

function Outline({
	sighting,
	view,
}: {
	sighting: Sighting;
	view: Size;
}): ReactNode {
	const shown = useSharedValue(coordinates(sighting, view));
	useEffect(() => {
		shown.set(withTiming(coordinates(sighting, view), GLIDE));
	}, [shown, sighting, view]);
	const shape = useAnimatedProps(() => ({ d: `M${shown.get().join(" ")}Z` }));
	return (
		<Svg width={view.width} height={view.height}>
			<AnimatedPath
				animatedProps={shape}
				fill={colors.primary}
				fillOpacity={0.16}
				stroke={colors.primary}
				strokeWidth={3}
				strokeLinejoin="round"
			/>
		</Svg>
	);
}

/** Covers the camera's preview and marks the page in it. */
export function LiveOutline({
	sighting,
}: {
	sighting: Sighting | null;
}): ReactNode {
	const [view, setView] = useState<Size | null>(null);
	return (
		<View
			aria-hidden
			style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
			onLayout={(event) => setView(event.nativeEvent.layout)}
		>
			{sighting && view && !isTurned(sighting, view) && (
				<Outline sighting={sighting} view={view} />
			)}
		</View>
	);
}
