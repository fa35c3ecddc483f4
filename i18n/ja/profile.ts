import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "連続記録",
	days_other: "{{count, number}}日",
	scans_this_week: "今週のスキャン",
	achievements: "実績",
	unlocked: "達成",
	progress: "{{progress, number}}／{{target, number}}",
	achievement_names: {
		first_scan: "初スキャン",
		hundred_scans: "スキャン100回",
		ten_cards: "名刺10枚",
		ten_documents: "書類10件",
		ten_codes: "コード10個",
		week_streak: "7日連続",
	},
};
