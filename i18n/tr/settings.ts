import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Ayarlar",
	language: "Dil",
	manage_subscription: "Aboneliği yönet",
	trial_until: "{{date}} tarihine kadar ücretsiz deneme",
	active_until: "{{date}} tarihine kadar etkin",
	consent: "Kartvizit okuma ve asistan",
	consent_on:
		"Kartvizit fotoğrafları, sorular ve öğe özetleri Quadrel sunucusuna gönderilebilir.",
	consent_off: "Kitaplığınızdan hiçbir şey gönderilmez.",
	consent_title: "Quadrel sunucusuna gönderilsin mi?",
	consent_message:
		"Kartviziti okumak için fotoğrafı, konum bilgisi olmadan gönderilir. Soruyu yanıtlamak için soru ve en yeni öğelerinizin kısa özetleri, şifreler olmadan gönderilir. Sunucu hiçbirini saklamaz. Bunu Ayarlar’dan kapatabilirsiniz.",
	consent_allow: "İzin ver",
	not_a_backup_title: "Hesabınız bir yedek değildir",
	not_a_backup_message:
		"Kitaplığınız sunucumuzda değil, bu telefonda saklanır. Kopyasını almak için dışa aktarın.",
	export_all: "Tümünü dışa aktar",
	exporting: "Kitaplığınız paketleniyor…",
	sign_out: "Çıkış yap",
};
