import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { ITEM_ICONS } from "@/constants/icons";
import type { CodeRecord } from "@/db/schema";

export function CodeRow({
	record,
	...controls
}: RowControls & { record: CodeRecord }): ReactNode {
	return (
		<ListRow
			title={record.encoded}
			start={<IconTile icon={ITEM_ICONS.code} />}
			{...controls}
		/>
	);
}
