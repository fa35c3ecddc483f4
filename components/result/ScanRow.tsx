import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { ITEM_ICONS } from "@/constants/icons";
import type { ScanRecord } from "@/db/schema";

export function ScanRow({
	record,
	...controls
}: RowControls & { record: ScanRecord }): ReactNode {
	return (
		<ListRow
			title={record.raw}
			start={<IconTile icon={ITEM_ICONS.scan} />}
			{...controls}
		/>
	);
}
