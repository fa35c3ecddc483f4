import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExportProgress } from "@/components/account/ExportProgress";
import { LibrarySummary } from "@/components/account/LibrarySummary";
import { Button } from "@/components/ui/Button";
import { TabHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { eraseLibrary } from "@/flows/deletion/wipe-account";
import { resumeSession } from "@/flows/session/resume";
import { useAction } from "@/hooks/useAction";
import { useExportLibrary } from "@/hooks/useExportLibrary";
import { useLibrary } from "@/hooks/useLibrary";
import { useServices } from "@/hooks/useServices";
import { ask } from "@/stores/overlays";

export function LeftBehindScreen(): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const library = useLibrary();
	const exporting = useExportLibrary();
	const postpone = useAction(() =>
		resumeSession(services, { offerEarlier: false }),
	);
	const erase = useAction(async () => {
		const confirmed = await ask({
			title: t("deletion.left_behind.confirm_title"),
			message: t("deletion.confirm_message"),
			confirmLabel: t("deletion.left_behind.confirm"),
			destructive: true,
		});
		if (!confirmed) return;
		await eraseLibrary(services, library);
		await resumeSession(services, { notice: "library_erased" });
	});
	const isBusy = exporting.isRunning || erase.isRunning;

	return (
		<Screen
			header={<TabHeader title={t("deletion.left_behind.title")} />}
			footer={
				<>
					<ExportProgress exporting={exporting} />
					<Button
						icon={Download}
						label={t("settings.export_all")}
						disabled={isBusy}
						onPress={exporting.run}
					/>
					<Button
						variant="destructive"
						icon={Trash}
						label={t("deletion.left_behind.erase")}
						disabled={isBusy}
						onPress={erase.run}
					/>
					<TextButton
						label={t("common.not_now")}
						disabled={isBusy}
						onPress={postpone.run}
					/>
				</>
			}
		>
			<Text>{t("deletion.left_behind.intro")}</Text>
			<LibrarySummary />
		</Screen>
	);
}
