import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { UserText } from "@/components/ui/UserText";
import { colors, tw } from "@/constants/theme";
import { problemCode } from "@/core/problem";
import type { ThreadMessage } from "@/db/chat-messages";

interface QuestionMessageProps {
	message: ThreadMessage;
	/** Why it got no answer, while that is still known. */
	error?: unknown;
	/** Absent while nothing can be sent. */
	onRetry?(message: ThreadMessage): void;
}

export function QuestionMessage({
	message,
	error,
	onRetry,
}: QuestionMessageProps): ReactNode {
	const { t } = useTranslation();
	// On a full disk the failure itself cannot be stored.
	const status = error ? "failed" : message.status;
	return (
		<View style={tw`gap-3 py-2`}>
			<View style={tw`max-w-[85%] self-end rounded-2xl bg-primary px-4 py-3`}>
				<UserText>{message.text}</UserText>
			</View>
			{status === "sending" && (
				<View style={tw`flex-row items-center gap-3`}>
					<ActivityIndicator aria-hidden color={colors.link} />
					<Text variant="note" color="muted" style={tw`shrink`}>
						{t("assistant.answering")}
					</Text>
				</View>
			)}
			{status === "failed" && (
				<Notice
					tone="danger"
					message={t(
						error ? `problems.${problemCode(error)}` : "assistant.not_answered",
					)}
					action={
						onRetry && {
							label: t("common.retry"),
							onPress: () => onRetry(message),
						}
					}
				/>
			)}
		</View>
	);
}
