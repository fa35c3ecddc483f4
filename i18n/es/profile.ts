import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Racha",
	days_one: "{{count, number}} día",
	days_many: "{{count, number}} de días",
	days_other: "{{count, number}} días",
	scans_this_week: "Escaneos esta semana",
	achievements: "Logros",
	unlocked: "Conseguido",
	progress: "{{progress, number}} de {{target, number}}",
	achievement_names: {
		first_scan: "Primer escaneo",
		hundred_scans: "100 escaneos",
		ten_cards: "10 tarjetas",
		ten_documents: "10 documentos",
		ten_codes: "10 códigos",
		week_streak: "Racha de 7 días",
	},
};
