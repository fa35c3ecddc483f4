import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, tw } from "@/constants/theme";
import { turnPoint, turnSize } from "@/core/pages/framing";
import { mapQuad, type Size, toPixels } from "@/core/pages/geometry";
import type { Crop } from "@/core/pages/page";

export interface CroppedPhotoProps {
	uri: string;
	crop: Crop;
	/** As shown, so after turning. */
	size: Size;
}

/** The turned photo, with the page outlined and the rest dimmed. */
export function CroppedPhoto({
	uri,
	crop,
	size,
}: CroppedPhotoProps): ReactNode {
	const corners = toPixels(
		mapQuad(crop.corners, (corner) => turnPoint(corner, crop.turns)),
		size,
	);
	const outline = `M${corners.map(({ x, y }) => `${x} ${y}`).join("L")}Z`;
	return (
		<View
			aria-hidden
			style={[tw`items-center justify-center`, size, { pointerEvents: "none" }]}
		>
			<Image
				source={uri}
				accessibilityLabel=""
				cachePolicy="none"
				style={[
					tw`absolute`,
					turnSize(size, crop.turns),
					{ transform: [{ rotate: `${crop.turns * 90}deg` }] },
				]}
			/>
			<Svg {...size} style={tw`absolute`}>
				<Path
					d={`M0 0H${size.width}V${size.height}H0Z${outline}`}
					fillRule="evenodd"
					fill={colors.page}
					fillOpacity={0.35}
				/>
				<Path d={outline} fill="none" stroke={colors.primary} strokeWidth={2} />
			</Svg>
		</View>
	);
}
