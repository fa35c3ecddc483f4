import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { tw } from "@/constants/theme";
import { MAX_QUESTION_LENGTH, questionLength } from "@/contract/assistant";
import type { Question } from "@/flows/assistant/ask-question";

interface ComposerProps {
	canAsk: boolean;
	onAsk(question: Question): void;
}

export function Composer({ canAsk, onAsk }: ComposerProps): ReactNode {
	const { t } = useTranslation();
	const [draft, setDraft] = useState("");
	const length = questionLength(draft);
	const isTooLong = length > MAX_QUESTION_LENGTH;
	const canSend = canAsk && length > 0 && !isTooLong;

	function send(): void {
		if (canSend) onAsk({ text: draft.trim(), onSaved: () => setDraft("") });
	}

	return (
		<View style={tw`flex-row items-start gap-2`}>
			<View style={tw`flex-1`}>
				<TextField
					pill
					hideLabel
					label={t("assistant.question")}
					placeholder={t("assistant.placeholder")}
					value={draft}
					onChangeText={setDraft}
					enterKeyHint="send"
					submitBehavior="submit"
					onSubmitEditing={send}
					error={
						isTooLong
							? t("assistant.too_long", { length, max: MAX_QUESTION_LENGTH })
							: undefined
					}
				/>
			</View>
			<IconButton
				icon={ArrowUp}
				variant="active"
				label={t("assistant.send")}
				disabled={!canSend}
				onPress={send}
			/>
		</View>
	);
}
