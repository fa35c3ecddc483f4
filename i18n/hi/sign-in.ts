import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "अपनी भाषा चुनें",
	tagline: "कोड, कार्ड और कागज़।\nपहले देखें, फिर अपने फ़ोन में रखें।",
	with_apple: "Apple से जारी रखें",
	with_google: "Google से जारी रखें",
	with_email: "ईमेल से जारी रखें",
	email_intro: "हम आपको साइन इन का कोड ईमेल करेंगे। पासवर्ड की ज़रूरत नहीं है।",
	email_label: "ईमेल पता",
	email_invalid: "name@example.com जैसा पता डालें।",
	send_code: "कोड भेजें",
	code_title: "अपना ईमेल देखें",
	code_intro: "हमने {{email}} पर छह अंकों का कोड भेजा है। यह दस मिनट तक काम करेगा।",
	code_label: "साइन-इन कोड",
	code_incomplete: "ईमेल में आए छह अंक डालें।",
	sign_in: "साइन इन करें",
	resend_code: "नया कोड भेजें",
	code_resent: "नया कोड भेज दिया गया है।",
	terms: "शर्तें",
	privacy: "निजता",
	notices: {
		session_ended:
			"आप साइन आउट हो गए। फिर से साइन इन करें: आपकी लाइब्रेरी अब भी इस फ़ोन पर है।",
		account_deleted:
			"आपका खाता और उसका डेटा मिट गया है। सदस्यता स्टोर में अलग से रद्द करनी होगी।",
		library_erased: "मिटाए गए खाते की लाइब्रेरी इस फ़ोन से हटा दी गई।",
	},
};
