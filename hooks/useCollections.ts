import type { UseQueryResult } from "@tanstack/react-query";
import { useMutation } from "@tanstack/react-query";
import type { ItemRef } from "@/contract/items";
import {
	addToCollection,
	type CollectionSummary,
	listCollections,
	removeFromCollection,
} from "@/db/collections";
import { useProblemToast } from "./useAction";
import { useLibrary, useLibraryQuery } from "./useLibrary";

export function useCollections(
	search = "",
): UseQueryResult<CollectionSummary[]> {
	return useLibraryQuery(
		["collections", search],
		(orm) => listCollections(orm, search),
		{ keepPrevious: true },
	);
}

interface Membership {
	collectionId: string;
	item: ItemRef;
	isMember: boolean;
}

/** Quick taps on several rows all count, and a repeated one changes nothing. */
export function useSetMembership(): (membership: Membership) => void {
	const { db } = useLibrary();
	return useMutation({
		mutationFn: ({ collectionId, item, isMember }: Membership) =>
			db.write((orm) =>
				isMember
					? addToCollection(orm, collectionId, item)
					: removeFromCollection(orm, collectionId, item.id),
			),
		onError: useProblemToast(),
	}).mutate;
}
