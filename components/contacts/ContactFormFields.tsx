import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormField } from "@/components/ui/FormField";
import { IconButton } from "@/components/ui/IconButton";
import { tw } from "@/constants/theme";
import {
	type ContactFault,
	MAX_FIELD_LENGTH,
	MAX_VALUES,
} from "@/core/contacts/fields";
import type { ContactForm } from "@/hooks/useContactForm";

export function ContactFormFields({ form }: { form: ContactForm }): ReactNode {
	const { t } = useTranslation();
	const explain = (fault: string): string =>
		t(`contacts.faults.${fault as ContactFault}`, { max: MAX_FIELD_LENGTH });

	const textField = (
		name: "name" | "company" | "title" | "address",
	): ReactNode => (
		<form.Field name={name}>
			{(field) => (
				<FormField
					field={field}
					label={t(`contacts.fields.${name}`)}
					explain={explain}
					autoCapitalize="words"
					autoCorrect={false}
					multiline={name === "address"}
				/>
			)}
		</form.Field>
	);

	// A row that is left empty is dropped on saving.
	const listField = (name: "phones" | "emails"): ReactNode => (
		<form.Subscribe selector={(state) => state.values[name].length}>
			{(count) => (
				<View style={tw`gap-2`}>
					{Array.from({ length: count }, (_, index) => index).map((row) => (
						<form.Field key={row} name={`${name}[${row}]`}>
							{(field) => (
								<FormField
									field={field}
									label={
										row === 0
											? t(`contacts.fields.${name}`)
											: `${t(`contacts.fields.${name}`)} ${row + 1}`
									}
									hideLabel={row > 0}
									explain={explain}
									inputMode={name === "phones" ? "tel" : "email"}
									autoCapitalize="none"
									autoCorrect={false}
									end={
										row === count - 1 &&
										count < MAX_VALUES && (
											<IconButton
												icon={Plus}
												color="link"
												label={t(`contacts.add_${name}`)}
												style={tw`size-11`}
												onPress={() => form.pushFieldValue(name, "")}
											/>
										)
									}
								/>
							)}
						</form.Field>
					))}
				</View>
			)}
		</form.Subscribe>
	);

	return (
		<>
			{textField("name")}
			{textField("company")}
			{textField("title")}
			{listField("phones")}
			{listField("emails")}
			{textField("address")}
		</>
	);
}
