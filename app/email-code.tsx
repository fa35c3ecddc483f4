import { revalidateLogic, useForm } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { Header } from "@/components/ui/Header";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import type { ScreenProps } from "@/config/routes";
import { emailCodeSchema } from "@/contract/auth";
import { problemCode } from "@/core/problem";
import { requestEmailCode, signIn } from "@/flows/session/sign-in";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { useServices } from "@/hooks/useServices";
import { showToast } from "@/stores/overlays";
import { isolate } from "@/utils/bidi";

const formSchema = z.object({ code: emailCodeSchema });

export function EmailCodeScreen({
	route,
}: ScreenProps<"email_code">): ReactNode {
	const { email } = route.params;
	const { t } = useTranslation();
	const services = useServices();
	const locale = useLanguage();
	const verify = useAction(
		(code: string) =>
			signIn(services, { method: "email", email, code, locale }),
		{ inlineError: true },
	);
	const resend = useAction(async () => {
		await requestEmailCode(services, { email, locale });
		verify.reset();
		showToast({ text: t("sign_in.code_resent") });
	});
	const form = useForm({
		defaultValues: { code: "" },
		validationLogic: revalidateLogic(),
		validators: { onDynamic: formSchema },
		onSubmit: ({ value }) => verify.run(formSchema.parse(value).code),
	});
	const submit = (): void => void form.handleSubmit();

	return (
		<Screen header={<Header title={t("sign_in.code_title")} />}>
			<Text color="muted">
				{t("sign_in.code_intro", { email: isolate(email) })}
			</Text>
			<form.Field name="code">
				{(field) => (
					<FormField
						field={field}
						label={t("sign_in.code_label")}
						explain={() => t("sign_in.code_incomplete")}
						autoFocus
						autoComplete="one-time-code"
						inputMode="numeric"
						onSubmitEditing={submit}
					/>
				)}
			</form.Field>
			<ProblemNotice
				error={verify.error}
				onRetry={
					problemCode(verify.error) === "code_invalid" ? undefined : submit
				}
			/>
			<Button
				label={t("sign_in.sign_in")}
				busy={verify.isRunning}
				onPress={submit}
			/>
			<TextButton
				label={t("sign_in.resend_code")}
				disabled={resend.isRunning}
				onPress={resend.run}
			/>
		</Screen>
	);
}
