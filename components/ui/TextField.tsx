import {
	BottomSheetTextInput,
	useBottomSheetInternal,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { colors, fonts, tw } from "@/constants/theme";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { Text } from "./Text";

const SHEET_SETTLED_MS = 400;

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
	label: string;
	/** Leaves the label to screen readers. */
	hideLabel?: boolean;
	error?: string;
	pill?: boolean;
	start?: ReactNode;
	end?: ReactNode;
}

export function TextField({
	label,
	hideLabel,
	error,
	pill,
	start,
	end,
	autoFocus,
	onFocus,
	onBlur,
	...props
}: TextFieldProps): ReactNode {
	const [isFocused, setIsFocused] = useState(false);
	const textAlign = useIsRightToLeft() ? "right" : "left";
	const isInSheet = useBottomSheetInternal(true) !== null;
	// A sheet moves above the keyboard only for its own kind of input.
	const Input = (
		isInSheet ? BottomSheetTextInput : TextInput
	) as typeof TextInput;
	const input = useRef<TextInput>(null);
	useEffect(() => {
		if (!autoFocus || !isInSheet) return;
		// Focusing a field that is still sliding in would scroll the sheet out of place.
		const timer = setTimeout(() => input.current?.focus(), SHEET_SETTLED_MS);
		return () => clearTimeout(timer);
	}, [autoFocus, isInSheet]);
	const restingBorder = isFocused ? "border-link" : "border-border";
	return (
		<View style={tw`gap-1`}>
			{!hideLabel && <Text variant="label">{label}</Text>}
			<View
				style={tw.style(
					"min-h-12 flex-row items-center border bg-card",
					pill ? "rounded-3xl" : "rounded-xl",
					error ? "border-danger" : restingBorder,
				)}
			>
				{start}
				<Input
					ref={input}
					autoFocus={autoFocus && !isInSheet}
					aria-label={label}
					keyboardAppearance="dark"
					maxFontSizeMultiplier={2}
					placeholderTextColor={colors.muted}
					selectionColor={colors.link}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					style={[
						tw`max-h-40 min-w-0 flex-1 px-4 py-3 text-white`,
						{
							fontFamily: fonts.regular,
							fontSize: 16,
							textAlign,
							outlineWidth: 0,
							outlineStyle: "solid",
						},
					]}
					{...props}
				/>
				{end}
			</View>
			{error ? (
				<Text role="alert" variant="small" color="danger">
					{error}
				</Text>
			) : null}
		</View>
	);
}
