import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import Folder from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { Sheet } from "@/components/ui/Sheet";
import { tw } from "@/constants/theme";
import { createCollection } from "@/db/collections";
import { useCollections } from "@/hooks/useCollections";
import { CollectionNameForm } from "./CollectionNameForm";
import { CollectionRow } from "./CollectionRow";

export function CollectionList({
	search,
	noMatches,
}: {
	search: string;
	noMatches: ReactNode;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const collections = useCollections(search);
	const [isNaming, setIsNaming] = useState(false);
	const create = {
		label: t("collections.new"),
		onPress: () => setIsNaming(true),
	};

	if (!collections.data)
		return (
			<View style={tw`p-6`}>
				<Loading query={collections} />
			</View>
		);
	return (
		<>
			{collections.data.length === 0 ? (
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={tw`grow`}
				>
					{noMatches || (
						<EmptyState
							icon={Folder}
							title={t("collections.none_title")}
							message={t("collections.none_message")}
							action={create}
						/>
					)}
				</ScrollView>
			) : (
				<FlashList
					data={collections.data}
					keyExtractor={(collection) => collection.id}
					contentContainerStyle={tw`px-6 pb-6 pt-2`}
					keyboardDismissMode="on-drag"
					keyboardShouldPersistTaps="handled"
					maintainVisibleContentPosition={{ disabled: true }}
					ListHeaderComponent={
						<ActionRow icon={FolderPlus} color="link" {...create} />
					}
					renderItem={({ item }) => (
						<CollectionRow
							collection={item}
							onPress={() => navigation.navigate("collection", { id: item.id })}
						/>
					)}
				/>
			)}
			<Sheet
				open={isNaming}
				onClose={() => setIsNaming(false)}
				title={t("collections.new")}
			>
				<CollectionNameForm
					store={createCollection}
					onSaved={() => setIsNaming(false)}
				/>
			</Sheet>
		</>
	);
}
