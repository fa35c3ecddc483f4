import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	deleteThread,
	readThread,
	type ThreadMessage,
} from "@/db/chat-messages";
import { askQuestion, type Question } from "@/flows/assistant/ask-question";
import { ask } from "@/stores/overlays";
import { startOfLocalWeek } from "@/utils/week";
import { type Action, useAction } from "./useAction";
import { useAiConsent } from "./useAiConsent";
import { useLanguage } from "./useLanguage";
import { useLibrary, useLibraryQuery } from "./useLibrary";
import { useServices } from "./useServices";

export function useThread(): UseQueryResult<ThreadMessage[]> {
	return useLibraryQuery(["thread"], readThread, {
		subscribed: useIsFocused(),
	});
}

/** `error` is why the thread's last question got no answer. One that could not be saved is a toast. */
export function useAskQuestion(): Action<Question> {
	const services = useServices();
	const library = useLibrary();
	const locale = useLanguage();
	const hasConsent = useAiConsent();
	const [error, setError] = useState<unknown>();
	const action = useAction(async (question: Question) => {
		if (!(await hasConsent())) return;
		let isSaved = false;
		function onSaved(): void {
			isSaved = true;
			setError(undefined);
			question.onSaved?.();
		}
		const weekStart = startOfLocalWeek(new Date());
		await askQuestion(
			services,
			library,
			{ ...question, onSaved },
			{ locale, weekStart },
		).catch((failure) => {
			if (!isSaved) throw failure;
			setError(failure);
		});
	});
	return { ...action, error };
}

export function useClearThread(): Action<void> {
	const { t } = useTranslation();
	const { db } = useLibrary();
	return useAction(async () => {
		const isSure = await ask({
			title: t("assistant.clear_title"),
			message: t("assistant.clear_message"),
			confirmLabel: t("common.delete"),
			destructive: true,
		});
		if (isSure) await db.erase(deleteThread);
	});
}
