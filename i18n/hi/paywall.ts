import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "आपके सारे स्कैन,\nएक ही जगह",
	benefits: {
		scan: "खोलने से पहले देखें कि लिंक कहाँ जाता है",
		contact: "बिज़नेस कार्ड से संपर्क बनाएँ",
		document: "कागज़ से साफ़ PDF बनाएँ",
		code: "अपने QR कोड डिज़ाइन करें",
	},
	plans: "प्लान",
	yearly: {
		name: "सालाना",
		billed: "हर साल भुगतान",
		billed_after_trial: "फिर हर साल भुगतान",
		renewal: "स्टोर में रद्द करने तक हर साल {{price}} में रिन्यू होगा।",
	},
	monthly: {
		name: "मासिक",
		billed: "हर महीने भुगतान",
		billed_after_trial: "फिर हर महीने भुगतान",
		renewal: "स्टोर में रद्द करने तक हर महीने {{price}} में रिन्यू होगा।",
	},
	days_free_one: "{{count, number}} दिन मुफ़्त",
	days_free_other: "{{count, number}} दिन मुफ़्त",
	start_trial: "मुफ़्त ट्रायल शुरू करें",
	subscribe: "सदस्यता लें",
	restore: "रीस्टोर करें",
	no_store_title: "कोई स्टोर नहीं जुड़ा है",
	no_store_message:
		"इस वर्शन में सदस्यता नहीं खरीदी जा सकती। अगर आपको ऐक्सेस मिला है, तो “रीस्टोर करें” दबाएँ।",
};
