import { useIsFocused } from "@react-navigation/native";
import {
	keepPreviousData,
	type QueryKey,
	useInfiniteQuery,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { ItemKind } from "@/contract/items";
import type { Orm } from "@/db/database";
import {
	type Item,
	type ItemFilter,
	listItems,
	type PageRequest,
} from "@/db/items";
import { useLibrary } from "./useLibrary";

const PAGE_SIZE = 40;

export interface PagedList {
	/** Undefined until the first page has loaded. */
	items: Item[] | undefined;
	error: Error | null;
	loadMore(): void;
	refetch(): void;
}

export function usePagedList(
	key: QueryKey,
	readPage: (orm: Orm, page: PageRequest) => Promise<Item[]>,
): PagedList {
	const { accountId, db } = useLibrary();
	const query = useInfiniteQuery({
		queryKey: [accountId, "pages", ...key],
		queryFn: ({ pageParam }) =>
			db.read((orm) => readPage(orm, { size: PAGE_SIZE, after: pageParam })),
		initialPageParam: undefined as PageRequest["after"],
		getNextPageParam: (page) => page[PAGE_SIZE - 1]?.record,
		placeholderData: keepPreviousData,
		subscribed: useIsFocused(),
	});
	return {
		items: useMemo(() => query.data?.pages.flat(), [query.data]),
		error: query.error,
		loadMore: () =>
			query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false }),
		refetch: () => void query.refetch(),
	};
}

export function useItemList(kind: ItemKind, filter: ItemFilter): PagedList {
	return usePagedList([kind, filter], async (orm, page) => {
		const records = await listItems(orm, kind, filter, page);
		return records.map((record) => ({ kind, record }) as Item);
	});
}
