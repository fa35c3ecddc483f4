import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Sequência",
	days_one: "{{count, number}} dia",
	days_many: "{{count, number}} de dias",
	days_other: "{{count, number}} dias",
	scans_this_week: "Leituras nesta semana",
	achievements: "Conquistas",
	unlocked: "Conquistada",
	progress: "{{progress, number}} de {{target, number}}",
	achievement_names: {
		first_scan: "Primeira leitura",
		hundred_scans: "100 leituras",
		ten_cards: "10 cartões",
		ten_documents: "10 documentos",
		ten_codes: "10 códigos",
		week_streak: "7 dias seguidos",
	},
};
