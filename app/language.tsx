import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Header } from "@/components/ui/Header";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ScreenProps } from "@/config/routes";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { colors, tw } from "@/constants/theme";
import { LANGUAGES, type Language } from "@/contract/languages";
import { chooseLanguage } from "@/flows/language";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { useServices } from "@/hooks/useServices";

export function LanguageScreen({
	route,
	navigation,
}: ScreenProps<"first_language" | "language">): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const current = useLanguage();
	const isFirstLaunch = route.name === "first_language";
	const choose = useAction(async (language: Language) => {
		await chooseLanguage(services, language);
		if (!isFirstLaunch) navigation.goBack();
	});

	return (
		<Screen
			header={!isFirstLaunch && <Header title={t("settings.language")} />}
		>
			{isFirstLaunch && (
				<View style={tw`gap-5 pt-4`}>
					<Logo size={48} />
					<Text role="heading" variant="title">
						{t("sign_in.choose_language")}
					</Text>
				</View>
			)}
			<View role="radiogroup" aria-label={t("settings.language")}>
				{LANGUAGES.map((language) => (
					<Touchable
						key={language}
						role="radio"
						aria-checked={language === current}
						accessibilityLanguage={language}
						onPress={() => choose.run(language)}
						style={tw`min-h-13 flex-row items-center justify-between border-b border-sheet`}
					>
						<Text style={tw`leading-7`}>{LANGUAGE_NAMES[language]}</Text>
						{language === current && <Check size={22} color={colors.link} />}
					</Touchable>
				))}
			</View>
		</Screen>
	);
}
