import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, View } from "react-native";
import { tw } from "@/constants/theme";
import type { ThreadMessage } from "@/db/chat-messages";
import { AnswerMessage } from "./AnswerMessage";
import { QuestionMessage } from "./QuestionMessage";

const FOLLOW_THE_END = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: 0.2,
	animateAutoScrollToBottom: false,
};

interface ThreadProps {
	/** At least one. */
	messages: ThreadMessage[];
	lastError: unknown;
	onRetry?(message: ThreadMessage): void;
}

export function Thread({
	messages,
	lastError,
	onRetry,
}: ThreadProps): ReactNode {
	const list = useRef<FlashListRef<ThreadMessage>>(null);
	const last = messages[messages.length - 1];
	const shown = useRef(last);

	useEffect(() => {
		if (last.id === shown.current.id && last.status === shown.current.status)
			return;
		shown.current = last;
		list.current?.scrollToEnd({ animated: false });
		if (last.role === "assistant")
			AccessibilityInfo.announceForAccessibility(last.text);
	}, [last]);

	return (
		// When the keyboard takes room, the newest message stays in sight.
		<View
			style={tw`flex-1`}
			onLayout={() => list.current?.scrollToEnd({ animated: false })}
		>
			<FlashList
				ref={list}
				data={messages}
				maintainVisibleContentPosition={FOLLOW_THE_END}
				keyExtractor={({ id }) => id}
				getItemType={({ role }) => role}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={tw`px-6`}
				renderItem={({ item }) =>
					item.role === "assistant" ? (
						<AnswerMessage message={item} />
					) : (
						<QuestionMessage
							message={item}
							error={item === last ? lastError : undefined}
							onRetry={onRetry}
						/>
					)
				}
			/>
		</View>
	);
}
