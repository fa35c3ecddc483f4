import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";
import type { ThreadMessage } from "@/db/chat-messages";
import { Citation } from "./Citation";

export function AnswerMessage({
	message,
}: {
	message: ThreadMessage;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={tw`items-start gap-2 py-2`}>
			{message.text !== "" && (
				<View style={tw`max-w-full rounded-2xl bg-sheet px-4 py-3`}>
					<Text>{message.text}</Text>
				</View>
			)}
			{message.citations.length > 0 && (
				<View style={tw`w-full flex-row flex-wrap gap-2`}>
					{message.citations.map(({ id, item }) =>
						item ? (
							<Citation key={id} item={item} />
						) : (
							<View
								key={id}
								style={tw`min-h-11 justify-center rounded-full border border-sheet px-4`}
							>
								<Text variant="note" color="muted">
									{t("assistant.deleted_item")}
								</Text>
							</View>
						),
					)}
				</View>
			)}
		</View>
	);
}
