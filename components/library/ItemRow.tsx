import type { ReactNode } from "react";
import { ContactRow } from "@/components/contacts/ContactRow";
import { CodeRow } from "@/components/designer/CodeRow";
import { DocumentRow } from "@/components/documents/DocumentRow";
import { ScanRow } from "@/components/result/ScanRow";
import type { RowControls } from "@/components/ui/ListRow";
import type { Item } from "@/db/items";

export function ItemRow({
	item,
	...controls
}: RowControls & { item: Item }): ReactNode {
	switch (item.kind) {
		case "scan":
			return <ScanRow record={item.record} {...controls} />;
		case "contact":
			return <ContactRow record={item.record} {...controls} />;
		case "document":
			return <DocumentRow record={item.record} {...controls} />;
		case "code":
			return <CodeRow record={item.record} {...controls} />;
	}
}
