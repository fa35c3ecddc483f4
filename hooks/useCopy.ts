import { setStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useAction } from "./useAction";

const TICK_MS = 2000;

export function useCopy(text: string): { copy(): void; isCopied: boolean } {
	const { t } = useTranslation();
	const [isCopied, setIsCopied] = useState(false);
	useEffect(() => {
		if (!isCopied) return;
		const timer = setTimeout(() => setIsCopied(false), TICK_MS);
		return () => clearTimeout(timer);
	}, [isCopied]);

	const { run } = useAction(async () => {
		await setStringAsync(text);
		setIsCopied(true);
		AccessibilityInfo.announceForAccessibility(t("common.copied"));
	});
	return { copy: run, isCopied };
}
