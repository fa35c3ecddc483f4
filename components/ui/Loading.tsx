import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { colors, tw } from "@/constants/theme";
import { ProblemNotice } from "./ProblemNotice";

/** Stands where a query's data will: a spinner, or why it failed with Retry. */
export function Loading({
	query,
}: {
	query: { error: unknown; isFetching?: boolean; refetch(): unknown };
}): ReactNode {
	const { t } = useTranslation();
	if (query.error && !query.isFetching)
		return <ProblemNotice error={query.error} onRetry={query.refetch} />;
	return (
		<ActivityIndicator
			aria-label={t("common.loading")}
			color={colors.link}
			style={tw`p-6`}
		/>
	);
}
