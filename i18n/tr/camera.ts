import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "Tarama modu",
	modes: {
		code: "Kod",
		card: "Kartvizit",
		document: "Belge",
	},
	torch: "Fener",
	shutter: "Fotoğraf çek",
	from_photo: "Fotoğraftan",
	denied_title: "Kamera kapalı",
	denied_message:
		"Quadrel’in taramak için kameraya ihtiyacı var. Ayarlar’dan izin verin veya fotoğraftan tarayın.",
	failed_title: "Kamera başlatılamadı",
	failed_message:
		"Başka bir uygulama kullanıyor olabilir. Yine de fotoğraftan tarayabilirsiniz.",
};
