import { openSettings } from "expo-linking";
import Download from "lucide-react-native/icons/download";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddToCollectionRow } from "@/components/collections/CollectionPicker";
import { CodeFrame } from "@/components/designer/CodeFrame";
import { SavedPicture } from "@/components/designer/SavedPicture";
import { ContentCards } from "@/components/result/ContentCards";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Loading } from "@/components/ui/Loading";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextButton } from "@/components/ui/TextButton";
import type { ScreenProps } from "@/config/routes";
import { tw } from "@/constants/theme";
import { previewCode } from "@/core/content/preview";
import { scanTitle } from "@/core/content/title";
import type { CodeRecord } from "@/db/schema";
import { deleteItem } from "@/flows/delete-item";
import { codePicturePath } from "@/flows/designer/save-code";
import { shareFile } from "@/flows/share-file";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { useItem, useLibrary } from "@/hooks/useLibrary";
import { useSaveToPhotos } from "@/hooks/useSaveToPhotos";
import { useServices } from "@/hooks/useServices";

/** The full width of the narrowest phone. */
const PICTURE_SIDE = 272;

export function CodeScreen({
	route,
	navigation,
}: ScreenProps<"code">): ReactNode {
	const { id } = route.params;
	const { t } = useTranslation();
	const services = useServices();
	const library = useLibrary();
	const query = useItem("code", id);
	const pictureUri = (code: CodeRecord): string =>
		library.files.uri(codePicturePath(code));
	const saveToPhotos = useSaveToPhotos();
	const showSettings = useAction(() => openSettings());
	const share = useAction((code: CodeRecord) =>
		shareFile(services, {
			title: scanTitle(code.encoded),
			extension: "png",
			write: (uri) => services.files.copy(pictureUri(code), uri),
		}),
	);
	const remove = useConfirmedDelete("designer", () =>
		deleteItem(library, { kind: "code", id }),
	);

	const code = query.data;
	if (!code)
		return (
			<Screen header={<Header title={t("designer.picture")} />}>
				<Loading query={query} />
			</Screen>
		);

	return (
		<Screen
			header={
				<Header
					title={t(`common.kinds.${code.type}`)}
					end={
						<TextButton
							label={t("common.edit")}
							style={tw`px-3`}
							onPress={() => navigation.navigate("code_edit", { id })}
						/>
					}
				/>
			}
			footer={
				<>
					{!saveToPhotos.isDenied && (
						<Button
							label={t("designer.save_to_photos")}
							icon={Download}
							variant="secondary"
							busy={saveToPhotos.isRunning}
							onPress={() => saveToPhotos.run(pictureUri(code))}
						/>
					)}
					<Button
						label={t("common.share")}
						icon={Share2}
						busy={share.isRunning}
						onPress={() => share.run(code)}
					/>
				</>
			}
		>
			<CodeFrame side={PICTURE_SIDE}>
				<SavedPicture code={code} />
			</CodeFrame>
			{saveToPhotos.isDenied && (
				<Notice
					tone="info"
					message={t("designer.photos_denied")}
					action={{
						label: t("common.open_settings"),
						onPress: showSettings.run,
					}}
				/>
			)}
			<ContentCards raw={code.encoded} preview={previewCode(code.encoded)}>
				<View>
					<AddToCollectionRow item={{ kind: "code", id }} />
					<ActionRow
						icon={Trash}
						color="danger"
						label={t("common.delete")}
						onPress={remove.run}
					/>
				</View>
			</ContentCards>
		</Screen>
	);
}
