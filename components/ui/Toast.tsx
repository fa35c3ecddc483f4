import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tw } from "@/constants/theme";
import { showToast, useOverlays } from "@/stores/overlays";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const BRIEF_MS = 3000;
const LONG_MS = 7000;

/** Shows what `showToast` is given: below the header, clear of the keyboard and the main buttons. */
export function Toast(): ReactNode {
	const toast = useOverlays((overlays) => overlays.toast);
	const insets = useSafeAreaInsets();
	useEffect(() => {
		if (!toast) return;
		AccessibilityInfo.announceForAccessibility(toast.text);
		const timer = setTimeout(
			() => showToast(null),
			toast.action || toast.isError ? LONG_MS : BRIEF_MS,
		);
		return () => clearTimeout(timer);
	}, [toast]);

	if (!toast) return null;
	const { text, isError, action } = toast;
	return (
		<View
			role={isError ? "alert" : "status"}
			style={[
				tw`absolute inset-x-4 min-h-12 flex-row items-center gap-4 rounded-2xl border border-raised bg-border px-4`,
				{ top: insets.top + 68, pointerEvents: action ? "auto" : "none" },
			]}
		>
			<Text
				variant="note"
				color={isError ? "danger" : "white"}
				style={tw`flex-1 py-3`}
			>
				{text}
			</Text>
			{action && (
				<TextButton
					label={action.label}
					onPress={() => {
						showToast(null);
						action.run();
					}}
				/>
			)}
		</View>
	);
}
