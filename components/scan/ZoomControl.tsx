import Slider from "@react-native-community/slider";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { colors, tw } from "@/constants/theme";

/** Mirrored in a browser, the slider's thumb moves against the finger. */
const NEVER_MIRRORED: ViewStyle = { direction: "ltr" };

export function ZoomControl({
	zoom,
	onZoom,
}: {
	zoom: number;
	onZoom(zoom: number): void;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View
			style={[
				tw`h-11 min-w-28 max-w-44 flex-1 flex-row items-center gap-2 rounded-3xl bg-sheet px-4`,
				NEVER_MIRRORED,
			]}
		>
			<ZoomIn size={18} color={colors.white} />
			<Slider
				aria-label={t("scan.zoom")}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={Math.round(zoom * 100)}
				style={tw`h-11 flex-1`}
				value={zoom}
				onValueChange={onZoom}
				tapToSeek
				minimumTrackTintColor={colors.white}
				maximumTrackTintColor={colors.muted}
				thumbTintColor={colors.white}
			/>
		</View>
	);
}
