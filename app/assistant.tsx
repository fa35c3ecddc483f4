import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function AssistantScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen header={<TabHeader title={t("common.tabs.assistant")} />}>
			{null}
		</Screen>
	);
}
