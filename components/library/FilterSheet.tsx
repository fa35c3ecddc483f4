import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { CheckMark } from "@/components/ui/CheckMark";
import { Chips } from "@/components/ui/Chips";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import {
	CODE_TYPES,
	type ItemKind,
	SCAN_KINDS,
	type ScanKind,
} from "@/contract/items";
import type { ItemFilter } from "@/db/items";

const PERIODS = ["any", "today", "week", "month", "year"] as const;
const DAYS_BACK = { today: 0, week: 6, month: 29, year: 364 };
const TYPES: Partial<Record<ItemKind, readonly ScanKind[]>> = {
	scan: SCAN_KINDS,
	code: CODE_TYPES,
};

export interface FilterChoices {
	period: (typeof PERIODS)[number];
	type: ScanKind | "all";
	favouritesOnly: boolean;
}

export const NO_FILTERS: FilterChoices = {
	period: "any",
	type: "all",
	favouritesOnly: false,
};

export function toItemFilter({
	period,
	type,
	favouritesOnly,
}: FilterChoices): ItemFilter {
	return {
		since:
			period === "any"
				? undefined
				: startOfDay(subDays(new Date(), DAYS_BACK[period])),
		type: type === "all" ? undefined : type,
		favouritesOnly,
	};
}

interface FilterSheetProps {
	open: boolean;
	kind: ItemKind;
	choices: FilterChoices;
	onChange(choices: FilterChoices): void;
	onClose(): void;
}

export function FilterSheet({
	open,
	kind,
	choices,
	onChange,
	onClose,
}: FilterSheetProps): ReactNode {
	const { t } = useTranslation();
	const types = TYPES[kind];
	return (
		<Sheet open={open} onClose={onClose} title={t("library.filters")}>
			{types && (
				<>
					<Text variant="label" color="muted">
						{t("library.type")}
					</Text>
					<Chips<FilterChoices["type"]>
						onSheet
						label={t("library.type")}
						options={[
							{ value: "all", label: t("library.all_types") },
							...types.map((value) => ({
								value,
								label: t(`common.kinds.${value}`),
							})),
						]}
						value={choices.type}
						onChange={(type) => onChange({ ...choices, type })}
					/>
				</>
			)}
			<Text variant="label" color="muted">
				{t("library.date")}
			</Text>
			<Chips
				onSheet
				label={t("library.date")}
				options={PERIODS.map((value) => ({
					value,
					label: t(`library.periods.${value}`),
				}))}
				value={choices.period}
				onChange={(period) => onChange({ ...choices, period })}
			/>
			{kind === "scan" && (
				<ActionRow
					icon={Star}
					label={t("library.favourites_only")}
					role="checkbox"
					aria-checked={choices.favouritesOnly}
					end={<CheckMark checked={choices.favouritesOnly} />}
					onPress={() =>
						onChange({ ...choices, favouritesOnly: !choices.favouritesOnly })
					}
				/>
			)}
			<Button label={t("common.done")} onPress={onClose} />
		</Sheet>
	);
}
