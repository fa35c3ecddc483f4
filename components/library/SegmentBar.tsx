import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chips } from "@/components/ui/Chips";
import { tw } from "@/constants/theme";
import type { ItemKind } from "@/contract/items";

export type Segment = ItemKind | "collection";

interface SegmentBarProps<Value> {
	segments: readonly Value[];
	value: Value;
	onChange(segment: Value): void;
}

export function SegmentBar<Value extends Segment>({
	segments,
	...choice
}: SegmentBarProps<Value>): ReactNode {
	const { t } = useTranslation();
	const labelOf = (segment: Segment): string =>
		t(`library.segments.${segment}`);
	return (
		<View>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={tw`px-6 pt-3`}
			>
				<Chips
					label={t("common.tabs.library")}
					options={segments.map((value) => ({ value, label: labelOf(value) }))}
					{...choice}
				/>
			</ScrollView>
		</View>
	);
}
