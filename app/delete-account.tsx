import { usePreventRemove } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExportProgress } from "@/components/account/ExportProgress";
import { LibrarySummary } from "@/components/account/LibrarySummary";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Notice } from "@/components/ui/Notice";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { deleteAccount } from "@/flows/deletion/delete-account";
import { useAction } from "@/hooks/useAction";
import { useExportLibrary } from "@/hooks/useExportLibrary";
import { useLibrary } from "@/hooks/useLibrary";
import { useManageSubscription } from "@/hooks/useManageSubscription";
import { useServices } from "@/hooks/useServices";
import { useDevice } from "@/stores/device";
import { ask } from "@/stores/overlays";

export function DeleteAccountScreen(): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { accountId } = useLibrary();
	const isGoneFromServer = useDevice(
		(device) => device.deletions[accountId] === "confirmed",
	);
	const manageSubscription = useManageSubscription();
	const exporting = useExportLibrary();
	const deletion = useAction(() => deleteAccount(services), {
		inlineError: true,
	});
	usePreventRemove(deletion.isRunning || isGoneFromServer, () => undefined);

	async function confirm(): Promise<void> {
		const confirmed = await ask({
			title: t("deletion.confirm_title"),
			message: t("deletion.confirm_message"),
			confirmLabel: t("deletion.confirm"),
			destructive: true,
		});
		if (confirmed) deletion.run();
	}

	return (
		<Screen
			header={<Header title={t("deletion.title")} />}
			footer={
				<>
					<ExportProgress exporting={exporting} />
					<ProblemNotice
						error={!exporting.isRunning && deletion.error}
						title={t(
							isGoneFromServer
								? "deletion.unfinished_title"
								: "deletion.failed_title",
						)}
						onRetry={deletion.run}
					/>
					<Button
						variant="secondary"
						icon={Download}
						label={t("deletion.export_first")}
						busy={exporting.isRunning}
						disabled={deletion.isRunning || isGoneFromServer}
						onPress={exporting.run}
					/>
					<Button
						variant="destructive"
						icon={Trash}
						label={t(
							deletion.isRunning ? "deletion.deleting" : "deletion.title",
						)}
						busy={deletion.isRunning}
						disabled={exporting.isRunning}
						onPress={confirm}
					/>
				</>
			}
		>
			<Text>{t("deletion.intro")}</Text>
			<LibrarySummary />
			<Notice
				tone="caution"
				title={t("deletion.subscription_title")}
				message={t("deletion.subscription_message")}
				action={{
					label: t("settings.manage_subscription"),
					onPress: manageSubscription,
				}}
			/>
			<Text variant="note" color="muted">
				{t("deletion.what_stays")}
			</Text>
		</Screen>
	);
}
