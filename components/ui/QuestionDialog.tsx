import * as Dialog from "@rn-primitives/dialog";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
	Keyboard,
	ScrollView,
	StyleSheet,
	useWindowDimensions,
} from "react-native";
import { tw } from "@/constants/theme";
import { useOverlays } from "@/stores/overlays";
import { Button } from "./Button";
import { Text } from "./Text";

// For Android's Back the dialog keeps its first handler, so this must not hold on to one question.
const decline = (): void => useOverlays.getState().question?.answer(false);

/** Shows what `ask` asks. */
export function QuestionDialog(): ReactNode {
	const { t } = useTranslation();
	const question = useOverlays((overlays) => overlays.question);
	const { width, height } = useWindowDimensions();
	useEffect(() => {
		if (question) Keyboard.dismiss();
	}, [question]);

	if (!question) return null;
	return (
		<Dialog.Root open onOpenChange={decline} style={StyleSheet.absoluteFill}>
			<Dialog.Overlay
				accessible={false}
				style={tw`absolute inset-0 items-center justify-center bg-black/70`}
			>
				<Dialog.Content
					style={[
						tw`rounded-3xl bg-sheet`,
						{ width: Math.min(width - 48, 380), maxHeight: height * 0.8 },
					]}
				>
					<ScrollView contentContainerStyle={tw`gap-3 p-6`}>
						<Dialog.Title asChild>
							<Text variant="heading">{question.title}</Text>
						</Dialog.Title>
						<Dialog.Description asChild>
							<Text variant="note" style={tw`mb-2`}>
								{question.message}
							</Text>
						</Dialog.Description>
						<Button
							label={question.confirmLabel}
							variant={question.destructive ? "destructive" : "primary"}
							onPress={() => question.answer(true)}
						/>
						<Button
							label={question.cancelLabel ?? t("common.cancel")}
							variant="secondary"
							onPress={() => question.answer(false)}
						/>
					</ScrollView>
				</Dialog.Content>
			</Dialog.Overlay>
		</Dialog.Root>
	);
}
