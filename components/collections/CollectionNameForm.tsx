import { revalidateLogic, useForm } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import {
	collectionNameSchema,
	MAX_COLLECTION_NAME,
} from "@/core/collection-name";
import type { Orm } from "@/db/database";
import { useAction } from "@/hooks/useAction";
import { useLibrary } from "@/hooks/useLibrary";

const formSchema = z.object({ name: collectionNameSchema });

interface CollectionNameFormProps {
	initialName?: string;
	store(orm: Orm, name: string): Promise<unknown>;
	onSaved(): void;
}

export function CollectionNameForm({
	initialName = "",
	store,
	onSaved,
}: CollectionNameFormProps): ReactNode {
	const { t } = useTranslation();
	const { db } = useLibrary();
	const save = useAction(
		(name: string) => db.write((orm) => store(orm, name)).then(onSaved),
		{ inlineError: true },
	);
	const form = useForm({
		defaultValues: { name: initialName },
		validationLogic: revalidateLogic(),
		validators: { onDynamic: formSchema },
		onSubmit: ({ value }) => save.run(formSchema.parse(value).name),
	});
	const submit = (): void => void form.handleSubmit();

	return (
		<>
			<form.Field name="name">
				{(field) => (
					<FormField
						field={field}
						label={t("collections.name")}
						explain={() =>
							t("collections.name_invalid", { max: MAX_COLLECTION_NAME })
						}
						autoFocus
						enterKeyHint="done"
						onSubmitEditing={submit}
					/>
				)}
			</form.Field>
			<ProblemNotice error={save.error} />
			<Button label={t("common.save")} busy={save.isRunning} onPress={submit} />
		</>
	);
}
