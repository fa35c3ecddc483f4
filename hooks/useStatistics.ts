import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { readStatistics, type Statistics } from "@/db/statistics";
import { startOfLocalWeek } from "@/utils/week";
import { useIsForeground } from "./useIsForeground";
import { useLibraryQuery } from "./useLibrary";

export function useStatistics(): UseQueryResult<Statistics> {
	const isFocused = useIsFocused();
	const subscribed = useIsForeground() && isFocused;
	return useLibraryQuery(
		["statistics"],
		(orm) => readStatistics(orm, new Date(), startOfLocalWeek(new Date())),
		{ subscribed },
	);
}
