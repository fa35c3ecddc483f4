import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { ITEM_ICONS } from "@/constants/icons";
import type { ContactFields } from "@/core/contacts/fields";
import { splitName } from "@/core/contacts/name";

function initialsOf({ name, company }: ContactFields): string {
	const { given, family } = splitName(name);
	const inWrittenOrder = [given, family].sort(
		(a, b) => name.indexOf(a) - name.indexOf(b),
	);
	const words = name
		? inWrittenOrder.map((part) => part.split(" ").at(-1) ?? "")
		: [company];
	// The non-joiner keeps Arabic initials from running together into a word.
	return words
		.map(([first]) => first ?? "")
		.join("\u200c")
		.toUpperCase();
}

export function Initials({ contact }: { contact: ContactFields }): ReactNode {
	if (!contact.name && !contact.company)
		return <IconTile icon={ITEM_ICONS.contact} />;
	return (
		<IconTile>
			<Text variant="label" color="link" maxFontSizeMultiplier={1.2}>
				{initialsOf(contact)}
			</Text>
		</IconTile>
	);
}
