import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { tw } from "@/constants/theme";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { isolate } from "@/utils/bidi";
import { CheckMark } from "./CheckMark";
import { Text } from "./Text";
import { UserText } from "./UserText";

export interface RowControls
	extends Pick<PressableProps, "onPress" | "onLongPress"> {
	/** Makes the row a checkbox. */
	checked?: boolean;
}

interface ListRowProps extends RowControls {
	title: string;
	/** Shown on one line with dots between; empty ones are left out. */
	details?: string[];
	start?: ReactNode;
	end?: ReactNode;
}

export function ListRow({
	title,
	details = [],
	start,
	end,
	checked,
	...props
}: ListRowProps): ReactNode {
	const shownDetails = details
		.filter(Boolean)
		.map(useIsRightToLeft() ? isolate : String);
	return (
		<Pressable
			role={checked === undefined ? "button" : "checkbox"}
			aria-checked={checked}
			style={({ pressed }) =>
				tw.style(
					"min-h-14 flex-row items-center gap-3 border-b border-sheet py-3",
					pressed && "opacity-60",
				)
			}
			{...props}
		>
			{start}
			<View style={tw`flex-1`}>
				<UserText numberOfLines={1}>{title}</UserText>
				{shownDetails.length > 0 && (
					<Text variant="small" color="muted" numberOfLines={1}>
						{shownDetails.join(" · ")}
					</Text>
				)}
			</View>
			{checked === undefined ? end : <CheckMark checked={checked} />}
		</Pressable>
	);
}
