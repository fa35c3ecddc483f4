import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { BackButton, Header } from "@/components/ui/Header";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { tw } from "@/constants/theme";
import {
	type Colours,
	contrastOf,
	DOT_STYLES,
	type DotStyle,
	EYE_STYLES,
	type EyeStyle,
	isInverted,
	type Look,
	MIN_CONTRAST,
	parseColour,
} from "@/core/designer/look";
import { overflowOf } from "@/core/designer/matrix";
import { useAction } from "@/hooks/useAction";
import { useCodeDrawing } from "@/hooks/useCodeDrawing";
import { useFormat } from "@/hooks/useFormat";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { toPngBytes } from "@/services/designer/draw-code";
import { CodePreview } from "./CodePreview";
import { ColourField } from "./ColourField";
import { LabelledChoice } from "./LabelledChoice";
import { LogoRow } from "./LogoRow";
import { TestScanLine } from "./TestScanLine";

interface StyleStepProps {
	encoded: string;
	look: Look;
	onChange(changes: Partial<Look>): void;
	onBack(): void;
	onSave(png: Uint8Array): Promise<void>;
}

export function StyleStep({
	encoded,
	look,
	onChange,
	onBack,
	onSave,
}: StyleStepProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const [typed, setTyped] = useState<Colours>(look);
	const drawing = useCodeDrawing(encoded, look);
	const save = useAction(() => onSave(toPngBytes(drawing)));
	useHardwareBack(true, onBack);

	const asRatio = (value: number): string =>
		`${format.number(value)}:${format.number(1)}`;
	const ratio = asRatio(contrastOf(look));

	function explainRefusal(): string | null {
		if (contrastOf(look) < MIN_CONTRAST)
			return t("designer.low_contrast", { ratio, min: asRatio(MIN_CONTRAST) });
		return look.logo && overflowOf(encoded, true)
			? t("designer.too_long_for_logo")
			: null;
	}
	const refusal = explainRefusal();
	const canSave = !refusal && [typed.fg, typed.bg].every(parseColour);

	const colourField = (side: keyof Colours): ReactNode => (
		<ColourField
			name={side === "fg" ? "foreground" : "background"}
			typed={typed[side]}
			colour={look[side]}
			onChange={(text) => {
				setTyped((last) => ({ ...last, [side]: text }));
				const colour = parseColour(text);
				if (colour) onChange({ [side]: colour });
			}}
		/>
	);
	const toOption = <Shape extends DotStyle | EyeStyle>(
		value: Shape,
	): { value: Shape; label: string } => ({
		value,
		label: t(`designer.shapes.${value as DotStyle | EyeStyle}`),
	});

	return (
		<Screen
			header={
				<>
					<Header
						title={t("designer.style")}
						start={<BackButton onPress={onBack} />}
					/>
					<View style={tw`gap-2 px-6 pb-2`}>
						<CodePreview drawing={drawing} />
						{refusal ? (
							<Notice tone="danger" message={refusal} />
						) : (
							<TestScanLine drawing={drawing} encoded={encoded} ratio={ratio} />
						)}
					</View>
				</>
			}
			footer={
				<Button
					label={t("common.save")}
					disabled={!canSave}
					busy={save.isRunning}
					onPress={save.run}
				/>
			}
		>
			<View style={tw`flex-row flex-wrap gap-3`}>
				{colourField("fg")}
				{colourField("bg")}
			</View>
			{!refusal && isInverted(look) && (
				<Notice tone="caution" message={t("designer.inverted")} />
			)}
			<LabelledChoice
				label={t("designer.dots")}
				options={DOT_STYLES.map(toOption)}
				value={look.dotStyle}
				onChange={(dotStyle) => onChange({ dotStyle })}
			/>
			<LabelledChoice
				label={t("designer.eyes")}
				options={EYE_STYLES.map(toOption)}
				value={look.eyeStyle}
				onChange={(eyeStyle) => onChange({ eyeStyle })}
			/>
			<LogoRow
				hasLogo={look.logo !== null}
				onChange={(logo) => onChange({ logo })}
			/>
		</Screen>
	);
}
