import { type ReactNode, useState } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps
	extends Omit<PressableProps, "style" | "children"> {
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

export function Touchable({
	style,
	disabled,
	...props
}: TouchableProps): ReactNode {
	const [isPressed, setIsPressed] = useState(false);
	const holdsStill = useReducedMotion();
	const pressedOpacity = isPressed ? 0.8 : 1;
	return (
		<AnimatedPressable
			role="button"
			disabled={disabled}
			onPressIn={() => setIsPressed(true)}
			onPressOut={() => setIsPressed(false)}
			style={[
				style,
				{
					opacity: disabled ? 0.5 : pressedOpacity,
					transform: [{ scale: isPressed && !holdsStill ? 0.95 : 1 }],
					transitionProperty: "transform",
					transitionDuration: 100,
				},
			]}
			{...props}
		/>
	);
}
