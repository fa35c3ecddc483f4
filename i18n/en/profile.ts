export const profile = {
	streak: "Streak",
	days_one: "{{count, number}} day",
	days_other: "{{count, number}} days",
	scans_this_week: "Scans this week",
	achievements: "Achievements",
	unlocked: "Unlocked",
	progress: "{{progress, number}} of {{target, number}}",
	achievement_names: {
		first_scan: "First scan",
		hundred_scans: "100 scans",
		ten_cards: "10 cards",
		ten_documents: "10 documents",
		ten_codes: "10 codes",
		week_streak: "7-day streak",
	},
};
