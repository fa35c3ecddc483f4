import { revalidateLogic, useForm } from "@tanstack/react-form";
import {
	type ContactFields,
	contactSchema,
	type unreadContactSchema,
} from "@/core/contacts/fields";

/** The form always shows at least one row for phones and one for e-mails. */
export function toFormValues({
	name,
	company,
	title,
	phones,
	emails,
	address,
}: ContactFields): ContactFields {
	return {
		name,
		company,
		title,
		phones: phones.length > 0 ? phones : [""],
		emails: emails.length > 0 ? emails : [""],
		address,
	};
}

type OnValid = (typed: ContactFields) => unknown;

/** `form.handleSubmit({ onValid })` checks the fields and, if they pass, hands them on. */
export function useContactForm(
	defaultValues: ContactFields,
	schema: typeof unreadContactSchema = contactSchema,
) {
	return useForm({
		defaultValues,
		validationLogic: revalidateLogic(),
		validators: { onDynamic: schema },
		onSubmitMeta: {} as { onValid: OnValid },
		onSubmit: ({ value, meta }) => meta.onValid(value),
	});
}

export type ContactForm = ReturnType<typeof useContactForm>;
