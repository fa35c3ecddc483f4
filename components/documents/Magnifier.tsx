import type { ReactNode } from "react";
import { View } from "react-native";
import { tw } from "@/constants/theme";
import type { Point, Size } from "@/core/pages/geometry";
import { CroppedPhoto, type CroppedPhotoProps } from "./CroppedPhoto";

const DIAMETER = 104;
const ZOOM = 2.5;

interface MagnifierProps extends CroppedPhotoProps {
	/** In fractions of the shown photo. Null hides the glass, but keeps its picture loaded. */
	focus: Point | null;
	/** The area in whose top corner the glass stands, on the side away from the finger. */
	area: Size;
}

export function Magnifier({
	focus,
	area,
	size,
	...photo
}: MagnifierProps): ReactNode {
	const { x, y } = focus ?? { x: 0.5, y: 0.5 };
	const zoomed = { width: size.width * ZOOM, height: size.height * ZOOM };
	return (
		<View
			style={[
				tw`absolute items-center justify-center overflow-hidden rounded-full border-[3px] border-white bg-page`,
				{
					width: DIAMETER,
					height: DIAMETER,
					opacity: focus ? 1 : 0,
					pointerEvents: "none",
					transform: [
						{ translateX: ((x < 0.5 ? 1 : -1) * (area.width - DIAMETER)) / 2 },
						{ translateY: (DIAMETER - area.height) / 2 },
					],
				},
			]}
		>
			<View
				style={[
					tw`absolute`,
					zoomed,
					{
						transform: [
							{ translateX: (0.5 - x) * zoomed.width },
							{ translateY: (0.5 - y) * zoomed.height },
						],
					},
				]}
			>
				<CroppedPhoto {...photo} size={zoomed} />
			</View>
		</View>
	);
}
