import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { UserText } from "@/components/ui/UserText";
import { tw } from "@/constants/theme";
import {
	type Detail,
	type DetailName,
	detailsOf,
	isSecret,
} from "@/core/content/details";
import { MASK, maskSecrets } from "@/core/content/secrets";
import type { Preview } from "@/core/content/types";
import { revealInText } from "@/core/links/hidden-characters";
import { useFormat } from "@/hooks/useFormat";

const MOMENTS: DetailName[] = [
	"starts",
	"ends",
	"made",
	"packed",
	"best_before",
	"expires",
];
const LONGEST_HEADLINE = 60;

/** A code's fields and its whole content. One tap on Show unmasks a secret in both. */
export function ContentCard({
	raw,
	preview,
}: {
	raw: string;
	preview: Preview;
}): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const [isMasked, setIsMasked] = useState(true);
	const details = detailsOf(preview).map((detail, place) => ({
		...detail,
		place,
	}));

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

	const maskSwitch = (
		<TextButton
			label={isMasked ? t("result.show") : t("result.hide")}
			onPress={() => setIsMasked(!isMasked)}
		/>
	);

	return (
		<View style={tw`gap-3 rounded-2xl bg-card p-4`}>
			{details.map((detail) => (
				<Labelled
					key={detail.place}
					label={t(`result.details.${detail.name}`)}
					end={isSecret(detail) && maskSwitch}
				>
					<UserText
						variant={
							detail.place === 0 && detail.value.length <= LONGEST_HEADLINE
								? "heading"
								: "body"
						}
					>
						{wording(detail)}
					</UserText>
				</Labelled>
			))}
			{details.length > 0 && <View style={tw`h-px bg-sheet`} />}
			<Labelled
				label={t("result.full_content")}
				end={preview.fields.sensitive && !details.some(isSecret) && maskSwitch}
			>
				<Text
					selectable
					variant={details.length > 0 ? "note" : "body"}
					style={{ writingDirection: "auto" }}
				>
					{revealInText(isMasked ? maskSecrets(raw) : raw)}
				</Text>
			</Labelled>
		</View>
	);
}

function Labelled({
	label,
	end,
	children,
}: {
	label: string;
	end: ReactNode;
	children: ReactNode;
}): ReactNode {
	return (
		<View style={tw`flex-row items-center gap-3`}>
			<View style={tw`flex-1`}>
				<Text variant="small" color="muted">
					{label}
				</Text>
				{children}
			</View>
			{end}
		</View>
	);
}
