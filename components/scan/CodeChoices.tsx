import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScanRow } from "@/components/result/ScanRow";
import { Button } from "@/components/ui/Button";
import type { ScannedCode } from "@/core/content/symbology";
import { openScan } from "@/flows/scans/manage-scan";
import { recordScans } from "@/flows/scans/record-scans";
import { useAction } from "@/hooks/useAction";
import { useLibrary } from "@/hooks/useLibrary";
import { showToast } from "@/stores/overlays";
import { showScan } from "@/stores/shown-scan";

/** The scans that codes have become, so that a second look saves no second copy. */
export type SavedIds = WeakMap<ScannedCode, string>;

interface CodeChoicesProps {
	codes: ScannedCode[];
	savedIds: SavedIds;
	onDone(): void;
}

export function CodeChoices({
	codes,
	savedIds,
	onDone,
}: CodeChoicesProps): ReactNode {
	const { t } = useTranslation();
	const library = useLibrary();

	const choose = useAction(async (code: ScannedCode) => {
		const id = savedIds.get(code);
		if (id && (await openScan(library, id))) return;
		const [scan] = await recordScans(library, [code], "photo");
		savedIds.set(code, scan.id);
		showScan(scan, { isNew: true });
	});

	const saveAll = useAction(async () => {
		await recordScans(
			library,
			codes.filter((code) => !savedIds.has(code)),
			"photo",
		);
		onDone();
		showToast({ text: t("scan.saved", { count: codes.length }) });
	});

	return (
		<>
			<View>
				{codes.map((code) => (
					<ScanRow
						key={code.raw}
						record={code}
						onPress={() => choose.run(code)}
					/>
				))}
			</View>
			<Button
				label={t("scan.save_all")}
				variant="secondary"
				busy={saveAll.isRunning}
				onPress={saveAll.run}
			/>
		</>
	);
}
