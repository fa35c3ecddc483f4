import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "أيام متتالية",
	days_zero: "{{count, number}} يوم",
	days_one: "يوم واحد",
	days_two: "يومان",
	days_few: "{{count, number}} أيام",
	days_many: "{{count, number}} يومًا",
	days_other: "{{count, number}} يوم",
	scans_this_week: "عمليات المسح هذا الأسبوع",
	achievements: "الإنجازات",
	unlocked: "تم تحقيقه",
	progress: "{{progress, number}} من {{target, number}}",
	achievement_names: {
		first_scan: "أول مسح",
		hundred_scans: "100 عملية مسح",
		ten_cards: "10 بطاقات",
		ten_documents: "10 مستندات",
		ten_codes: "10 رموز",
		week_streak: "7 أيام متتالية",
	},
};
