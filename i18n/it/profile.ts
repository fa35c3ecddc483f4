import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Serie",
	days_one: "{{count, number}} giorno",
	days_many: "{{count, number}} di giorni",
	days_other: "{{count, number}} giorni",
	scans_this_week: "Scansioni della settimana",
	achievements: "Obiettivi",
	unlocked: "Sbloccato",
	progress: "{{progress, number}} di {{target, number}}",
	achievement_names: {
		first_scan: "Prima scansione",
		hundred_scans: "100 scansioni",
		ten_cards: "10 biglietti",
		ten_documents: "10 documenti",
		ten_codes: "10 codici",
		week_streak: "7 giorni di fila",
	},
};
