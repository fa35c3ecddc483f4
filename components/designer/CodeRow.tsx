import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { scanTitle } from "@/core/content/title";
import type { CodeRecord } from "@/db/schema";
import { useFormat } from "@/hooks/useFormat";
import { SavedPicture } from "./SavedPicture";

export function CodeRow({
	record,
	...controls
}: RowControls & { record: CodeRecord }): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const title = useMemo(() => scanTitle(record.encoded), [record.encoded]);
	return (
		<ListRow
			title={title}
			details={[
				t(`common.kinds.${record.type}`),
				format.time(record.createdAt),
			]}
			start={
				<IconTile>
					<SavedPicture code={record} />
				</IconTile>
			}
			{...controls}
		/>
	);
}
