import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { ITEM_ICONS } from "@/constants/icons";
import type { ContactRecord } from "@/db/schema";

export function ContactRow({
	record,
	...controls
}: RowControls & { record: ContactRecord }): ReactNode {
	return (
		<ListRow
			title={record.name}
			start={<IconTile icon={ITEM_ICONS.contact} />}
			{...controls}
		/>
	);
}
