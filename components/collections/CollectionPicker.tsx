import FolderPlus from "lucide-react-native/icons/folder-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { Loading } from "@/components/ui/Loading";
import { Sheet } from "@/components/ui/Sheet";
import type { ItemRef } from "@/contract/items";
import {
	addToCollection,
	collectionIdsOf,
	createCollection,
} from "@/db/collections";
import { useCollections, useSetMembership } from "@/hooks/useCollections";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { chooseCollections, useOverlays } from "@/stores/overlays";
import { CollectionNameForm } from "./CollectionNameForm";
import { CollectionRow } from "./CollectionRow";

const close = (): void => chooseCollections(null);

function CollectionChoices({ item }: { item: ItemRef }): ReactNode {
	const { t } = useTranslation();
	const collections = useCollections();
	const memberOf = useLibraryQuery(["collections of", item.id], (orm) =>
		collectionIdsOf(orm, item.id),
	);
	const setMembership = useSetMembership();
	const [isNaming, setIsNaming] = useState(false);

	if (!collections.data) return <Loading query={collections} />;
	if (!memberOf.data) return <Loading query={memberOf} />;
	if (isNaming) {
		return (
			<CollectionNameForm
				store={async (orm, name) =>
					addToCollection(orm, await createCollection(orm, name), item)
				}
				onSaved={() => setIsNaming(false)}
			/>
		);
	}
	return (
		<>
			<View>
				{collections.data.map((collection) => {
					const isMember = memberOf.data.includes(collection.id);
					return (
						<CollectionRow
							key={collection.id}
							collection={collection}
							checked={isMember}
							onPress={() =>
								setMembership({
									collectionId: collection.id,
									item,
									isMember: !isMember,
								})
							}
						/>
					);
				})}
				<ActionRow
					icon={FolderPlus}
					color="link"
					label={t("collections.new")}
					onPress={() => setIsNaming(true)}
				/>
			</View>
			<Button label={t("common.done")} onPress={close} />
		</>
	);
}

/** The sheet that `chooseCollections` opens. */
export function CollectionPicker(): ReactNode {
	const { t } = useTranslation();
	const item = useOverlays((overlays) => overlays.itemToCollect);
	return (
		<Sheet open={item !== null} onClose={close} title={t("collections.add_to")}>
			{item && <CollectionChoices item={item} />}
		</Sheet>
	);
}

export function AddToCollectionRow({ item }: { item: ItemRef }): ReactNode {
	const { t } = useTranslation();
	return (
		<ActionRow
			icon={FolderPlus}
			label={t("collections.add_to")}
			onPress={() => chooseCollections(item)}
		/>
	);
}
