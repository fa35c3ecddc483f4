import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/ui/Button";
import { tw } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";

/** On a narrower screen the word would wrap beside the shutter, so a tick stands for it. */
const WIDTH_FOR_WORD = 385;

interface DoneButtonProps {
	pageCount: number;
	disabled: boolean;
	onPress(): void;
}

export function DoneButton({
	pageCount,
	...props
}: DoneButtonProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { width, fontScale } = useWindowDimensions();
	const hasRoom = width / fontScale >= WIDTH_FOR_WORD;
	const label = t("documents.done", { number: pageCount });
	return (
		<Button
			aria-label={label}
			label={hasRoom ? label : format.number(pageCount)}
			icon={hasRoom ? undefined : Check}
			style={tw`max-w-full px-3`}
			{...props}
		/>
	);
}
