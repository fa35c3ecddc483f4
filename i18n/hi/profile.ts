import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "लगातार",
	days_one: "{{count, number}} दिन",
	days_other: "{{count, number}} दिन",
	scans_this_week: "इस हफ़्ते के स्कैन",
	achievements: "उपलब्धियाँ",
	unlocked: "हासिल",
	progress: "{{target, number}} में से {{progress, number}}",
	achievement_names: {
		first_scan: "पहला स्कैन",
		hundred_scans: "100 स्कैन",
		ten_cards: "10 कार्ड",
		ten_documents: "10 दस्तावेज़",
		ten_codes: "10 कोड",
		week_streak: "लगातार 7 दिन",
	},
};
