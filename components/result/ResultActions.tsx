import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddToCollectionRow } from "@/components/collections/CollectionPicker";
import { ActionRow } from "@/components/ui/ActionRow";
import type { ScanRecord } from "@/db/schema";
import { deleteShownScan } from "@/flows/scans/manage-scan";
import { useAction, useProblemToast } from "@/hooks/useAction";
import { useCopy } from "@/hooks/useCopy";
import { useLibrary } from "@/hooks/useLibrary";
import { useServices } from "@/hooks/useServices";
import { showToast } from "@/stores/overlays";

export function ResultActions({ scan }: { scan: ScanRecord }): ReactNode {
	const { t } = useTranslation();
	const library = useLibrary();
	const { sharing } = useServices();
	const toastProblem = useProblemToast();
	const { copy, isCopied } = useCopy(scan.raw);
	const share = useAction(() => sharing.shareText(scan.raw));
	const remove = useAction(async () => {
		const undo = await deleteShownScan(library, scan);
		showToast({
			text: t("result.deleted"),
			action: {
				label: t("common.undo"),
				run: () => undo().catch(toastProblem),
			},
		});
	});

	return (
		<View>
			<ActionRow
				icon={isCopied ? Check : Copy}
				color={isCopied ? "good" : "white"}
				label={isCopied ? t("common.copied") : t("common.copy")}
				onPress={copy}
			/>
			<ActionRow icon={Share2} label={t("common.share")} onPress={share.run} />
			<AddToCollectionRow item={{ kind: "scan", id: scan.id }} />
			<ActionRow
				icon={Trash}
				color="danger"
				label={t("common.delete")}
				onPress={remove.run}
			/>
		</View>
	);
}
