import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { UserText } from "@/components/ui/UserText";
import { tw } from "@/constants/theme";
import type { PhotoScan } from "@/hooks/usePhotoScan";
import {
	LARGEST_FILE_MEGABYTES,
	LARGEST_PICTURE_MEGAPIXELS,
} from "@/services/decoder/types";
import { CodeChoices, type SavedIds } from "./CodeChoices";

const LIMITS = {
	megabytes: LARGEST_FILE_MEGABYTES,
	megapixels: LARGEST_PICTURE_MEGAPIXELS,
};

/** Shows how reading a photo goes. It steps aside for the Result sheet, and comes back after it. */
export function PhotoSheet({
	photo,
	isCovered,
}: {
	photo: PhotoScan;
	isCovered: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const [savedIds] = useState<SavedIds>(() => new WeakMap());
	const { state, pick, close } = photo;

	function title(): string {
		if (state?.step === "choosing")
			return t("scan.found", { count: state.codes.length });
		return state?.step === "refused"
			? t(`scan.problems.${state.problem}.title`)
			: t("scan.reading");
	}

	return (
		<Sheet open={state !== null && !isCovered} onClose={close} title={title()}>
			{state?.step === "reading" && (
				<>
					<ProgressBar label={t("scan.reading")} fraction={state.progress} />
					<Button
						label={t("common.cancel")}
						variant="secondary"
						style={tw`mt-3`}
						onPress={close}
					/>
				</>
			)}
			{state?.step === "refused" && (
				<>
					{state.fileName ? (
						<UserText variant="label">{state.fileName}</UserText>
					) : null}
					<Text color="muted">
						{t(`scan.problems.${state.problem}.message`, LIMITS)}
					</Text>
					<Button
						label={t("scan.another_photo")}
						style={tw`mt-1`}
						onPress={pick}
					/>
					<Button
						label={t("common.cancel")}
						variant="secondary"
						onPress={close}
					/>
				</>
			)}
			{state?.step === "choosing" && (
				<CodeChoices codes={state.codes} savedIds={savedIds} onDone={close} />
			)}
		</Sheet>
	);
}
