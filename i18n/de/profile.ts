import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Serie",
	days_one: "{{count, number}} Tag",
	days_other: "{{count, number}} Tage",
	scans_this_week: "Scans diese Woche",
	achievements: "Erfolge",
	unlocked: "Erreicht",
	progress: "{{progress, number}} von {{target, number}}",
	achievement_names: {
		first_scan: "Erster Scan",
		hundred_scans: "100 Scans",
		ten_cards: "10 Karten",
		ten_documents: "10 Dokumente",
		ten_codes: "10 Codes",
		week_streak: "7-Tage-Serie",
	},
};
