import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "अपनी लाइब्रेरी के बारे में पूछें",
	empty_message: "जो याद हो, उसी से संपर्क, स्कैन, दस्तावेज़ या कोड ढूँढें।",
	examples: {
		trade: "बैंक में कौन काम करता है?",
		recent: "मैंने इस हफ़्ते क्या स्कैन किया?",
		count: "मेरे पास कितने संपर्क हैं?",
	},
	question: "आपका सवाल",
	placeholder: "सवाल पूछें",
	send: "भेजें",
	too_long: "बहुत लंबा: {{length, number}}/{{max, number}} अक्षर।",
	answering: "लाइब्रेरी में खोज जारी है…",
	not_answered: "इस सवाल का जवाब नहीं मिला।",
	deleted_item: "मिटाया गया आइटम",
	offline: "आप ऑफ़लाइन हैं। सवाल भेजने के लिए कनेक्ट करें।",
	clear: "चैट मिटाएँ",
	clear_title: "यह चैट मिटाएँ?",
	clear_message: "इसके सवाल और जवाब मिट जाएँगे। आपकी लाइब्रेरी वैसी ही रहेगी।",
};
