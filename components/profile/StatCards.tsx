import type { LucideIcon } from "lucide-react-native";
import Flame from "lucide-react-native/icons/flame";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { ITEM_ICONS } from "@/constants/icons";
import { type ColorName, colors, tw } from "@/constants/theme";
import { ITEM_KINDS } from "@/contract/items";
import type { Statistics } from "@/db/statistics";
import { useFormat } from "@/hooks/useFormat";

interface HighlightProps {
	icon: LucideIcon;
	color: ColorName;
	value: string;
	label: string;
}

function Highlight({
	icon: Icon,
	color,
	value,
	label,
}: HighlightProps): ReactNode {
	return (
		<View accessible style={tw`flex-1 gap-1 rounded-2xl bg-card p-4`}>
			<Icon size={22} color={colors[color]} />
			<Text variant="title">{value}</Text>
			<Text variant="small" color="muted">
				{label}
			</Text>
		</View>
	);
}

export function StatCards({
	statistics,
}: {
	statistics: Statistics;
}): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	return (
		<>
			<View style={tw`flex-row gap-3`}>
				<Highlight
					icon={Flame}
					color="caution"
					value={t("profile.days", { count: statistics.streak })}
					label={t("profile.streak")}
				/>
				<Highlight
					icon={ITEM_ICONS.scan}
					color="link"
					value={format.number(statistics.scansThisWeek)}
					label={t("profile.scans_this_week")}
				/>
			</View>
			<View
				style={tw`flex-row flex-wrap justify-around gap-2 rounded-2xl bg-card px-2 py-4`}
			>
				{ITEM_KINDS.map((kind) => (
					<View accessible key={kind} style={tw`items-center`}>
						<Text variant="heading">
							{format.number(statistics.totals[kind])}
						</Text>
						<Text variant="small" color="muted">
							{t(`common.items.${kind}`)}
						</Text>
					</View>
				))}
			</View>
		</>
	);
}
