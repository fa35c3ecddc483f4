import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { type StartOfWeekOptions, startOfWeek } from "date-fns/startOfWeek";
import { getCalendars, Weekday } from "expo-localization";
import { readStatistics, type Statistics } from "@/db/statistics";
import { useIsForeground } from "./useIsForeground";
import { useLibraryQuery } from "./useLibrary";

function startOfLocalWeek(now: Date): Date {
	// Expo counts Sunday as 1, date-fns as 0.
	const weekStartsOn = (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1;
	return startOfWeek(now, { weekStartsOn } as StartOfWeekOptions);
}

export function useStatistics(): UseQueryResult<Statistics> {
	const isFocused = useIsFocused();
	const subscribed = useIsForeground() && isFocused;
	return useLibraryQuery(
		["statistics"],
		(orm) => readStatistics(orm, new Date(), startOfLocalWeek(new Date())),
		{ subscribed },
	);
}
