import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "연속 기록",
	days_other: "{{count, number}}일",
	scans_this_week: "이번 주 스캔",
	achievements: "업적",
	unlocked: "달성",
	progress: "{{progress, number}}/{{target, number}}",
	achievement_names: {
		first_scan: "첫 스캔",
		hundred_scans: "스캔 100회",
		ten_cards: "명함 10장",
		ten_documents: "문서 10개",
		ten_codes: "코드 10개",
		week_streak: "7일 연속",
	},
};
