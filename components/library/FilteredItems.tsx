import type { ComponentProps, ReactNode } from "react";
import type { ItemKind } from "@/contract/items";
import type { ItemFilter } from "@/db/items";
import { useItemList } from "@/hooks/usePagedList";
import { ItemList } from "./ItemList";

interface FilteredItemsProps
	extends Omit<ComponentProps<typeof ItemList>, "list"> {
	kind: ItemKind;
	filter: ItemFilter;
}

/** Keeps its rows while the next ones load, so give each kind its own `key`. */
export function FilteredItems({
	kind,
	filter,
	...props
}: FilteredItemsProps): ReactNode {
	return <ItemList list={useItemList(kind, filter)} {...props} />;
}
