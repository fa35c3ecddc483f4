import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import Layers from "lucide-react-native/icons/layers";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ModeLayout } from "@/components/scan/ModeLayout";
import { ShutterRow } from "@/components/scan/ShutterRow";
import { IconButton } from "@/components/ui/IconButton";
import type { TabRoutes } from "@/config/routes";
import { tw } from "@/constants/theme";
import { createAutoCapture } from "@/core/pages/auto-capture";
import { MAX_PAGES } from "@/core/pages/page";
import { useDraft } from "@/hooks/useDraft";
import { useLiveOutline } from "@/hooks/useLiveOutline";
import { usePageCapture } from "@/hooks/usePageCapture";
import { showToast } from "@/stores/overlays";
import { setPreference, usePreference } from "@/stores/session";
import { DoneButton } from "./DoneButton";
import { LastPage } from "./LastPage";
import { LiveOutline } from "./LiveOutline";

type ScanTab = BottomTabScreenProps<TabRoutes, "scan">;

export function DocumentMode(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const tab = useNavigation<ScanTab["navigation"]>();
	const { params } = useRoute<ScanTab["route"]>();
	const draft = useDraft().data;
	const pages = draft?.pages ?? [];
	const retake = pages.find((page) => page.id === params?.retakePageId);
	const retakeId = retake?.id;
	const isFull = pages.length >= MAX_PAGES && !retake;
	const isAutomatic = usePreference("autoCapture");
	const [autoCapture] = useState(createAutoCapture);
	const [isTaken, setIsTaken] = useState(false);

	const endRetake = (): void => tab.setParams({ retakePageId: undefined });
	const capture = usePageCapture({
		room: MAX_PAGES - pages.length,
		retakeId,
		onRetaken: endRetake,
	});
	const { sighting, hasStopped } = useLiveOutline(
		!capture.isBusy && !isFull,
		(glance) => {
			if (autoCapture.observe(glance, Date.now()) && isAutomatic) shoot();
			setIsTaken(autoCapture.isTaken());
		},
	);

	useEffect(() => {
		if (retakeId) autoCapture.forget();
	}, [retakeId, autoCapture]);

	function shoot(): void {
		autoCapture.markTaken();
		capture.shoot();
	}

	function showPages(): void {
		endRetake();
		navigation.navigate("pages");
	}

	function toggleAutomatic(): void {
		setPreference("autoCapture", !isAutomatic);
		showToast({
			text: t(isAutomatic ? "documents.auto_off" : "documents.auto_on"),
		});
	}

	function hint(): string {
		if (capture.progress)
			return t("documents.hints.adding_photos", capture.progress);
		if (capture.isBusy) return t("documents.hints.adding");
		if (isFull) return t("documents.hints.full");
		if (retake)
			return t("documents.hints.retake", { number: retake.position + 1 });
		if (hasStopped) return t("documents.hints.by_hand");
		if (!sighting) return t("documents.hints.searching");
		if (isTaken) return t("documents.hints.next");
		return t(
			sighting.confident && isAutomatic
				? "documents.hints.found"
				: "documents.hints.by_hand",
		);
	}

	const shownPage = retake ?? pages.at(-1);
	return (
		<>
			<LiveOutline sighting={sighting} />
			<ModeLayout
				hint={hint()}
				topEnd={
					<IconButton
						icon={Layers}
						label={t("documents.auto_capture")}
						role="switch"
						aria-checked={isAutomatic}
						variant={isAutomatic ? "active" : "filled"}
						onPress={toggleAutomatic}
					/>
				}
				controls={
					<ShutterRow
						busy={capture.isBusy}
						onShutter={shoot}
						onFromPhoto={capture.pickPhotos}
						end={
							retake ? (
								<IconButton
									icon={X}
									variant="filled"
									label={t("common.cancel")}
									disabled={capture.isBusy}
									onPress={showPages}
								/>
							) : (
								pages.length > 0 && (
									<DoneButton
										pageCount={pages.length}
										disabled={capture.isBusy}
										onPress={showPages}
									/>
								)
							)
						}
					/>
				}
			>
				{draft && shownPage && (
					<View style={tw`mt-auto self-start`}>
						<LastPage page={shownPage} filter={draft.filter} />
					</View>
				)}
			</ModeLayout>
		</>
	);
}
