import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Seri",
	days_one: "{{count, number}} gün",
	days_other: "{{count, number}} gün",
	scans_this_week: "Bu haftaki taramalar",
	achievements: "Başarılar",
	unlocked: "Kazanıldı",
	progress: "{{progress, number}} / {{target, number}}",
	achievement_names: {
		first_scan: "İlk tarama",
		hundred_scans: "100 tarama",
		ten_cards: "10 kartvizit",
		ten_documents: "10 belge",
		ten_codes: "10 kod",
		week_streak: "7 günlük seri",
	},
};
