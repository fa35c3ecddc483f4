import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Dilinizi seçin",
	tagline:
		"Kodlar, kartvizitler ve kâğıtlar.\nÖnce görün, telefonunuzda saklayın.",
	with_apple: "Apple ile devam et",
	with_google: "Google ile devam et",
	with_email: "E-posta ile devam et",
	email_intro: "Giriş kodunuzu e-postayla göndereceğiz. Şifre gerekmez.",
	email_label: "E-posta adresi",
	email_invalid: "ad@example.com gibi bir adres girin.",
	send_code: "Kod gönder",
	code_title: "E-postanıza bakın",
	code_intro:
		"{{email}} adresine altı haneli bir kod gönderdik. Kod on dakika geçerlidir.",
	code_label: "Giriş kodu",
	code_incomplete: "E-postadaki altı haneyi girin.",
	sign_in: "Giriş yap",
	resend_code: "Yeni kod gönder",
	code_resent: "Yeni kod yolda.",
	terms: "Koşullar",
	privacy: "Gizlilik",
	notices: {
		session_ended:
			"Oturumunuz kapatıldı. Yeniden giriş yapın: kitaplığınız hâlâ bu telefonda.",
		account_deleted:
			"Hesabınız ve verileri silindi. Aboneliği mağazadan ayrıca iptal etmeniz gerekir.",
		library_erased: "Silinen hesabın kitaplığı bu telefondan kaldırıldı.",
	},
};
