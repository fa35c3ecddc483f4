import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, type RowControls } from "@/components/ui/ListRow";
import { contactLabel } from "@/core/contacts/fields";
import type { ContactRecord } from "@/db/schema";
import { Initials } from "./Initials";

export function ContactRow({
	record,
	...controls
}: RowControls & { record: ContactRecord }): ReactNode {
	const { t } = useTranslation();
	const label = contactLabel(record);
	const details = label
		? [record.title, record.company, record.emails[0], record.phones[0]]
				.filter((detail) => detail && detail !== label)
				.slice(0, 2)
		: [
				t(
					record.extraction === "pending"
						? "cards.waiting"
						: "cards.needs_details",
				),
			];
	return (
		<ListRow
			title={label || t("cards.unread")}
			details={details}
			start={<Initials contact={record} />}
			{...controls}
		/>
	);
}
