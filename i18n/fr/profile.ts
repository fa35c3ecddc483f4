import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Série",
	days_one: "{{count, number}} jour",
	days_many: "{{count, number}} de jours",
	days_other: "{{count, number}} jours",
	scans_this_week: "Scans cette semaine",
	achievements: "Succès",
	unlocked: "Débloqué",
	progress: "{{progress, number}} sur {{target, number}}",
	achievement_names: {
		first_scan: "Premier scan",
		hundred_scans: "100 scans",
		ten_cards: "10 cartes",
		ten_documents: "10 documents",
		ten_codes: "10 codes",
		week_streak: "7 jours de suite",
	},
};
