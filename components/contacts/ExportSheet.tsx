import Share2 from "lucide-react-native/icons/share-2";
import Table from "lucide-react-native/icons/table";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CheckMark } from "@/components/ui/CheckMark";
import { Loading } from "@/components/ui/Loading";
import { OptionCard } from "@/components/ui/OptionCard";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { ITEM_ICONS } from "@/constants/icons";
import { colors, tw } from "@/constants/theme";
import { EXPORT_FORMATS, type ExportFormat } from "@/core/contacts/formats";
import { type ContactScope, countForExport } from "@/db/contacts";
import { exportContacts } from "@/flows/contacts/export-contacts";
import { datedTitle } from "@/flows/share-file";
import { useAction } from "@/hooks/useAction";
import { useLibrary, useLibraryQuery } from "@/hooks/useLibrary";
import { useServices } from "@/hooks/useServices";

const FORMAT_ICONS = { vcard: ITEM_ICONS.contact, csv: Table };
const FORMATS = Object.keys(EXPORT_FORMATS) as ExportFormat[];

function ExportChoices({
	scope,
	onShared,
}: {
	scope: ContactScope;
	onShared(): void;
}): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const library = useLibrary();
	const [format, setFormat] = useState<ExportFormat>("vcard");
	const counts = useLibraryQuery(["export counts", scope], (orm) =>
		countForExport(orm, scope),
	);
	const share = useAction(
		() => exportContacts(services, library, scope, format).then(onShared),
		{ inlineError: true },
	);

	if (!counts.data) return <Loading query={counts} />;
	const { ready, unread } = counts.data;
	return (
		<>
			<Text role="heading" variant="heading">
				{ready > 0
					? t("contacts.export_count", { count: ready })
					: t("contacts.nothing_to_export")}
			</Text>
			<View
				role="radiogroup"
				aria-label={t("contacts.export")}
				style={tw`gap-3`}
			>
				{FORMATS.map((option) => {
					const Icon = FORMAT_ICONS[option];
					return (
						<OptionCard
							key={option}
							title={t(`contacts.formats.${option}`)}
							description={t(`contacts.formats.${option}_for`)}
							selected={option === format}
							onPress={() => setFormat(option)}
							start={<Icon size={22} color={colors.white} />}
							end={<CheckMark checked={option === format} />}
						/>
					);
				})}
			</View>
			{unread > 0 && (
				<Text variant="small" color="muted">
					{t("contacts.left_out", { count: unread })}
				</Text>
			)}
			<ProblemNotice error={share.error} />
			<Button
				icon={Share2}
				label={t("contacts.share_file", {
					file: `${datedTitle("contacts")}.${EXPORT_FORMATS[format].extension}`,
				})}
				disabled={ready === 0}
				busy={share.isRunning}
				onPress={share.run}
			/>
		</>
	);
}

/** Open while it has a scope. */
export function ExportSheet({
	scope,
	onClose,
}: {
	scope: ContactScope | null;
	onClose(): void;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<Sheet
			open={scope !== null}
			onClose={onClose}
			title={t("contacts.export_contacts")}
			hideTitle
		>
			{scope && <ExportChoices scope={scope} onShared={onClose} />}
		</Sheet>
	);
}
