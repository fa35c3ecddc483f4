import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { colors, tw } from "@/constants/theme";

export function SaveProgress({
	done,
	total,
}: {
	done: number;
	total: number;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={tw`grow items-center justify-center gap-4 px-4`}>
			<ActivityIndicator aria-hidden size="large" color={colors.link} />
			<Text role="heading" variant="heading" style={tw`text-center`}>
				{t("documents.saving")}
			</Text>
			<ProgressBar
				label={t("documents.saving")}
				fraction={done / (total + 1)}
			/>
			<Text
				variant="note"
				color="muted"
				aria-live="polite"
				style={tw`text-center`}
			>
				{done < total
					? t("documents.page_of", { number: done + 1, total })
					: t("documents.finishing")}
			</Text>
		</View>
	);
}
