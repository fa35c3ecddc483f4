import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { tw } from "@/constants/theme";

const EXAMPLES = ["trade", "recent", "count"] as const;

interface EmptyThreadProps {
	canAsk: boolean;
	onAsk(text: string): void;
}

export function EmptyThread({ canAsk, onAsk }: EmptyThreadProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ScrollView
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={tw`grow justify-center`}
		>
			<View>
				<EmptyState
					icon={Sparkles}
					title={t("assistant.empty_title")}
					message={t("assistant.empty_message")}
				/>
			</View>
			<View style={tw`items-center gap-2 px-6`}>
				{EXAMPLES.map((name) => t(`assistant.examples.${name}`)).map(
					(example) => (
						<Touchable
							key={example}
							disabled={!canAsk}
							onPress={() => onAsk(example)}
							style={tw`min-h-11 max-w-full justify-center rounded-3xl border border-border bg-card px-4 py-2`}
						>
							<Text variant="label" color="link" style={tw`text-center`}>
								{example}
							</Text>
						</Touchable>
					),
				)}
			</View>
		</ScrollView>
	);
}
