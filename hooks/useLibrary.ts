import {
	type QueryKey,
	type UseQueryResult,
	useQuery,
} from "@tanstack/react-query";
import { createContext, use } from "react";
import type { ItemKind } from "@/contract/items";
import type { Orm } from "@/db/database";
import { findItem, type RecordOf } from "@/db/items";
import type { Library } from "@/db/library";

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
	const library = use(LibraryContext);
	if (!library) throw new Error("useLibrary needs an open account.");
	return library;
}

interface LibraryQueryOptions {
	/** False while the screen is out of sight, so that it catches up only on return. */
	subscribed?: boolean;
	/** Shows the last result while the one for a new key loads. */
	keepPrevious?: boolean;
}

/** Reads from the account's database, and again after every write to it. */
export function useLibraryQuery<T>(
	key: QueryKey,
	read: (orm: Orm) => Promise<T>,
	{ subscribed, keepPrevious }: LibraryQueryOptions = {},
): UseQueryResult<T> {
	const { accountId, db } = useLibrary();
	return useQuery({
		queryKey: [accountId, ...key],
		queryFn: () => db.read(read),
		subscribed,
		placeholderData: keepPrevious ? (previous) => previous : undefined,
	});
}

/** Null once the item has been deleted. */
export function useItem<Kind extends ItemKind>(
	kind: Kind,
	id: string,
): UseQueryResult<RecordOf<Kind> | null> {
	return useLibraryQuery(["item", kind, id], (orm) => findItem(orm, kind, id));
}
