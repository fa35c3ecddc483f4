import { useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";
import { ContactFormFields } from "@/components/contacts/ContactFormFields";
import { toFormValues, useContactForm } from "@/hooks/useContactForm";
import { ContentStep, type ContentStepProps } from "./ContentStep";

export function VcardForm({
	content,
	onChange,
	onNext,
}: ContentStepProps<"vcard">): ReactNode {
	const [initialValues] = useState(() => toFormValues(content.payload));
	const form = useContactForm(initialValues);
	const payload = useStore(form.store, (state) => state.values);
	return (
		<ContentStep
			content={{ type: "vcard", payload }}
			onChange={onChange}
			onNext={() => form.handleSubmit({ onValid: onNext })}
		>
			<ContactFormFields form={form} />
		</ContentStep>
	);
}
