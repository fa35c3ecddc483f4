import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextButton } from "@/components/ui/TextButton";
import { tw } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";

const PAGES = ["terms", "privacy"] as const;

export function LegalLinks(): ReactNode {
	const { t } = useTranslation();
	const { backend, sharing } = useServices();
	const open = useAction((page: string) =>
		sharing.openUrl(`${backend.url}/${page}`),
	);
	return (
		<View style={tw`flex-row flex-wrap justify-center gap-x-6`}>
			{PAGES.map((page) => (
				<TextButton
					key={page}
					role="link"
					variant="small"
					color="muted"
					label={t(`sign_in.${page}`)}
					onPress={() => open.run(page)}
				/>
			))}
		</View>
	);
}
