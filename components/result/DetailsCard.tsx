import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UserText } from "@/components/ui/UserText";
import { tw } from "@/constants/theme";
import { type Detail, type DetailName, isSecret } from "@/core/content/details";
import { MASK } from "@/core/content/secrets";
import { revealInText } from "@/core/links/hidden-characters";
import { useFormat } from "@/hooks/useFormat";
import { Labelled } from "./Labelled";

const MOMENTS: DetailName[] = [
	"starts",
	"ends",
	"made",
	"packed",
	"best_before",
	"expires",
];
const LONGEST_HEADLINE = 60;

interface DetailsCardProps {
	details: Detail[];
	isMasked: boolean;
	/** Stands beside a secret. */
	maskSwitch: ReactNode;
}

export function DetailsCard({
	details,
	isMasked,
	maskSwitch,
}: DetailsCardProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const rows = details.map((detail, place) => ({ ...detail, place }));

	function wording(detail: Detail): string {
		const { name, value } = detail;
		if (isMasked && isSecret(detail)) return MASK;
		if (name === "hidden") return t("result.yes");
		if (name === "security" && value === "nopass")
			return t("result.no_security");
		const moment =
			MOMENTS.includes(name) &&
			/^\d{4}-\d\d-\d\d/.test(value) &&
			parseISO(value);
		if (!moment || !isValid(moment)) return revealInText(value);
		return value.includes("T")
			? `${format.date(moment)} · ${format.time(moment)}`
			: format.date(moment);
	}

	return (
		<View style={tw`gap-3 rounded-2xl bg-card p-4`}>
			{rows.map((row) => (
				<Labelled
					key={row.place}
					label={t(`result.details.${row.name}`)}
					end={isSecret(row) && maskSwitch}
				>
					<UserText
						variant={
							row.place === 0 && row.value.length <= LONGEST_HEADLINE
								? "heading"
								: "body"
						}
					>
						{wording(row)}
					</UserText>
				</Labelled>
			))}
		</View>
	);
}
