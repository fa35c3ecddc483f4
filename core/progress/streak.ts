const DAY_MS = 24 * 60 * 60 * 1000;

/** Numbers the calendar day on the phone's clock, so that a 23 or 25 hour day still counts as one. */
export function localDayOf(moment: Date): number {
	return (
		Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) / DAY_MS
	);
}

/** The run of days that ends today, or yesterday while today can still be added to it. */
export function currentStreak(days: number[], today: number): number {
	const scanned = new Set(days);
	// After flying west, the newest scan can be dated tomorrow.
	const lastDay =
		[today + 1, today].find((day) => scanned.has(day)) ?? today - 1;
	let length = 0;
	while (scanned.has(lastDay - length)) length++;
	return length;
}
