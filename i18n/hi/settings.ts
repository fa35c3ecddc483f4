import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "सेटिंग",
	language: "भाषा",
	manage_subscription: "सदस्यता मैनेज करें",
	trial_until: "{{date}} तक मुफ़्त ट्रायल",
	active_until: "{{date}} तक चालू",
	consent: "कार्ड पढ़ना और सहायक",
	consent_on:
		"कार्ड की फ़ोटो, सवाल और आइटम के सारांश Quadrel के सर्वर पर भेजे जा सकते हैं।",
	consent_off: "आपकी लाइब्रेरी से कुछ नहीं भेजा जाता।",
	consent_title: "इसे Quadrel के सर्वर पर भेजें?",
	consent_message:
		"कार्ड पढ़ने के लिए उसकी फ़ोटो बिना लोकेशन के भेजी जाती है। जवाब देने के लिए सवाल और आपके सबसे नए आइटम के छोटे सारांश बिना पासवर्ड के भेजे जाते हैं। सर्वर इनमें से कुछ नहीं रखता। आप इसे सेटिंग में बंद कर सकते हैं।",
	consent_allow: "अनुमति दें",
	not_a_backup_title: "आपका खाता बैकअप नहीं है",
	not_a_backup_message:
		"आपकी लाइब्रेरी इस फ़ोन पर रहती है, हमारे सर्वर पर नहीं। कॉपी रखने के लिए इसे एक्सपोर्ट करें।",
	export_all: "सब एक्सपोर्ट करें",
	exporting: "लाइब्रेरी पैक हो रही है…",
	sign_out: "साइन आउट करें",
};
