import { type StartOfWeekOptions, startOfWeek } from "date-fns/startOfWeek";
import { getCalendars, Weekday } from "expo-localization";

export function startOfLocalWeek(now: Date): Date {
	// Expo counts Sunday as 1, date-fns as 0.
	const weekStartsOn = (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1;
	return startOfWeek(now, { weekStartsOn } as StartOfWeekOptions);
}
