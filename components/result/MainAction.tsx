import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import type { Preview } from "@/core/content/types";
import { useCopy } from "@/hooks/useCopy";
import { OpenButton } from "./OpenButton";

function CopyButton({
	label,
	text,
}: {
	label: string;
	text: string;
}): ReactNode {
	const { t } = useTranslation();
	const { copy, isCopied } = useCopy(text);
	return (
		<Button
			icon={isCopied ? Check : Copy}
			label={isCopied ? t("common.copied") : label}
			onPress={copy}
		/>
	);
}

/** The one thing that people most often do with this kind of code, if there is one. */
export function MainAction({ preview }: { preview: Preview }): ReactNode {
	const { t } = useTranslation();
	const { kind, fields } = preview;
	if (fields.openUrl)
		return <OpenButton preview={preview} url={fields.openUrl} />;
	if (kind === "wifi" && fields.password)
		return (
			<CopyButton label={t("result.copy_password")} text={fields.password} />
		);
	if (kind === "text" && fields.subtype === "epc" && fields.iban)
		return <CopyButton label={t("result.copy_iban")} text={fields.iban} />;
	return null;
}
