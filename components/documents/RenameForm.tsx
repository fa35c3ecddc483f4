import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { TextField } from "@/components/ui/TextField";
import { cleanTitle, MAX_TITLE_LENGTH } from "@/core/pages/page";
import { renameDocument } from "@/db/documents";
import type { DocumentRecord } from "@/db/schema";
import { useAction } from "@/hooks/useAction";
import { useLibrary } from "@/hooks/useLibrary";

export function RenameForm({
	record,
	onSaved,
}: {
	record: DocumentRecord;
	onSaved(): void;
}): ReactNode {
	const { t } = useTranslation();
	const { db } = useLibrary();
	const [typed, setTyped] = useState(record.title);
	const title = cleanTitle(typed);
	const save = useAction(
		async () => {
			if (!title) return;
			await db.write((orm) => renameDocument(orm, record.id, title));
			onSaved();
		},
		{ inlineError: true },
	);
	return (
		<>
			<TextField
				autoFocus
				label={t("documents.name")}
				value={typed}
				maxLength={MAX_TITLE_LENGTH}
				error={title ? undefined : t("documents.name_missing")}
				returnKeyType="done"
				onChangeText={setTyped}
				onSubmitEditing={() => save.run()}
			/>
			<ProblemNotice error={save.error} />
			<Button
				label={t("common.save")}
				busy={save.isRunning}
				disabled={!title}
				onPress={save.run}
			/>
		</>
	);
}
