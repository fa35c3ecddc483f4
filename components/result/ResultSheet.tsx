import { type ReactNode, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SaveScannedContact } from "@/components/contacts/SaveScannedContact";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { previewCode } from "@/core/content/preview";
import type { ScanRecord } from "@/db/schema";
import { showScan, useShownScan } from "@/stores/shown-scan";
import { ContentCards } from "./ContentCards";
import { reasonLook } from "./labels";
import { MainAction } from "./MainAction";
import { ResultActions } from "./ResultActions";
import { ResultHeader } from "./ResultHeader";
import { useWarningWords } from "./useWarningWords";

const close = (): void => showScan(null);

function Result({
	scan,
	isNew,
}: {
	scan: ScanRecord;
	isNew: boolean;
}): ReactNode {
	const wordsFor = useWarningWords();
	const preview = useMemo(
		() => previewCode(scan.raw, scan.symbology),
		[scan.raw, scan.symbology],
	);
	return (
		<>
			<ResultHeader scan={scan} content={preview} isNew={isNew} />
			<ContentCards raw={scan.raw} preview={preview}>
				{preview.warnings.map((warning) => (
					<Notice
						key={warning.reason}
						{...reasonLook(warning.reason)}
						{...wordsFor(warning)}
					/>
				))}
				<MainAction preview={preview} />
				<SaveScannedContact content={preview} />
			</ContentCards>
			<ResultActions scan={scan} />
		</>
	);
}

/** The sheet that `showScan` opens. It says what a code will do, and does nothing by itself. */
export function ResultSheet(): ReactNode {
	const { t } = useTranslation();
	const { scan, isNew } = useShownScan();
	useEffect(() => close, []);
	return (
		<Sheet
			open={scan !== null}
			onClose={close}
			title={t("result.title")}
			hideTitle
		>
			{scan && <Result key={scan.id} scan={scan} isNew={isNew} />}
		</Sheet>
	);
}
