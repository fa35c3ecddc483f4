import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInputProps } from "react-native";
import type { ZodType } from "zod";
import { FormField } from "@/components/ui/FormField";
import {
	type CodeContent,
	type ContentFault,
	PAYLOAD_SCHEMAS,
	WIFI_SECURITIES,
} from "@/core/designer/content";
import { ContentStep, type ContentStepProps } from "./ContentStep";
import { LabelledChoice } from "./LabelledChoice";

type Values = Record<string, string>;

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;
const PROSE = {
	multiline: true,
	numberOfLines: 6,
	textAlignVertical: "top",
} as const;

const INPUTS = {
	url: { ...VERBATIM, inputMode: "url" },
	text: PROSE,
	ssid: VERBATIM,
	// It is shown, since the code shows it to anyone. These keyboards keep Android from
	// learning it, and iOS from curling its quotes and joining its hyphens.
	password: {
		...VERBATIM,
		keyboardType: Platform.OS === "ios" ? "ascii-capable" : "visible-password",
	},
	address: { ...VERBATIM, inputMode: "email" },
	subject: {},
	body: PROSE,
	number: { inputMode: "tel" },
} satisfies Record<string, TextInputProps>;

/** The form of every type but the vCard: a field for each key of the type's schema. */
export function FieldsForm({
	content,
	onChange,
	onNext,
}: ContentStepProps<keyof typeof PAYLOAD_SCHEMAS>): ReactNode {
	const { t } = useTranslation();
	const schema = PAYLOAD_SCHEMAS[content.type];
	const [defaultValues] = useState<Values>(content.payload);
	const form = useForm({
		defaultValues,
		validationLogic: revalidateLogic(),
		validators: { onDynamic: schema as ZodType<Values, Values> },
		onSubmit: onNext,
	});
	const payload = useStore(form.store, (state) => state.values);
	const names = (Object.keys(INPUTS) as (keyof typeof INPUTS)[]).filter(
		(name) => name in schema.shape,
	);
	const isOpenNetwork = payload.security === "nopass";
	const explain = (fault: ContentFault): string =>
		fault === "email" || fault === "phone"
			? t(`contacts.faults.${fault}`)
			: t(`designer.faults.${fault}`);

	return (
		<ContentStep
			content={{ type: content.type, payload } as CodeContent}
			onChange={onChange}
			onNext={form.handleSubmit}
		>
			{names.map((name) => (
				<form.Field key={name} name={name}>
					{(field) =>
						name === "password" && isOpenNetwork ? null : (
							<FormField
								field={field}
								label={t(`designer.fields.${name}`)}
								explain={explain}
								{...INPUTS[name]}
							/>
						)
					}
				</form.Field>
			))}
			{content.type === "wifi" && (
				<form.Field name="security">
					{(field) => (
						<LabelledChoice
							label={t("designer.fields.security")}
							options={WIFI_SECURITIES.map((value) => ({
								value,
								label: value === "nopass" ? t("designer.no_security") : value,
							}))}
							value={field.state.value}
							onChange={field.handleChange}
						/>
					)}
				</form.Field>
			)}
		</ContentStep>
	);
}
