import type { ReactNode } from "react";
import {
	Text as NativeText,
	type TextProps as NativeTextProps,
} from "react-native";
import {
	isRightToLeft,
	needsTallLines,
	usesLatinScript,
} from "@/constants/languages";
import { type ColorName, colors, fonts, typeScale } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";

const TALL_LINE = 1.65;

export interface TextProps extends NativeTextProps {
	variant?: keyof typeof typeScale;
	color?: ColorName;
}

export function Text({
	variant = "body",
	color = "white",
	style,
	...props
}: TextProps): ReactNode {
	const language = useLanguage();
	const type = typeScale[variant];
	return (
		<NativeText
			maxFontSizeMultiplier={2}
			lineBreakStrategyIOS="hangul-word"
			style={[
				type,
				{
					color: colors[color],
					// Inter has none of these scripts, and the system font must be told to be bold.
					fontWeight:
						type.fontFamily === fonts.bold && !usesLatinScript(language)
							? "700"
							: undefined,
					lineHeight: needsTallLines(language)
						? Math.round(type.fontSize * TALL_LINE)
						: type.lineHeight,
					writingDirection: isRightToLeft(language) ? "rtl" : "ltr",
				},
				style,
			]}
			{...props}
		/>
	);
}
