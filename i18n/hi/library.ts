import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "खोजें",
	clear_search: "खोज मिटाएँ",
	segments: {
		scan: "इतिहास",
		contact: "संपर्क",
		document: "दस्तावेज़",
		code: "कोड",
		collection: "कलेक्शन",
	},
	today: "आज",
	yesterday: "कल",
	filters: "फ़िल्टर",
	type: "प्रकार",
	all_types: "सभी",
	date: "तारीख",
	periods: {
		any: "कभी भी",
		today: "आज",
		week: "पिछले 7 दिन",
		month: "पिछले 30 दिन",
		year: "पिछले 12 महीने",
	},
	favourites_only: "सिर्फ़ पसंदीदा",
	no_matches_title: "कुछ नहीं मिला",
	no_matches_message: "कम शब्द या दूसरे फ़िल्टर आज़माएँ।",
	show_everything: "सब दिखाएँ",
	empty: {
		scan: {
			title: "अभी कोई स्कैन नहीं",
			message: "आपका स्कैन किया हर कोड यहाँ रहता है।",
			action: "कोड स्कैन करें",
		},
		contact: {
			title: "अभी कोई संपर्क नहीं",
			message: "बिज़नेस कार्ड की फ़ोटो लें और वह संपर्क बन जाएगा।",
			action: "कार्ड स्कैन करें",
		},
		document: {
			title: "अभी कोई दस्तावेज़ नहीं",
			message: "कागज़ को साफ़ PDF में बदलें।",
			action: "दस्तावेज़ स्कैन करें",
		},
		code: {
			title: "अभी कोई कोड नहीं",
			message: "लिंक, अपने वाई-फ़ाई या संपर्क कार्ड के लिए QR कोड बनाएँ।",
			action: "कोड बनाएँ",
		},
	},
};
