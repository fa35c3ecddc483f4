import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoItemsYet, NoMatches } from "@/components/library/EmptyList";
import { FilteredItems } from "@/components/library/FilteredItems";
import { SearchBox } from "@/components/library/SearchBox";
import { SegmentBar } from "@/components/library/SegmentBar";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/config/routes";
import { tw } from "@/constants/theme";
import { ITEM_KINDS, type ItemKind } from "@/contract/items";
import { itemIdsIn } from "@/db/collections";
import { useSetMembership } from "@/hooks/useCollections";
import { useLibraryQuery } from "@/hooks/useLibrary";

/** Ticks items of any kind into and out of a collection. */
export function CollectionItemsScreen({
	route,
	navigation,
}: ScreenProps<"collection_items">): ReactNode {
	const collectionId = route.params.id;
	const { t } = useTranslation();
	const [kind, setKind] = useState<ItemKind>("scan");
	const [search, setSearch] = useState("");
	const members = useLibraryQuery(
		["items in", collectionId],
		async (orm) => new Set(await itemIdsIn(orm, collectionId)),
	);
	const setMembership = useSetMembership();

	return (
		<Screen
			scroll={false}
			header={<Header title={t("collections.add_items")} />}
			footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
		>
			<View style={tw`flex-row px-6`}>
				<SearchBox value={search} onChange={setSearch} />
			</View>
			<SegmentBar<ItemKind>
				segments={ITEM_KINDS}
				value={kind}
				onChange={setKind}
			/>
			<FilteredItems
				key={kind}
				kind={kind}
				filter={{ search }}
				empty={
					search.trim() ? (
						<NoMatches onClear={() => setSearch("")} />
					) : (
						<NoItemsYet kind={kind} />
					)
				}
				controlsFor={(item) => {
					const checked = members.data?.has(item.id) ?? false;
					return {
						checked,
						onPress: () =>
							setMembership({ collectionId, item, isMember: !checked }),
					};
				}}
			/>
		</Screen>
	);
}
