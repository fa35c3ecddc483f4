import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CollectionList } from "@/components/collections/CollectionList";
import { ContactList } from "@/components/contacts/ContactList";
import { NoItemsYet, NoMatches } from "@/components/library/EmptyList";
import { FilteredItems } from "@/components/library/FilteredItems";
import {
	FilterSheet,
	NO_FILTERS,
	toItemFilter,
} from "@/components/library/FilterSheet";
import { SearchBox } from "@/components/library/SearchBox";
import { type Segment, SegmentBar } from "@/components/library/SegmentBar";
import { TabHeader } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { tw } from "@/constants/theme";
import { ITEM_KINDS } from "@/contract/items";
import type { ItemFilter } from "@/db/items";

const SEGMENTS: Segment[] = [...ITEM_KINDS, "collection"];

export function LibraryScreen(): ReactNode {
	const { t } = useTranslation();
	const [segment, setSegment] = useState<Segment>("scan");
	const [search, setSearch] = useState("");
	const [choices, setChoices] = useState(NO_FILTERS);
	const [isChoosingFilters, setIsChoosingFilters] = useState(false);
	const chosenFilter = toItemFilter(choices);
	const hasFilters = Object.values(chosenFilter).some(Boolean);
	const filter: ItemFilter = { ...chosenFilter, search };

	function showSegment(next: Segment): void {
		setSegment(next);
		setChoices(NO_FILTERS);
	}

	function showEverything(): void {
		setSearch("");
		setChoices(NO_FILTERS);
	}

	const Items = segment === "contact" ? ContactList : FilteredItems;
	const noMatches = (hasFilters || search.trim() !== "") && (
		<NoMatches onClear={showEverything} />
	);

	return (
		<Screen
			scroll={false}
			header={<TabHeader title={t("common.tabs.library")} />}
		>
			<View style={tw`flex-row items-center gap-3 px-6`}>
				<SearchBox value={search} onChange={setSearch} />
				{segment !== "collection" && (
					<IconButton
						icon={ListFilter}
						label={t("library.filters")}
						variant={hasFilters ? "active" : "filled"}
						onPress={() => setIsChoosingFilters(true)}
					/>
				)}
			</View>
			<SegmentBar segments={SEGMENTS} value={segment} onChange={showSegment} />
			{segment === "collection" ? (
				<CollectionList search={search} noMatches={noMatches} />
			) : (
				<>
					<Items
						key={segment}
						kind={segment}
						filter={filter}
						empty={noMatches || <NoItemsYet kind={segment} />}
					/>
					<FilterSheet
						open={isChoosingFilters}
						kind={segment}
						choices={choices}
						onChange={setChoices}
						onClose={() => setIsChoosingFilters(false)}
					/>
				</>
			)}
		</Screen>
	);
}
