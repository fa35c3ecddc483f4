import { useLayoutState } from "@shopify/flash-list";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { tw } from "@/constants/theme";

export function SavedPage({
	uri,
	label,
}: {
	uri: string;
	label: string;
}): ReactNode {
	const [aspectRatio, setAspectRatio] = useLayoutState(Math.SQRT1_2);
	return (
		<View style={tw`gap-1 pb-4`}>
			<Image
				source={uri}
				recyclingKey={uri}
				accessible
				accessibilityLabel={label}
				contentFit="contain"
				cachePolicy="none"
				onLoad={({ source }) => setAspectRatio(source.width / source.height)}
				style={[tw`w-full rounded-lg bg-card`, { aspectRatio }]}
			/>
			<Text aria-hidden variant="small" color="muted" style={tw`text-center`}>
				{label}
			</Text>
		</View>
	);
}
