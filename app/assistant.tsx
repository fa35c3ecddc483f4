import Trash from "lucide-react-native/icons/trash";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Composer } from "@/components/assistant/Composer";
import { EmptyThread } from "@/components/assistant/EmptyThread";
import { Thread } from "@/components/assistant/Thread";
import { TabHeader } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Loading } from "@/components/ui/Loading";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { tw } from "@/constants/theme";
import {
	useAskQuestion,
	useClearThread,
	useThread,
} from "@/hooks/useAssistant";
import { useIsOnline } from "@/hooks/useIsOnline";

export function AssistantScreen(): ReactNode {
	const { t } = useTranslation();
	const thread = useThread();
	const asking = useAskQuestion();
	const clearing = useClearThread();
	const isOnline = useIsOnline();
	const canAsk = isOnline && !asking.isRunning;
	const messages = thread.data ?? [];

	return (
		// It spans from the top of the screen to the tab bar, so it pads by just what the keyboard covers.
		<KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-page`}>
			<Screen
				scroll={false}
				header={
					<TabHeader
						title={t("common.tabs.assistant")}
						end={
							messages.length > 0 && (
								<IconButton
									icon={Trash}
									variant="filled"
									label={t("assistant.clear")}
									onPress={clearing.run}
								/>
							)
						}
					/>
				}
				footer={
					<>
						{!isOnline && (
							<Notice
								tone="caution"
								icon={WifiOff}
								message={t("assistant.offline")}
							/>
						)}
						<Composer canAsk={canAsk} onAsk={asking.run} />
					</>
				}
			>
				{!thread.data && <Loading query={thread} />}
				{thread.data?.length === 0 && (
					<EmptyThread canAsk={canAsk} onAsk={(text) => asking.run({ text })} />
				)}
				{messages.length > 0 && (
					<Thread
						messages={messages}
						lastError={asking.error}
						onRetry={canAsk ? asking.run : undefined}
					/>
				)}
			</Screen>
		</KeyboardAvoidingView>
	);
}
