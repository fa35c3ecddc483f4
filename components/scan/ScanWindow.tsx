import { type ReactNode, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";

interface ScanWindowProps {
	zoom: number;
	onZoom(zoom: number): void;
	caption?: string;
}

/** Spreading two fingers to twice their distance moves the zoom by this much. */
const ZOOM_PER_DOUBLING = 0.3;

/** The viewfinder, and the area around it that takes a pinch. */
export function ScanWindow({
	zoom,
	onZoom,
	caption,
}: ScanWindowProps): ReactNode {
	const { width, height } = useWindowDimensions();
	const side = Math.min(width * 0.66, height * 0.36, 360);
	const zoomAtStart = useRef(zoom);
	const pinch = Gesture.Pinch()
		.runOnJS(true)
		.onStart(() => {
			zoomAtStart.current = zoom;
		})
		.onUpdate(({ scale }) =>
			onZoom(
				Math.min(
					1,
					Math.max(
						0,
						zoomAtStart.current + ZOOM_PER_DOUBLING * Math.log2(scale),
					),
				),
			),
		);

	return (
		<GestureDetector gesture={pinch}>
			<View
				collapsable={false}
				style={tw`-mx-6 flex-1 items-center justify-center self-stretch`}
			>
				<View
					style={[
						tw`rounded-3xl border-[3px] border-white`,
						{
							width: side,
							height: side,
							boxShadow: `0 0 0 ${height}px rgba(0, 0, 0, 0.45)`,
						},
					]}
				/>
				<View
					aria-live="polite"
					style={[tw`absolute top-1/2 px-6`, { marginTop: side / 2 + 12 }]}
				>
					{caption ? (
						<View style={tw`rounded-3xl bg-primary px-4 py-1.5`}>
							<Text variant="label" style={tw`text-center`}>
								{caption}
							</Text>
						</View>
					) : null}
				</View>
			</View>
		</GestureDetector>
	);
}
