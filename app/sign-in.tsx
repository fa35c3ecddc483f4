import Globe from "lucide-react-native/icons/globe";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LegalLinks } from "@/components/account/LegalLinks";
import { Button } from "@/components/ui/Button";
import { Loading } from "@/components/ui/Loading";
import { Logo } from "@/components/ui/Logo";
import { Notice } from "@/components/ui/Notice";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ScreenProps } from "@/config/routes";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { colors, tw } from "@/constants/theme";
import { type Provider, providerSchema } from "@/contract/auth";
import { signInWithProvider } from "@/flows/session/provider-sign-in";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { useServices } from "@/hooks/useServices";
import { useSignInMethods } from "@/hooks/useSignInMethods";
import { useSession } from "@/stores/session";

export function SignInScreen({
	navigation,
}: ScreenProps<"sign_in">): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const language = useLanguage();
	const notice = useSession((session) =>
		session.status === "signed_out" ? session.notice : undefined,
	);
	const methods = useSignInMethods();
	const signIn = useAction(
		(provider: Provider) => signInWithProvider(services, provider, language),
		{ inlineError: true },
	);

	return (
		<Screen>
			<Touchable
				accessibilityHint={t("sign_in.choose_language")}
				onPress={() => navigation.navigate("language")}
				style={tw`min-h-11 flex-row items-center gap-2 self-end rounded-3xl bg-sheet px-4`}
			>
				<Globe size={16} color={colors.white} />
				<Text variant="note">{LANGUAGE_NAMES[language]}</Text>
			</Touchable>
			<View style={tw`grow items-center justify-center gap-2`}>
				<Logo size={88} />
				<Text role="heading" variant="display">
					{t("common.app_name")}
				</Text>
				<Text color="muted" style={tw`text-center`}>
					{t("sign_in.tagline")}
				</Text>
			</View>
			<View style={tw`gap-3`}>
				{notice && (
					<Notice tone="info" message={t(`sign_in.notices.${notice}`)} />
				)}
				<ProblemNotice error={signIn.error} />
				{!methods.data && <Loading query={methods} />}
				{methods.data?.length === 0 && (
					<Notice tone="caution" message={t("problems.method_unavailable")} />
				)}
				{providerSchema.options
					.filter((provider) => methods.data?.includes(provider))
					.map((provider) => (
						<Button
							key={provider}
							variant="light"
							label={t(`sign_in.with_${provider}`)}
							disabled={signIn.isRunning}
							onPress={() => signIn.run(provider)}
						/>
					))}
				{methods.data?.includes("email") && (
					<Button
						variant="secondary"
						icon={Mail}
						label={t("sign_in.with_email")}
						disabled={signIn.isRunning}
						onPress={() => navigation.navigate("email_sign_in")}
					/>
				)}
				<LegalLinks />
			</View>
		</Screen>
	);
}
