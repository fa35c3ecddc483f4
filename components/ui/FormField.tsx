import type { AnyFieldApi } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "./TextField";

interface FormFieldProps extends Omit<TextFieldProps, "error"> {
	field: AnyFieldApi;
	/** Puts the schema's message, which is a reason code, into words. */
	explain?(reason: string): string;
}

/** A text field bound to a TanStack Form field. */
export function FormField({
	field,
	explain,
	...props
}: FormFieldProps): ReactNode {
	const issue: { message: string } | undefined = field.state.meta.errors[0];
	return (
		<TextField
			value={field.state.value}
			onChangeText={field.handleChange}
			onBlur={field.handleBlur}
			error={issue && explain?.(issue.message)}
			{...props}
		/>
	);
}
