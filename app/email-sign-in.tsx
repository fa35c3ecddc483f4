import { revalidateLogic, useForm } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { Header } from "@/components/ui/Header";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { ScreenProps } from "@/config/routes";
import { emailRequestSchema } from "@/contract/auth";
import { requestEmailCode } from "@/flows/session/sign-in";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { useServices } from "@/hooks/useServices";

const formSchema = emailRequestSchema.pick({ email: true });

export function EmailSignInScreen({
	navigation,
}: ScreenProps<"email_sign_in">): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const locale = useLanguage();
	const send = useAction(
		async (email: string) => {
			await requestEmailCode(services, { email, locale });
			navigation.navigate("email_code", { email });
		},
		{ inlineError: true },
	);
	const form = useForm({
		defaultValues: { email: "" },
		validationLogic: revalidateLogic(),
		validators: { onDynamic: formSchema },
		onSubmit: ({ value }) => send.run(formSchema.parse(value).email),
	});
	const submit = (): void => void form.handleSubmit();

	return (
		<Screen header={<Header title={t("sign_in.with_email")} />}>
			<Text color="muted">{t("sign_in.email_intro")}</Text>
			<form.Field name="email">
				{(field) => (
					<FormField
						field={field}
						label={t("sign_in.email_label")}
						explain={() => t("sign_in.email_invalid")}
						autoFocus
						autoCapitalize="none"
						autoComplete="email"
						autoCorrect={false}
						inputMode="email"
						enterKeyHint="send"
						onSubmitEditing={submit}
					/>
				)}
			</form.Field>
			<ProblemNotice error={send.error} onRetry={submit} />
			<Button
				label={t("sign_in.send_code")}
				busy={send.isRunning}
				onPress={submit}
			/>
		</Screen>
	);
}
