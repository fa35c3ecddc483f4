import Star from "lucide-react-native/icons/star";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { colors } from "@/constants/theme";
import { previewCode } from "@/core/content/preview";
import type { ScannedCode } from "@/core/content/symbology";
import { titleOf } from "@/core/content/title";
import type { ScanRecord } from "@/db/schema";
import { useFormat } from "@/hooks/useFormat";
import { contentLabel, reasonLook, symbologyName } from "./labels";

/** A scan in a list, or a code that is not saved yet. */
export function ScanRow({
	record,
	...controls
}: RowControls & { record: ScannedCode & Partial<ScanRecord> }): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { raw, symbology, createdAt, favourite } = record;
	const preview = useMemo(() => previewCode(raw, symbology), [raw, symbology]);
	const { name, icon } = contentLabel(preview, t);
	const [gravest] = preview.warnings.map(({ reason }) => reasonLook(reason));

	return (
		<ListRow
			title={titleOf(preview, raw)}
			details={[
				name,
				symbology === "qr" ? "" : symbologyName(symbology, t),
				createdAt ? format.time(createdAt) : "",
			]}
			start={<IconTile icon={icon} />}
			end={
				<>
					{favourite && (
						<View role="img" aria-label={t("result.favourite")}>
							<Star size={18} color={colors.caution} />
						</View>
					)}
					{gravest && (
						<View role="img" aria-label={t(`result.levels.${gravest.tone}`)}>
							<gravest.icon size={18} color={colors[gravest.tone]} />
						</View>
					)}
				</>
			}
			{...controls}
		/>
	);
}
