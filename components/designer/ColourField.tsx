import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { tw } from "@/constants/theme";
import { parseColour } from "@/core/designer/look";
import { isolate } from "@/utils/bidi";

interface ColourFieldProps {
	name: "foreground" | "background";
	typed: string;
	/** The last valid colour that was typed or picked. */
	colour: string;
	onChange(typed: string): void;
}

export function ColourField({
	name,
	typed,
	colour,
	onChange,
}: ColourFieldProps): ReactNode {
	const { t } = useTranslation();
	// The picker animates to each new `value`, which would fight the finger.
	const [pickingFrom, setPickingFrom] = useState<string>();
	const closePicker = (): void => setPickingFrom(undefined);
	return (
		<View style={tw`min-w-36 flex-1`}>
			<TextField
				label={t(`designer.${name}`)}
				value={typed}
				onChangeText={onChange}
				autoCapitalize="characters"
				autoCorrect={false}
				error={
					parseColour(typed)
						? undefined
						: t("designer.bad_colour", { example: isolate("#1447E6") })
				}
				start={
					<Touchable
						aria-label={t(`designer.pick_${name}`)}
						onPress={() => setPickingFrom(colour)}
						style={[
							tw`z-10 size-11 items-center justify-center`,
							{ marginEnd: -14 },
						]}
					>
						<View
							style={[
								tw`size-6 rounded-full border border-muted`,
								{ backgroundColor: colour },
							]}
						/>
					</Touchable>
				}
			/>
			<Sheet
				undimmed
				open={pickingFrom !== undefined}
				onClose={closePicker}
				title={t(`designer.${name}`)}
			>
				<ColorPicker
					value={pickingFrom}
					onChangeJS={({ hex }) => onChange(hex.slice(0, 7).toUpperCase())}
					boundedThumb
					thumbSize={32}
					sliderThickness={44}
					style={tw`gap-3`}
				>
					<Panel1
						accessibilityLabel={t("designer.shade")}
						accessibilityHint=""
						style={tw`h-36 rounded-2xl`}
					/>
					<HueSlider
						accessibilityLabel={t("designer.hue")}
						accessibilityHint=""
						style={tw`rounded-3xl`}
					/>
				</ColorPicker>
				<Button label={t("common.done")} onPress={closePicker} />
			</Sheet>
		</View>
	);
}
