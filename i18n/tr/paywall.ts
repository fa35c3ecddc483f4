import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Taradığınız her şey\ntek bir yerde",
	benefits: {
		scan: "Bağlantının nereye gittiğini açmadan görün",
		contact: "Kartvizitler kişilere dönüşür",
		document: "Kâğıt temiz bir PDF olur",
		code: "Kendi QR kodlarınızı tasarlayın",
	},
	plans: "Planlar",
	yearly: {
		name: "Yıllık",
		billed: "Her yıl ödenir",
		billed_after_trial: "Sonra her yıl ödenir",
		renewal: "Mağazadan iptal edene kadar yıllık {{price}} ücretle yenilenir.",
	},
	monthly: {
		name: "Aylık",
		billed: "Her ay ödenir",
		billed_after_trial: "Sonra her ay ödenir",
		renewal: "Mağazadan iptal edene kadar aylık {{price}} ücretle yenilenir.",
	},
	days_free_one: "{{count, number}} gün ücretsiz",
	days_free_other: "{{count, number}} gün ücretsiz",
	start_trial: "Ücretsiz denemeyi başlat",
	subscribe: "Abone ol",
	restore: "Geri yükle",
	no_store_title: "Bağlı mağaza yok",
	no_store_message:
		"Bu sürümde abonelik satın alınamaz. Size erişim verildiyse Geri yükle’ye dokunun.",
};
