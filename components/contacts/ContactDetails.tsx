import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { UserText } from "@/components/ui/UserText";
import { tw } from "@/constants/theme";
import { type ContactFields, contactLabel } from "@/core/contacts/fields";
import { Initials } from "./Initials";

const SHOWN_BELOW_NAME = [
	"company",
	"title",
	"phones",
	"emails",
	"address",
] as const;

export function ContactDetails({
	contact,
}: {
	contact: ContactFields;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={tw`gap-3 rounded-2xl bg-card p-4`}>
			<View style={tw`flex-row items-center gap-3`}>
				<Initials contact={contact} />
				<UserText selectable variant="heading" style={tw`flex-1`}>
					{contactLabel(contact)}
				</UserText>
			</View>
			{SHOWN_BELOW_NAME.filter((name) => contact[name].length > 0).map(
				(name) => (
					<View key={name}>
						<Text variant="small" color="muted">
							{t(`contacts.fields.${name}`)}
						</Text>
						{[...new Set([contact[name]].flat())].map((value) => (
							<UserText selectable key={value}>
								{value}
							</UserText>
						))}
					</View>
				),
			)}
		</View>
	);
}
