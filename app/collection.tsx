import Ellipsis from "lucide-react-native/icons/ellipsis";
import Folder from "lucide-react-native/icons/folder";
import Plus from "lucide-react-native/icons/plus";
import Share2 from "lucide-react-native/icons/share-2";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { CollectionNameForm } from "@/components/collections/CollectionNameForm";
import { ExportSheet } from "@/components/contacts/ExportSheet";
import { ItemList } from "@/components/library/ItemList";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { MoreMenu } from "@/components/ui/MoreMenu";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import type { ScreenProps } from "@/config/routes";
import {
	deleteCollection,
	listCollectionItems,
	renameCollection,
} from "@/db/collections";
import { useCollections, useSetMembership } from "@/hooks/useCollections";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { useLibrary } from "@/hooks/useLibrary";
import { usePagedList } from "@/hooks/usePagedList";

export function CollectionScreen({
	route,
	navigation,
}: ScreenProps<"collection">): ReactNode {
	const { id } = route.params;
	const { t } = useTranslation();
	const { db } = useLibrary();
	const name =
		useCollections().data?.find((collection) => collection.id === id)?.name ??
		"";
	const list = usePagedList(["collection", id], (orm, page) =>
		listCollectionItems(orm, id, page),
	);
	const setMembership = useSetMembership();
	const [sheet, setSheet] = useState<"menu" | "rename" | "export" | null>(null);
	const closeSheet = (): void => setSheet(null);

	const remove = useConfirmedDelete("collections", () =>
		db.erase((orm) => deleteCollection(orm, id)),
	);

	return (
		<Screen
			scroll={false}
			header={
				<Header
					title={name}
					end={
						<IconButton
							icon={Ellipsis}
							label={t("common.more")}
							onPress={() => setSheet("menu")}
						/>
					}
				/>
			}
			footer={
				<Button
					icon={Plus}
					label={t("collections.add_items")}
					onPress={() => navigation.navigate("collection_items", { id })}
				/>
			}
		>
			<ItemList
				list={list}
				empty={
					<EmptyState
						icon={Folder}
						title={t("collections.empty_title")}
						message={t("collections.empty_message")}
					/>
				}
				accessoryFor={(item) => (
					<IconButton
						icon={X}
						color="muted"
						label={t("collections.remove_item")}
						style={{ marginEnd: -12 }}
						onPress={() =>
							setMembership({ collectionId: id, item, isMember: false })
						}
					/>
				)}
			/>
			<MoreMenu
				open={sheet === "menu"}
				title={name}
				onClose={closeSheet}
				onRename={() => setSheet("rename")}
				onDelete={remove.run}
			>
				<ActionRow
					icon={Share2}
					label={t("contacts.export_contacts")}
					onPress={() => setSheet("export")}
				/>
			</MoreMenu>
			<Sheet
				open={sheet === "rename"}
				onClose={closeSheet}
				title={t("common.rename")}
			>
				<CollectionNameForm
					initialName={name}
					store={(orm, newName) => renameCollection(orm, id, newName)}
					onSaved={closeSheet}
				/>
			</Sheet>
			<ExportSheet
				scope={sheet === "export" ? { filter: { collectionId: id } } : null}
				onClose={closeSheet}
			/>
		</Screen>
	);
}
