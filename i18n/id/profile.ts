import type { Section } from "../translated";

export const profile: Section<"profile"> = {
	streak: "Beruntun",
	days_other: "{{count, number}} hari",
	scans_this_week: "Pindaian minggu ini",
	achievements: "Pencapaian",
	unlocked: "Tercapai",
	progress: "{{progress, number}} dari {{target, number}}",
	achievement_names: {
		first_scan: "Pindaian pertama",
		hundred_scans: "100 pindaian",
		ten_cards: "10 kartu",
		ten_documents: "10 dokumen",
		ten_codes: "10 kode",
		week_streak: "7 hari beruntun",
	},
};
