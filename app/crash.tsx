import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { problemCode } from "@/core/problem";

export function CrashScreen({
	error,
	resetErrorBoundary,
}: FallbackProps): ReactNode {
	const { t } = useTranslation();
	const code = problemCode(error);
	return (
		<Screen>
			<EmptyState
				icon={TriangleAlert}
				title={t("common.crash_title")}
				message={
					code === "unknown" ? t("common.crash_message") : t(`problems.${code}`)
				}
				action={{ label: t("common.retry"), onPress: resetErrorBoundary }}
			/>
		</Screen>
	);
}
