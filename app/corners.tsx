import type { LucideIcon } from "lucide-react-native";
import Maximize from "lucide-react-native/icons/maximize";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CornerEditor } from "@/components/documents/CornerEditor";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Loading } from "@/components/ui/Loading";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ScreenProps } from "@/config/routes";
import { colors, tw } from "@/constants/theme";
import { WHOLE_PHOTO } from "@/core/pages/geometry";
import type { Crop } from "@/core/pages/page";
import type { DraftPage } from "@/db/schema";
import { cropPage } from "@/flows/documents/draft";
import { readStored } from "@/flows/documents/workbench";
import { useAction } from "@/hooks/useAction";
import { useDraft, useWorkbench } from "@/hooks/useDraft";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { showToast } from "@/stores/overlays";

function Tool({
	icon: Icon,
	label,
	onPress,
}: {
	icon: LucideIcon;
	label: string;
	onPress(): void;
}): ReactNode {
	return (
		<Touchable
			onPress={onPress}
			style={tw`min-h-12 flex-1 items-center gap-1 py-1`}
		>
			<Icon size={22} color={colors.white} />
			<Text variant="small" style={tw`text-center`}>
				{label}
			</Text>
		</Touchable>
	);
}

export function CornersScreen({
	route,
	navigation,
}: ScreenProps<"corners">): ReactNode {
	const { pageId } = route.params;
	const { t } = useTranslation();
	const bench = useWorkbench();
	const draft = useDraft();
	const page = draft.data?.pages.find(({ id }) => id === pageId);
	const [edited, setEdited] = useState<Crop | null>(null);
	const crop = edited ?? page?.crop ?? { corners: WHOLE_PHOTO, turns: 0 };
	const allowLeaving = useLeaveGuard(edited !== null);

	const detect = useAction(async ({ photoPath }: DraftPage) => {
		const found = bench.darkroom.findPage(await readStored(bench, photoPath));
		if (found) setEdited({ ...crop, corners: found.corners });
		else showToast({ text: t("documents.nothing_detected") });
	});

	const keep = useAction(async (kept: DraftPage) => {
		await cropPage(bench, kept, crop);
		allowLeaving();
		navigation.goBack();
	});

	function retake(): void {
		allowLeaving();
		navigation.popTo("home", {
			screen: "scan",
			params: { mode: "document", retakePageId: pageId },
		});
	}

	return (
		<Screen
			scroll={false}
			header={
				<Header
					title={t("documents.adjust_corners")}
					start={
						<IconButton
							icon={X}
							label={t("common.close")}
							onPress={navigation.goBack}
						/>
					}
				/>
			}
			footer={
				page && (
					<>
						<View style={tw`flex-row gap-2`}>
							<Tool
								icon={WandSparkles}
								label={t("documents.detect")}
								onPress={() => detect.run(page)}
							/>
							<Tool
								icon={Maximize}
								label={t("documents.whole_photo")}
								onPress={() => setEdited({ ...crop, corners: WHOLE_PHOTO })}
							/>
							<Tool
								icon={RotateCw}
								label={t("documents.rotate")}
								onPress={() =>
									setEdited({ ...crop, turns: (crop.turns + 1) % 4 })
								}
							/>
						</View>
						<View style={tw`flex-row gap-3`}>
							<Button
								label={t("common.retake")}
								variant="secondary"
								style={tw`flex-1 px-2`}
								onPress={retake}
							/>
							<Button
								label={t("documents.keep")}
								busy={keep.isRunning}
								style={tw`flex-1 px-2`}
								onPress={() => keep.run(page)}
							/>
						</View>
					</>
				)
			}
		>
			{page?.doubt && (
				<View style={tw`px-6`}>
					<Notice
						tone="caution"
						message={t(`documents.doubts.${page.doubt}`)}
					/>
				</View>
			)}
			{page ? (
				<CornerEditor
					uri={bench.library.files.uri(page.photoPath)}
					photo={page}
					crop={crop}
					onChange={setEdited}
				/>
			) : (
				<Loading query={draft} />
			)}
		</Screen>
	);
}
