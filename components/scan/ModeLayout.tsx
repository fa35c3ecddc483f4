import Flashlight from "lucide-react-native/icons/flashlight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";
import { useCamera } from "@/hooks/useCamera";

interface ModeLayoutProps {
	hint: string;
	/** A round button opposite the torch. */
	topEnd?: ReactNode;
	/** The row above the mode switch. It stays when the camera is unavailable. */
	controls: ReactNode;
	/** Centred over the preview. */
	children?: ReactNode;
}

/** What every mode draws over the camera. */
export function ModeLayout({
	hint,
	topEnd,
	controls,
	children,
}: ModeLayoutProps): ReactNode {
	const { t } = useTranslation();
	const { obstacle, torchOn, toggleTorch } = useCamera();
	return (
		<>
			{obstacle ? (
				<ScrollView contentContainerStyle={tw`grow`}>{obstacle}</ScrollView>
			) : (
				<>
					<View style={tw`z-10 flex-row items-center justify-between gap-2`}>
						<IconButton
							icon={Flashlight}
							label={t("camera.torch")}
							role="switch"
							aria-checked={torchOn}
							variant={torchOn ? "active" : "filled"}
							onPress={toggleTorch}
						/>
						<View
							style={tw`min-h-11 shrink justify-center rounded-3xl bg-card/90 px-3 py-1`}
						>
							<Text variant="small" aria-live="polite" style={tw`text-center`}>
								{hint}
							</Text>
						</View>
						{topEnd ?? <View style={tw`w-12`} />}
					</View>
					<View style={tw`flex-1 items-center justify-center`}>{children}</View>
				</>
			)}
			{controls}
		</>
	);
}
