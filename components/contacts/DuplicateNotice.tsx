import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import {
	type ContactFields,
	cleanContact,
	contactLabel,
} from "@/core/contacts/fields";
import { findLikelyDuplicate } from "@/db/contacts";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { isolate } from "@/utils/bidi";

export function DuplicateNotice({
	id,
	contact,
}: {
	id: string;
	contact: ContactFields;
}): ReactNode {
	const { t } = useTranslation();
	const duplicate = useLibraryQuery(
		["duplicate of", id, contact.phones, contact.emails],
		(orm) => findLikelyDuplicate(orm, id, cleanContact(contact)),
		{ keepPrevious: true },
	).data;
	return (
		duplicate && (
			<Notice
				tone="caution"
				title={t("contacts.duplicate_title")}
				message={t("contacts.duplicate_message", {
					name: isolate(contactLabel(duplicate)),
				})}
			/>
		)
	);
}
