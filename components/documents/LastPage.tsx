import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/ui/Touchable";
import { tw } from "@/constants/theme";
import type { PageFilter } from "@/core/pages/page";
import type { DraftPage } from "@/db/schema";
import { useThumbnail } from "@/hooks/useDraft";

/** Shows over the camera what the last shot gave. */
export function LastPage({
	page,
	filter,
}: {
	page: DraftPage;
	filter: PageFilter;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const uri = useThumbnail(page.proofPath, filter);
	return (
		<Touchable
			aria-label={t("documents.adjust_corners")}
			onPress={() => navigation.navigate("corners", { pageId: page.id })}
			style={tw`h-16 w-12 overflow-hidden rounded-lg border-2 border-sheet bg-sheet`}
		>
			<Image
				source={uri}
				accessibilityLabel=""
				cachePolicy="none"
				style={tw`flex-1`}
			/>
		</Touchable>
	);
}
