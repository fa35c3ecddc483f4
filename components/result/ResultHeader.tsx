import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors, tw } from "@/constants/theme";
import type { Content } from "@/core/content/types";
import type { ScanRecord } from "@/db/schema";
import { toggleFavourite } from "@/flows/scans/manage-scan";
import { useAction } from "@/hooks/useAction";
import { useFormat } from "@/hooks/useFormat";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { useLibrary } from "@/hooks/useLibrary";
import { isolate } from "@/utils/bidi";
import { contentLabel, symbologyName } from "./labels";

interface ResultHeaderProps {
	scan: ScanRecord;
	content: Content;
	isNew: boolean;
}

export function ResultHeader({
	scan,
	content,
	isNew,
}: ResultHeaderProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const library = useLibrary();
	const toggle = useAction(() => toggleFavourite(library, scan));
	const { name, icon } = contentLabel(content, t);
	const facts = [
		symbologyName(scan.symbology, t),
		isNew ? t("result.saved") : format.date(scan.createdAt),
	].map(useIsRightToLeft() ? isolate : String);

	return (
		<View style={tw`flex-row items-center gap-3`}>
			<IconTile icon={icon} />
			<View style={tw`flex-1`}>
				<Text role="heading" variant="heading">
					{name}
				</Text>
				<Text variant="small" color="muted">
					{facts.join(" · ")}
				</Text>
			</View>
			<Touchable
				role="switch"
				aria-label={t("result.favourite")}
				aria-checked={scan.favourite}
				onPress={() => toggle.run()}
				style={[tw`size-12 items-center justify-center`, { marginEnd: -12 }]}
			>
				<Star
					size={24}
					color={scan.favourite ? colors.caution : colors.muted}
					fill={scan.favourite ? colors.caution : "none"}
				/>
			</Touchable>
		</View>
	);
}
