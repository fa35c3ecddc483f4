import { FlashList } from "@shopify/flash-list";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddToCollectionRow } from "@/components/collections/CollectionPicker";
import { RenameForm } from "@/components/documents/RenameForm";
import { SavedPage } from "@/components/documents/SavedPage";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Loading } from "@/components/ui/Loading";
import { MoreMenu } from "@/components/ui/MoreMenu";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { ScreenProps } from "@/config/routes";
import { tw } from "@/constants/theme";
import type { DocumentRecord } from "@/db/schema";
import { deleteItem } from "@/flows/delete-item";
import { shareFile } from "@/flows/share-file";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { useFileSize } from "@/hooks/useFileSize";
import { useFormat } from "@/hooks/useFormat";
import { useItem, useLibrary } from "@/hooks/useLibrary";
import { useServices } from "@/hooks/useServices";

function DocumentDetail({ record }: { record: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const services = useServices();
	const library = useLibrary();
	const [sheet, setSheet] = useState<"menu" | "rename" | null>(null);
	const closeSheet = (): void => setSheet(null);
	const { id, title, pageCount } = record;
	const pdfUri = library.files.uri(record.pdfPath);
	const facts = [
		t("documents.page_count", { count: pageCount }),
		useFileSize(pdfUri),
		format.date(record.createdAt),
	];

	const share = useAction(() =>
		shareFile(services, {
			title,
			extension: "pdf",
			write: (uri) => services.files.copy(pdfUri, uri),
		}),
	);

	const remove = useConfirmedDelete("documents", () =>
		deleteItem(library, { kind: "document", id }),
	);

	return (
		<Screen
			scroll={false}
			header={
				<Header
					title={title}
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
					icon={Share2}
					label={t("documents.share_pdf")}
					busy={share.isRunning}
					onPress={share.run}
				/>
			}
		>
			<FlashList
				data={record.pageImagePaths}
				keyExtractor={(path) => path}
				contentContainerStyle={tw`px-6`}
				ListHeaderComponent={
					<View style={tw`gap-1 pb-2`}>
						<Text variant="note" color="muted" style={tw`text-center`}>
							{facts.filter(Boolean).join(" · ")}
						</Text>
						<AddToCollectionRow item={{ kind: "document", id }} />
					</View>
				}
				renderItem={({ item: path, index }) => (
					<SavedPage
						uri={library.files.uri(path)}
						label={t("documents.page_of", {
							number: index + 1,
							total: pageCount,
						})}
					/>
				)}
			/>
			<MoreMenu
				open={sheet === "menu"}
				title={title}
				onClose={closeSheet}
				onRename={() => setSheet("rename")}
				onDelete={remove.run}
			/>
			<Sheet
				open={sheet === "rename"}
				onClose={closeSheet}
				title={t("common.rename")}
			>
				<RenameForm record={record} onSaved={closeSheet} />
			</Sheet>
		</Screen>
	);
}

export function DocumentScreen({ route }: ScreenProps<"document">): ReactNode {
	const query = useItem("document", route.params.id);
	if (query.data) return <DocumentDetail record={query.data} />;
	return (
		<Screen header={<Header title="" />}>
			{query.data === undefined && <Loading query={query} />}
		</Screen>
	);
}
