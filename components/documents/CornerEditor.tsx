import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { tw } from "@/constants/theme";
import {
	fitInside,
	insidePhoto,
	moveCorner,
	turnPoint,
	turnSize,
} from "@/core/pages/framing";
import type { Point, Size } from "@/core/pages/geometry";
import type { Crop } from "@/core/pages/page";
import { CroppedPhoto } from "./CroppedPhoto";
import { Magnifier } from "./Magnifier";

// Everything is placed by transforms from the centre: `left` would flip in a right-to-left layout.

const HANDLE = 48;
const CORNER_NAMES = [
	"top_left",
	"top_right",
	"bottom_right",
	"bottom_left",
] as const;
/** A screen reader moves a corner by these steps, in fractions of the photo. */
const NUDGES = [
	{ name: "up", x: 0, y: -0.02 },
	{ name: "down", x: 0, y: 0.02 },
	{ name: "left", x: -0.02, y: 0 },
	{ name: "right", x: 0.02, y: 0 },
] as const;

interface HandleProps {
	label: string;
	at: Point;
	size: Size;
	onMove(to: Point): void;
	onHold(isHeld: boolean): void;
}

function Handle({ label, at, size, onMove, onHold }: HandleProps): ReactNode {
	const { t } = useTranslation();
	const grip = useRef({ at, absoluteX: 0, absoluteY: 0 });
	const drag = Gesture.Pan()
		.runOnJS(true)
		.minDistance(0)
		.onBegin(({ absoluteX, absoluteY }) => {
			grip.current = { at, absoluteX, absoluteY };
			onHold(true);
		})
		.onUpdate(({ absoluteX, absoluteY }) =>
			onMove({
				x:
					grip.current.at.x + (absoluteX - grip.current.absoluteX) / size.width,
				y:
					grip.current.at.y +
					(absoluteY - grip.current.absoluteY) / size.height,
			}),
		)
		.onFinalize(() => onHold(false));
	return (
		<GestureDetector gesture={drag}>
			<View
				accessible
				role="button"
				aria-label={label}
				accessibilityActions={NUDGES.map(({ name }) => ({
					name,
					label: t(`documents.nudges.${name}`),
				}))}
				onAccessibilityAction={({ nativeEvent }) => {
					const nudge = NUDGES.find(
						({ name }) => name === nativeEvent.actionName,
					);
					if (nudge) onMove({ x: at.x + nudge.x, y: at.y + nudge.y });
				}}
				style={[
					tw`absolute items-center justify-center`,
					{
						width: HANDLE,
						height: HANDLE,
						transform: [
							{ translateX: (at.x - 0.5) * size.width },
							{ translateY: (at.y - 0.5) * size.height },
						],
					},
				]}
			>
				<View
					style={tw`size-7 rounded-full border-[3px] border-white bg-primary/70`}
				/>
			</View>
		</GestureDetector>
	);
}

interface CornerEditorProps {
	uri: string;
	photo: Size;
	crop: Crop;
	onChange(crop: Crop): void;
}

export function CornerEditor({
	uri,
	photo,
	crop,
	onChange,
}: CornerEditorProps): ReactNode {
	const { t } = useTranslation();
	const [area, setArea] = useState<Size>({ width: 0, height: 0 });
	const [held, setHeld] = useState<number | null>(null);
	const { corners, turns } = crop;
	const size = fitInside(turnSize(photo, turns), area);
	const shown = corners.map((corner) => insidePhoto(turnPoint(corner, turns)));
	return (
		<View
			style={tw`flex-1 items-center justify-center`}
			onLayout={({ nativeEvent: { layout } }) =>
				setArea({
					width: layout.width - HANDLE,
					height: layout.height - HANDLE,
				})
			}
		>
			{size.width > 0 && (
				<>
					<CroppedPhoto uri={uri} crop={crop} size={size} />
					{CORNER_NAMES.map((name, index) => (
						<Handle
							key={name}
							label={t(
								`documents.corners.${CORNER_NAMES[(index + turns) % 4]}`,
							)}
							at={shown[index]}
							size={size}
							onHold={(isHeld) => setHeld(isHeld ? index : null)}
							onMove={(to) =>
								onChange({
									turns,
									corners: moveCorner(corners, index, turnPoint(to, 4 - turns)),
								})
							}
						/>
					))}
					<Magnifier
						uri={uri}
						crop={crop}
						size={size}
						area={area}
						focus={held === null ? null : shown[held]}
					/>
				</>
			)}
		</View>
	);
}
