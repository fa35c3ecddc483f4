import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";
import type { LibraryExport } from "@/hooks/useExportLibrary";

export function ExportProgress({
	exporting,
}: {
	exporting: LibraryExport;
}): ReactNode {
	const { t } = useTranslation();
	if (!exporting.isRunning)
		return <ProblemNotice error={exporting.error} onRetry={exporting.run} />;
	return (
		<View style={tw`gap-1`}>
			<Text variant="small" color="muted">
				{t("settings.exporting")}
			</Text>
			<ProgressBar
				label={t("settings.exporting")}
				fraction={exporting.progress}
			/>
		</View>
	);
}
