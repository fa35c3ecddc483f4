export type Measure = "scans" | "cards" | "documents" | "codes" | "streak";

export const ACHIEVEMENTS = [
	{ key: "first_scan", measure: "scans", target: 1 },
	{ key: "hundred_scans", measure: "scans", target: 100 },
	{ key: "ten_cards", measure: "cards", target: 10 },
	{ key: "ten_documents", measure: "documents", target: 10 },
	{ key: "ten_codes", measure: "codes", target: 10 },
	{ key: "week_streak", measure: "streak", target: 7 },
] as const satisfies { key: string; measure: Measure; target: number }[];

export type AchievementKey = (typeof ACHIEVEMENTS)[number]["key"];
