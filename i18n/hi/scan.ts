import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "कैमरा QR कोड या बारकोड की ओर करें",
	zoom: "ज़ूम",
	batch: "लगातार स्कैन",
	batch_hint: "एक के बाद एक कोड स्कैन करें",
	saved_one: "{{count, number}} कोड इतिहास में सेव हुआ",
	saved_other: "{{count, number}} कोड इतिहास में सेव हुए",
	reading: "कोड खोजे जा रहे हैं…",
	found_one: "इस फ़ोटो में {{count, number}} कोड",
	found_other: "इस फ़ोटो में {{count, number}} कोड",
	save_all: "सभी इतिहास में सेव करें",
	another_photo: "दूसरी फ़ोटो चुनें",
	problems: {
		"no-code": {
			title: "कोई कोड नहीं मिला",
			message: "ज़्यादा साफ़ या पास से ली गई फ़ोटो आज़माएँ, जिसमें पूरा कोड दिखे।",
		},
		"not-a-picture": {
			title: "यह फ़ाइल नहीं खुल सकती",
			message: "यह खराब है या तस्वीर नहीं है।",
		},
		"too-large": {
			title: "यह फ़ोटो बहुत बड़ी है",
			message:
				"सीमा {{megabytes, number}} MB और {{megapixels, number}} मेगापिक्सल है। कोड के आस-पास से क्रॉप करके फिर कोशिश करें।",
		},
		failed: {
			title: "यह फ़ोटो पढ़ी नहीं जा सकी",
			message:
				"फ़ोन में मेमोरी कम हो सकती है। कोड के आस-पास से क्रॉप करके फिर कोशिश करें।",
		},
	},
};
