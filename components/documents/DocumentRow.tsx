import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { ITEM_ICONS } from "@/constants/icons";
import type { DocumentRecord } from "@/db/schema";

export function DocumentRow({
	record,
	...controls
}: RowControls & { record: DocumentRecord }): ReactNode {
	return (
		<ListRow
			title={record.title}
			start={<IconTile icon={ITEM_ICONS.document} />}
			{...controls}
		/>
	);
}
