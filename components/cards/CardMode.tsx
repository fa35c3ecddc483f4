import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ModeLayout } from "@/components/scan/ModeLayout";

export function CardMode(): ReactNode {
	const { t } = useTranslation();
	return <ModeLayout hint={t("camera.modes.card")} controls={null} />;
}
