import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { CodeDrawing } from "@/services/designer/draw-code";
import { CodeFrame } from "./CodeFrame";

/** Of the height above the keyboard. It leaves a small phone room for the controls below. */
const SHARE_OF_HEIGHT = 0.27;

export function CodePreview({ drawing }: { drawing: CodeDrawing }): ReactNode {
	const { height } = useWindowDimensions();
	const covered = useKeyboardState((keyboard) => keyboard.height);
	const side = Math.round((height - covered) * SHARE_OF_HEIGHT);
	return (
		<CodeFrame side={side}>
			<Canvas style={{ width: side, height: side }}>
				<Group transform={[{ scale: side / drawing.side }]}>
					<Picture picture={drawing.picture} />
				</Group>
			</Canvas>
		</CodeFrame>
	);
}
