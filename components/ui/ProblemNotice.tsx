import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { problemCode } from "@/core/problem";
import { Notice } from "./Notice";

interface ProblemNoticeProps {
	/** Nothing is shown without one. */
	error: unknown;
	title?: string;
	onRetry?(): void;
}

export function ProblemNotice({
	error,
	title,
	onRetry,
}: ProblemNoticeProps): ReactNode {
	const { t } = useTranslation();
	if (!error) return null;
	return (
		<Notice
			tone="danger"
			title={title}
			message={t(`problems.${problemCode(error)}`)}
			action={onRetry && { label: t("common.retry"), onPress: onRetry }}
		/>
	);
}
