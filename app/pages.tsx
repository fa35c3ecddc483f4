import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PageGrid } from "@/components/documents/PageGrid";
import { PageSheet } from "@/components/documents/PageSheet";
import { SaveProgress } from "@/components/documents/SaveProgress";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Loading } from "@/components/ui/Loading";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { ScreenProps } from "@/config/routes";
import { tw } from "@/constants/theme";
import { MAX_PAGES, MAX_TITLE_LENGTH, PAGE_FILTERS } from "@/core/pages/page";
import { useDraft } from "@/hooks/useDraft";
import { useDraftActions } from "@/hooks/useDraftActions";
import { useHardwareBack } from "@/hooks/useHardwareBack";

export function PagesScreen({ navigation }: ScreenProps<"pages">): ReactNode {
	const { t } = useTranslation();
	const query = useDraft();
	const draft = query.data;
	const count = draft?.pages.length ?? 0;
	const [typedTitle, setTypedTitle] = useState<string | null>(null);
	const [openId, setOpenId] = useState<string | null>(null);
	const { save, ...actions } = useDraftActions({
		onSaved: (id) => navigation.replace("document", { id }),
		onDiscarded: navigation.goBack,
	});

	// The draft must not change under a save, so there is no way back until it ends.
	useHardwareBack(save.isRunning, () => undefined);
	useEffect(
		() => navigation.setOptions({ gestureEnabled: !save.isRunning }),
		[navigation, save.isRunning],
	);

	function openCamera(retakePageId?: string): void {
		navigation.popTo("home", {
			screen: "scan",
			params: { mode: "document", retakePageId },
		});
	}

	if (save.isRunning) {
		return (
			<Screen>
				<SaveProgress done={actions.pagesSaved} total={count} />
			</Screen>
		);
	}

	return (
		<Screen
			header={
				<Header
					title={t("documents.pages")}
					end={
						<IconButton
							icon={Trash}
							label={t("documents.discard")}
							onPress={actions.discard}
						/>
					}
				/>
			}
			footer={
				<>
					<ProblemNotice
						title={t("documents.save_failed")}
						error={save.error}
					/>
					{count > 0 && (
						<Button
							label={t("documents.save_pdf", { count })}
							onPress={save.run}
						/>
					)}
				</>
			}
		>
			{draft ? (
				<>
					<TextField
						label={t("documents.name")}
						value={typedTitle ?? draft.title}
						placeholder={actions.defaultTitle}
						maxLength={MAX_TITLE_LENGTH}
						returnKeyType="done"
						onChangeText={(title) => {
							setTypedTitle(title);
							actions.rename(title);
						}}
					/>
					<Segmented
						label={t("documents.filter")}
						options={PAGE_FILTERS.map((value) => ({
							value,
							label: t(`documents.filters.${value}`),
						}))}
						value={draft.filter}
						onChange={actions.setFilter}
					/>
					<View style={tw`-my-1 flex-row flex-wrap justify-between gap-x-4`}>
						<Text
							variant="small"
							color={count < MAX_PAGES ? "muted" : "caution"}
						>
							{t("documents.used", { number: count, limit: MAX_PAGES })}
						</Text>
						{count > 1 && (
							<Text variant="small" color="muted">
								{t("documents.drag_hint")}
							</Text>
						)}
					</View>
					<PageGrid
						draft={draft}
						onOpen={setOpenId}
						onMove={actions.move}
						onAdd={() => openCamera()}
					/>
				</>
			) : (
				<Loading query={query} />
			)}
			<PageSheet
				page={draft?.pages.find((page) => page.id === openId)}
				total={count}
				onClose={() => setOpenId(null)}
				onAdjust={(pageId) => navigation.navigate("corners", { pageId })}
				onRetake={openCamera}
				onDelete={actions.remove}
				onMove={actions.move}
			/>
		</Screen>
	);
}
