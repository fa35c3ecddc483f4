import ImageIcon from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { colors, tw } from "@/constants/theme";
import { useCamera } from "@/hooks/useCamera";

interface ShutterRowProps {
	busy: boolean;
	onShutter(): void;
	onFromPhoto(): void;
	end?: ReactNode;
}

export function ShutterRow({
	busy,
	onShutter,
	onFromPhoto,
	end,
}: ShutterRowProps): ReactNode {
	const { t } = useTranslation();
	const { isLive } = useCamera();
	return (
		<View style={tw`flex-row items-center gap-2`}>
			<View style={tw`flex-1`}>
				<IconButton
					icon={ImageIcon}
					label={t("camera.from_photo")}
					variant="filled"
					disabled={busy}
					onPress={onFromPhoto}
				/>
			</View>
			<Touchable
				aria-label={t("camera.shutter")}
				disabled={!isLive || busy}
				onPress={() => onShutter()}
				style={tw`size-20 rounded-full border-4 border-white p-1`}
			>
				<View
					style={tw`flex-1 items-center justify-center rounded-full bg-white`}
				>
					{busy && <ActivityIndicator aria-hidden color={colors.page} />}
				</View>
			</Touchable>
			<View style={tw`flex-1 items-end`}>{end}</View>
		</View>
	);
}
