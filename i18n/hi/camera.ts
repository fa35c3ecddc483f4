import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "क्या स्कैन करना है",
	modes: {
		code: "कोड",
		card: "कार्ड",
		document: "दस्तावेज़",
	},
	torch: "टॉर्च",
	shutter: "फ़ोटो लें",
	from_photo: "फ़ोटो से",
	denied_title: "कैमरा बंद है",
	denied_message:
		"स्कैन करने के लिए Quadrel को कैमरा चाहिए। सेटिंग में अनुमति दें या फ़ोटो से स्कैन करें।",
	failed_title: "कैमरा चालू नहीं हुआ",
	failed_message: "शायद कोई और ऐप इसे इस्तेमाल कर रहा है। आप फ़ोटो से स्कैन कर सकते हैं।",
};
