import type { Section } from "../translated";

export const designer: Section<"designer"> = {
	choose_type: "QR kodunuz ne içersin?",
	purposes: {
		url: "Bir web sitesi açar",
		text: "Bir mesaj gösterir",
		wifi: "Bir ağa bağlanır",
		vcard: "Bir kişi ekler",
		email: "Bir e-posta başlatır",
		phone: "Bir numarayı arar",
	},
	fields: {
		url: "Web adresi",
		text: "Metin",
		ssid: "Ağ adı (SSID)",
		password: "Şifre",
		security: "Güvenlik",
		address: "E-posta adresi",
		subject: "Konu",
		body: "Mesaj",
		number: "Telefon numarası",
	},
	no_security: "Yok",
	faults: {
		url: "example.com gibi tek bir web adresi girin.",
		text: "Bir metin girin.",
		ssid: "Ağın adını girin.",
		password: "Şifreyi girin veya Güvenlik için Yok’u seçin.",
	},
	length: "{{used, number}} / {{max, number}} karakter",
	too_long:
		"Bir kod en fazla {{max, number}} karakter alır, bu ise {{used, number}} karakter. Kısaltın.",
	too_many_bytes:
		"Bazı harfler ve emojiler daha çok yer kapladığı için bu içerik koda sığmıyor. Kısaltın.",
	too_long_for_logo:
		"Logolu bir kod için çok uzun. Logoyu kaldırın veya içeriği kısaltın.",
	next: "İleri",
	style: "Stil",
	picture: "QR kod",
	foreground: "Ön plan",
	background: "Arka plan",
	pick_foreground: "Ön plan rengini seç",
	pick_background: "Arka plan rengini seç",
	hue: "Renk",
	shade: "Ton",
	bad_colour: "{{example}} gibi bir renk girin.",
	dots: "Noktalar",
	eyes: "Köşeler",
	shapes: {
		square: "Kare",
		rounded: "Yuvarlak",
		dots: "Nokta",
		circle: "Daire",
	},
	add_logo: "Logo ekle",
	change_logo: "Logoyu değiştir",
	remove_logo: "Logoyu kaldır",
	test_scan: {
		running: "Deneme taraması yapılıyor…",
		passed: "Deneme taraması başarılı",
		failed:
			"Deneme taraması başarısız. Daha belirgin renkler veya kare şekiller deneyin.",
		unavailable: "Deneme taraması yapılamadı",
	},
	contrast: "kontrast {{ratio}}",
	low_contrast:
		"Kontrast {{ratio}}, tarayıcılar için en az {{min}} gerekir. Birbirinden daha farklı renkler seçin.",
	inverted: "Bazı tarayıcılar koyu zemindeki açık renkli kodu okuyamaz.",
	save_to_photos: "Fotoğraflara kaydet",
	saved_to_photos: "Fotoğraflara kaydedildi",
	photos_denied:
		"Quadrel’in fotoğraflarınıza kaydetme izni yok. Kodu yine de paylaşabilirsiniz.",
	delete_title: "Bu kod silinsin mi?",
	delete_message:
		"Paylaştığınız veya yazdırdığınız kopyalar çalışmaya devam eder.",
};
