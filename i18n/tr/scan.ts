import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "QR koda veya barkoda doğrultun",
	zoom: "Yakınlaştırma",
	batch: "Seri tarama",
	batch_hint: "Kodları art arda tarayın",
	saved_one: "{{count, number}} kod Geçmiş’e kaydedildi",
	saved_other: "{{count, number}} kod Geçmiş’e kaydedildi",
	reading: "Kod aranıyor…",
	found_one: "Bu fotoğrafta {{count, number}} kod var",
	found_other: "Bu fotoğrafta {{count, number}} kod var",
	save_all: "Tümünü Geçmiş’e kaydet",
	another_photo: "Başka fotoğraf seç",
	problems: {
		"no-code": {
			title: "Kod bulunamadı",
			message:
				"Kodun tamamını gösteren daha net veya daha yakın bir fotoğraf deneyin.",
		},
		"not-a-picture": {
			title: "Bu dosya açılamıyor",
			message: "Dosya bozuk veya bir resim değil.",
		},
		"too-large": {
			title: "Bu fotoğraf çok büyük",
			message:
				"Sınır {{megabytes, number}} MB ve {{megapixels, number}} megapikseldir. Kodun çevresinden kırpıp tekrar deneyin.",
		},
		failed: {
			title: "Bu fotoğraf okunamadı",
			message:
				"Telefonun belleği yetersiz olabilir. Fotoğrafı kodun çevresinden kırpıp tekrar deneyin.",
		},
	},
};
