import Folder from "lucide-react-native/icons/folder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import type { CollectionSummary } from "@/db/collections";

export function CollectionRow({
	collection,
	...controls
}: RowControls & { collection: CollectionSummary }): ReactNode {
	const { t } = useTranslation();
	return (
		<ListRow
			title={collection.name}
			details={[t("collections.items", { count: collection.itemCount })]}
			start={<IconTile icon={Folder} />}
			{...controls}
		/>
	);
}
