import { useIsFocused } from "@react-navigation/native";
import {
	type BarcodeSettings,
	CameraView,
	useCameraPermissions,
} from "expo-camera";
import { openSettings } from "expo-linking";
import CameraOff from "lucide-react-native/icons/camera-off";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "@/components/ui/EmptyState";
import { tw } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { CameraContext, type CameraOptions } from "@/hooks/useCamera";
import { useIsForeground } from "@/hooks/useIsForeground";

const EVERY_SYMBOLOGY: BarcodeSettings = {
	barcodeTypes: [
		"qr",
		"ean13",
		"ean8",
		"upc_a",
		"upc_e",
		"code128",
		"code39",
		"code93",
		"codabar",
		"itf14",
		"datamatrix",
		"aztec",
		"pdf417",
	],
};

/** Runs the camera behind the Scan tab, only while that tab is in sight. */
export function CameraStage({ children }: { children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const ref = useRef<CameraView>(null);
	const [permission, , refreshPermission] = useCameraPermissions({
		request: true,
	});
	const [options, setOptions] = useState<CameraOptions>({});
	const [status, setStatus] = useState<"starting" | "ready" | "failed">(
		"starting",
	);
	const [torchOn, setTorchOn] = useState(false);
	const showSettings = useAction(openSettings);
	const isFocused = useIsFocused();
	const isInSight = useIsForeground() && isFocused;
	const isDenied = permission?.granted === false;
	const isRunning =
		permission?.granted === true && isInSight && status !== "failed";

	useEffect(() => {
		if (isInSight && isDenied) void refreshPermission();
		if (isInSight) return;
		setStatus("starting");
		setTorchOn(false);
	}, [isInSight, isDenied, refreshPermission]);

	useEffect(() => {
		if (status !== "ready" || !options.resting) return;
		void ref.current?.pausePreview();
		return () => void ref.current?.resumePreview();
	}, [status, options.resting]);

	const obstacle = isDenied ? (
		<EmptyState
			icon={CameraOff}
			title={t("camera.denied_title")}
			message={t("camera.denied_message")}
			action={{ label: t("common.open_settings"), onPress: showSettings.run }}
		/>
	) : (
		status === "failed" && (
			<EmptyState
				icon={CameraOff}
				title={t("camera.failed_title")}
				message={t("camera.failed_message")}
				action={{
					label: t("common.retry"),
					onPress: () => setStatus("starting"),
				}}
			/>
		)
	);

	return (
		<CameraContext
			value={{
				ref,
				obstacle,
				isLive: isRunning && status === "ready" && !options.resting,
				torchOn,
				toggleTorch: () => setTorchOn(!torchOn),
				setOptions,
			}}
		>
			<View style={tw`flex-1 overflow-hidden bg-page`}>
				{isRunning && (
					<CameraView
						ref={ref}
						style={StyleSheet.absoluteFill}
						facing="back"
						animateShutter={false}
						zoom={options.zoom ?? 0}
						enableTorch={torchOn && !options.resting}
						barcodeScannerSettings={EVERY_SYMBOLOGY}
						onBarcodeScanned={options.resting ? undefined : options.onCode}
						onCameraReady={() => setStatus("ready")}
						onMountError={() => setStatus("failed")}
					/>
				)}
				<View
					style={[tw`flex-1 gap-3 px-6 pb-4`, { paddingTop: insets.top + 12 }]}
				>
					{children}
				</View>
			</View>
		</CameraContext>
	);
}
