import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardMode } from "@/components/cards/CardMode";
import { DocumentMode } from "@/components/documents/DocumentMode";
import { DraftOffer } from "@/components/documents/DraftOffer";
import { CameraStage } from "@/components/scan/CameraStage";
import { CodeMode } from "@/components/scan/CodeMode";
import { Segmented } from "@/components/ui/Segmented";
import type { ScanMode, TabRoutes } from "@/config/routes";

const MODES: ScanMode[] = ["code", "card", "document"];

export function ScanScreen({
	route,
	navigation,
}: BottomTabScreenProps<TabRoutes, "scan">): ReactNode {
	const { t } = useTranslation();
	const mode = route.params?.mode ?? "code";
	return (
		<CameraStage>
			{mode === "code" && <CodeMode />}
			{mode === "card" && <CardMode />}
			{mode === "document" && <DocumentMode />}
			{mode !== "document" && <DraftOffer />}
			<Segmented
				label={t("camera.mode")}
				options={MODES.map((value) => ({
					value,
					label: t(`camera.modes.${value}`),
				}))}
				value={mode}
				onChange={(next) => navigation.setParams({ mode: next })}
			/>
		</CameraStage>
	);
}
