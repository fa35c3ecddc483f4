import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Kitaplığınıza sorun",
	empty_message:
		"Bir kişiyi, taramayı, belgeyi veya kodu hatırladıklarınızla bulun.",
	examples: {
		trade: "Kim bankada çalışıyor?",
		recent: "Bu hafta ne taradım?",
		count: "Kaç kişim var?",
	},
	question: "Sorunuz",
	placeholder: "Bir soru sorun",
	send: "Gönder",
	too_long: "Çok uzun: {{length, number}} / {{max, number}} karakter.",
	answering: "Kitaplığınızda aranıyor…",
	not_answered: "Bu soru yanıtlanmadı.",
	deleted_item: "Silinmiş öğe",
	offline: "Çevrimdışısınız. Soru göndermek için bağlanın.",
	clear: "Sohbeti temizle",
	clear_title: "Bu sohbet temizlensin mi?",
	clear_message: "Sorular ve yanıtlar silinir. Kitaplığınız olduğu gibi kalır.",
};
