import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Reeks",
	days_one: "{{count, number}} dag",
	days_other: "{{count, number}} dagen",
	scans_this_week: "Scans deze week",
	achievements: "Prestaties",
	unlocked: "Behaald",
	progress: "{{progress, number}} van {{target, number}}",
	achievement_names: {
		first_scan: "Eerste scan",
		hundred_scans: "100 scans",
		ten_cards: "10 kaartjes",
		ten_documents: "10 documenten",
		ten_codes: "10 codes",
		week_streak: "7 dagen op rij",
	},
};
