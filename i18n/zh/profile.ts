import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "连续天数",
	days_other: "{{count, number}} 天",
	scans_this_week: "本周扫描",
	achievements: "成就",
	unlocked: "已解锁",
	progress: "{{progress, number}}/{{target, number}}",
	achievement_names: {
		first_scan: "首次扫描",
		hundred_scans: "扫描 100 次",
		ten_cards: "10 张名片",
		ten_documents: "10 个文档",
		ten_codes: "10 个二维码",
		week_streak: "连续 7 天",
	},
};
