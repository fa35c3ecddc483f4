import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { colors, tw } from "@/constants/theme";
import { MAX_SEARCH_LENGTH } from "@/core/search";

export function SearchBox({
	value,
	onChange,
}: {
	value: string;
	onChange(value: string): void;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={tw`flex-1`}>
			<TextField
				pill
				hideLabel
				label={t("library.search")}
				placeholder={t("library.search")}
				value={value}
				onChangeText={onChange}
				maxLength={MAX_SEARCH_LENGTH}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				start={
					<View style={{ marginStart: 14, marginEnd: -6 }}>
						<Search size={20} color={colors.muted} />
					</View>
				}
				end={
					value !== "" && (
						<IconButton
							icon={X}
							color="muted"
							label={t("library.clear_search")}
							onPress={() => onChange("")}
							style={tw`size-11`}
						/>
					)
				}
			/>
		</View>
	);
}
