import { useNavigation } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { CardPhoto } from "@/components/cards/CardPhoto";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { TextButton } from "@/components/ui/TextButton";
import {
	type ContactFields,
	contactSchema,
	unreadContactSchema,
} from "@/core/contacts/fields";
import type { ContactRecord } from "@/db/schema";
import { saveContact } from "@/flows/contacts/save-contact";
import { deleteItem } from "@/flows/delete-item";
import { useAction } from "@/hooks/useAction";
import {
	type ContactForm,
	toFormValues,
	useContactForm,
} from "@/hooks/useContactForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useLibrary } from "@/hooks/useLibrary";
import { useSaveToAddressBook } from "@/hooks/useSaveToAddressBook";
import { showToast } from "@/stores/overlays";
import { ContactFormFields } from "./ContactFormFields";
import { DuplicateNotice } from "./DuplicateNotice";

interface ContactEditorProps {
	title: string;
	id: string;
	fields: ContactFields;
	/** Absent for a contact that is not saved yet. */
	record?: ContactRecord;
	/** For a card that was just photographed: adds Retake and Save to phone contacts. */
	isReview?: boolean;
}

const isSame = (a: unknown, b: unknown): boolean =>
	JSON.stringify(a) === JSON.stringify(b);

/** When the card's reading arrives, it fills only the fields that the user has left alone. */
function useLateReading(form: ContactForm, stored: ContactFields): void {
	const previous = useRef(stored);
	useEffect(() => {
		for (const name of Object.keys(stored) as (keyof ContactFields)[]) {
			const before = previous.current[name];
			if (
				!isSame(before, stored[name]) &&
				isSame(before, form.getFieldValue(name))
			)
				form.setFieldValue(name, stored[name]);
		}
		previous.current = stored;
	}, [form, stored]);
}

export function ContactEditor({
	title,
	id,
	fields,
	record,
	isReview,
}: ContactEditorProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const library = useLibrary();
	const saveToAddressBook = useSaveToAddressBook();
	const stored = useMemo(() => toFormValues(fields), [fields]);
	const [initialValues] = useState(stored);
	const isPending = record?.extraction === "pending";
	const form = useContactForm(
		initialValues,
		isPending ? unreadContactSchema : contactSchema,
	);
	const typed = useStore(form.store, (state) => state.values);
	const allowLeaving = useLeaveGuard(!isSame(typed, stored));
	useLateReading(form, stored);

	function leave(): void {
		allowLeaving();
		if (navigation.isFocused()) navigation.goBack();
	}

	const save = useAction((alsoToPhone: boolean) =>
		form.handleSubmit({
			async onValid(values) {
				await saveContact(library, id, values);
				showToast({ text: t("contacts.saved") });
				if (alsoToPhone) await saveToAddressBook(id);
				leave();
			},
		}),
	);
	const retake = useAction(() => {
		leave();
		return deleteItem(library, { kind: "contact", id });
	});

	return (
		<Screen
			header={
				<Header
					title={title}
					end={
						isReview && (
							<TextButton
								label={t("common.retake")}
								style={{ marginEnd: 12 }}
								onPress={retake.run}
							/>
						)
					}
				/>
			}
			footer={
				<>
					{isReview && (
						<Button
							label={t("contacts.save_to_phone")}
							disabled={
								save.isRunning ||
								(isPending && !contactSchema.safeParse(typed).success)
							}
							onPress={() => save.run(true)}
						/>
					)}
					<Button
						label={t(isReview ? "contacts.save_to_app" : "common.save")}
						variant={isReview ? "secondary" : "primary"}
						disabled={save.isRunning}
						onPress={() => save.run(false)}
					/>
				</>
			}
		>
			{record && <CardPhoto contact={record} />}
			<DuplicateNotice id={id} contact={typed} />
			<ContactFormFields form={form} />
		</Screen>
	);
}
