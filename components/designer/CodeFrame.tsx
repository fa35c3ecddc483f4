import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tw } from "@/constants/theme";

export function CodeFrame({
	side,
	children,
}: {
	side: number;
	children: ReactNode;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View
			accessible
			role="img"
			aria-label={t("designer.picture")}
			style={[
				tw`self-center overflow-hidden rounded-lg`,
				{ width: side, height: side },
			]}
		>
			{children}
		</View>
	);
}
