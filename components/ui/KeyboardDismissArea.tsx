import type { ReactNode } from "react";
import {
	type GestureResponderEvent,
	Keyboard,
	TextInput,
	View,
} from "react-native";
import { tw } from "@/constants/theme";

// Only a touch that no control has claimed gets this far. Declining it leaves scrolling alone.
function dismissAndDecline(event: GestureResponderEvent): boolean {
	if (event.target !== TextInput.State.currentlyFocusedInput())
		Keyboard.dismiss();
	return false;
}

export function KeyboardDismissArea({
	children,
}: {
	children: ReactNode;
}): ReactNode {
	return (
		<View
			style={tw`flex-1 bg-page`}
			onStartShouldSetResponder={dismissAndDecline}
		>
			{children}
		</View>
	);
}
