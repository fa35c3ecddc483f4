import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ContactEditor } from "@/components/contacts/ContactEditor";
import { Header } from "@/components/ui/Header";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/config/routes";
import { EMPTY_CONTACT } from "@/core/contacts/fields";
import { useItem } from "@/hooks/useLibrary";
import { newId } from "@/utils/id";

export function NewContactScreen({
	route,
}: ScreenProps<"new_contact">): ReactNode {
	const { t } = useTranslation();
	const [id] = useState(newId);
	return (
		<ContactEditor
			title={t("contacts.new_title")}
			id={id}
			fields={route.params?.fields ?? EMPTY_CONTACT}
		/>
	);
}

export function ContactEditScreen({
	route,
}: ScreenProps<"contact_edit" | "card_review">): ReactNode {
	const { t } = useTranslation();
	const contact = useItem("contact", route.params.id);
	const isReview = route.name === "card_review";
	const title = t(isReview ? "cards.review" : "contacts.edit_title");
	if (!contact.data)
		return (
			<Screen header={<Header title={title} />}>
				<Loading query={contact} />
			</Screen>
		);
	return (
		<ContactEditor
			title={title}
			id={contact.data.id}
			fields={contact.data}
			record={contact.data}
			isReview={isReview}
		/>
	);
}
