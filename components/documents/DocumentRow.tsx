import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { tw } from "@/constants/theme";
import type { DocumentRecord } from "@/db/schema";
import { coverPath } from "@/flows/documents/save-document";
import { useFormat } from "@/hooks/useFormat";
import { useLibrary } from "@/hooks/useLibrary";

export function DocumentRow({
	record,
	...controls
}: RowControls & { record: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { files } = useLibrary();
	return (
		<ListRow
			title={record.title}
			details={[
				t("documents.page_count", { count: record.pageCount }),
				format.date(record.createdAt),
			]}
			start={
				<IconTile>
					<Image
						source={files.uri(coverPath(record.id))}
						recyclingKey={record.id}
						accessibilityLabel=""
						contentPosition="top"
						cachePolicy="none"
						style={tw`size-11`}
					/>
				</IconTile>
			}
			{...controls}
		/>
	);
}
