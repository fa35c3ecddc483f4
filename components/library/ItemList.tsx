import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { RowControls } from "@/components/ui/ListRow";
import { Loading } from "@/components/ui/Loading";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";
import type { ItemRef } from "@/contract/items";
import { localDayOf } from "@/core/progress/streak";
import { useFormat } from "@/hooks/useFormat";
import { useOpenItem } from "@/hooks/useOpenItem";
import type { PagedList } from "@/hooks/usePagedList";
import { ItemRow } from "./ItemRow";

interface ItemListProps {
	list: PagedList;
	empty: ReactNode;
	/** A row opens its item unless this gives it another `onPress`. */
	controlsFor?(item: ItemRef): RowControls;
	/** A button beside each row. */
	accessoryFor?(item: ItemRef): ReactNode;
}

function DayHeading({ day }: { day: Date }): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const daysAgo = localDayOf(new Date()) - localDayOf(day);
	return (
		<Text variant="small" color="muted" style={tw`pt-4`}>
			{[t("library.today"), t("library.yesterday")][daysAgo] ??
				format.date(day)}
		</Text>
	);
}

export function ItemList({
	list,
	empty,
	controlsFor,
	accessoryFor,
}: ItemListProps): ReactNode {
	const openItem = useOpenItem();
	const { items } = list;
	if (!items || list.error)
		return (
			<View style={tw`p-6`}>
				<Loading query={list} />
			</View>
		);
	if (items.length === 0)
		return (
			<ScrollView
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={tw`grow`}
			>
				{empty}
			</ScrollView>
		);

	const startsDay = (index: number): boolean =>
		index === 0 ||
		localDayOf(items[index - 1].record.createdAt) !==
			localDayOf(items[index].record.createdAt);

	return (
		<FlashList
			data={items}
			keyExtractor={(item) => item.record.id}
			getItemType={(item) => item.kind}
			contentContainerStyle={tw`px-6 pb-6`}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			// Otherwise a new item lands above the top edge, out of sight.
			maintainVisibleContentPosition={{ disabled: true }}
			onEndReached={list.loadMore}
			onEndReachedThreshold={1}
			renderItem={({ item, index }) => {
				const ref: ItemRef = { kind: item.kind, id: item.record.id };
				return (
					<>
						{startsDay(index) && <DayHeading day={item.record.createdAt} />}
						<View style={tw`flex-row items-center`}>
							<View style={tw`flex-1`}>
								<ItemRow
									item={item}
									onPress={() => openItem(ref)}
									{...controlsFor?.(ref)}
								/>
							</View>
							{accessoryFor?.(ref)}
						</View>
					</>
				);
			}}
		/>
	);
}
