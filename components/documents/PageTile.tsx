import { Image } from "expo-image";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { colors, tw } from "@/constants/theme";
import type { PageFilter } from "@/core/pages/page";
import type { DraftPage } from "@/db/schema";
import { useThumbnail } from "@/hooks/useDraft";
import { useFormat } from "@/hooks/useFormat";

export function PageTile({
	page,
	filter,
}: {
	page: DraftPage;
	filter: PageFilter;
}): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const uri = useThumbnail(page.proofPath, filter);
	return (
		<View
			style={[
				tw`flex-1 overflow-hidden rounded-lg bg-card`,
				{ pointerEvents: "none" },
			]}
		>
			<Image
				source={uri}
				accessibilityLabel=""
				contentFit="contain"
				cachePolicy="none"
				style={tw`flex-1`}
			/>
			<View
				style={tw`absolute inset-x-2 bottom-2 flex-row items-end justify-between gap-1`}
			>
				<View
					style={tw`min-h-6 min-w-6 items-center justify-center rounded-xl bg-sheet px-1.5`}
				>
					<Text variant="label">{format.number(page.position + 1)}</Text>
				</View>
				{page.doubt && (
					<View
						style={tw`min-h-6 shrink flex-row items-center gap-1 rounded-xl bg-sheet px-2`}
					>
						<TriangleAlert size={12} color={colors.caution} />
						<Text variant="small" color="caution" style={tw`shrink`}>
							{t("documents.check")}
						</Text>
					</View>
				)}
			</View>
		</View>
	);
}
