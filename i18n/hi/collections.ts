import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "कलेक्शन में जोड़ें",
	add_items: "आइटम जोड़ें",
	remove_item: "कलेक्शन से हटाएँ",
	"new": "नया कलेक्शन",
	name: "कलेक्शन का नाम",
	name_invalid: "1 से {{max, number}} अक्षर लिखें।",
	items_one: "{{count, number}} आइटम",
	items_other: "{{count, number}} आइटम",
	delete_title: "यह कलेक्शन मिटाएँ?",
	delete_message: "इसके आइटम आपकी लाइब्रेरी में रहेंगे।",
	none_title: "अभी कोई कलेक्शन नहीं",
	none_message:
		"स्कैन, संपर्क, दस्तावेज़ और कोड को यात्रा, क्लाइंट या प्रोजेक्ट के हिसाब से रखें।",
	empty_title: "यह कलेक्शन खाली है",
	empty_message: "अपनी लाइब्रेरी से स्कैन, संपर्क, दस्तावेज़ या कोड जोड़ें।",
};
