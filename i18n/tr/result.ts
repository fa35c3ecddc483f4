import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Tarama sonucu",
	qr_code: "QR kod",
	saved: "Geçmiş’e kaydedildi",
	favourite: "Favori",
	opens: "Açılacak yer",
	full_content: "Tüm içerik",
	show: "Göster",
	hide: "Gizle",
	yes: "Evet",
	no_security: "Yok",
	copy_password: "Şifreyi kopyala",
	copy_iban: "IBAN’ı kopyala",
	deleted: "Tarama silindi",
	open: {
		link: "Aç",
		app: "Başka uygulamada aç…",
		email: "E-posta yaz",
		call: "Ara",
		sms: "Mesaj yaz",
		map: "Haritada göster",
	},
	open_anyway: "Yine de aç…",
	confirm_danger: "Yine de aç",
	ask_site: "{{site}} açılsın mı?",
	ask_app: "Başka bir uygulamada açılsın mı?",
	no_app: "Bu telefondaki hiçbir uygulama bunu açamadı.",
	levels: {
		caution: "Dikkat",
		danger: "Tehlike",
	},
	subtypes: {
		app: "Uygulama bağlantısı",
		mecard: "Kişi kartı",
		matmsg: "E-posta",
		sms: "Kısa mesaj",
		geo: "Konum",
		otpauth: "İki adımlı giriş anahtarı",
		gs1: "Ürün bilgileri",
		event: "Takvim etkinliği",
		epc: "Banka havalesi",
		upi: "UPI ödemesi",
		pix: "Pix ödemesi",
	},
	details: {
		network: "Ağ",
		password: "Şifre",
		security: "Güvenlik",
		hidden: "Gizli ağ",
		identity: "Kullanıcı adı",
		name: "Ad",
		company: "Şirket",
		title: "Unvan",
		phone: "Telefon",
		fax: "Faks",
		email: "E-posta",
		address: "Adres",
		website: "Web sitesi",
		note: "Not",
		to: "Kime",
		cc: "Kopya",
		bcc: "Gizli kopya",
		subject: "Konu",
		message: "Mesaj",
		number: "Numara",
		extension: "Dahili",
		tones: "Bağlanınca tuşlanır",
		code: "Ürün kodu",
		upc_a: "UPC-A olarak",
		gtin: "Ürün numarası (GTIN)",
		sscc: "Sevkiyat numarası (SSCC)",
		batch: "Parti",
		serial: "Seri numarası",
		made: "Üretim tarihi",
		packed: "Paketleme tarihi",
		best_before: "Tavsiye edilen tüketim tarihi",
		expires: "Son kullanma tarihi",
		count: "Miktar",
		gs1_other: "Diğer GS1 alanı",
		place: "Yer",
		coordinates: "Koordinatlar",
		event: "Etkinlik",
		starts: "Başlangıç",
		ends: "Bitiş",
		time_zone: "Saat dilimi",
		service: "Hizmet",
		account: "Hesap",
		secret: "Gizli anahtar",
		payee: "Alıcı",
		iban: "IBAN",
		amount: "Tutar",
	},
	reasons: {
		"not-https": {
			title: "Şifrelenmemiş",
			message:
				"Bu bağlantı https kullanmıyor. Şifre veya kart bilgisi girmeyin.",
		},
		international: {
			title: "Uluslararası harfler",
			message:
				"Ad şöyle okunuyor: {{subject}}. Bazı harfler birbirine benzer, beklediğiniz site olduğunu kontrol edin.",
		},
		"near-name": {
			title: "“{{subject}}” adına benziyor",
			message:
				"Bu ad, tanınmış bir adla neredeyse aynı yazılmış. Harf harf kontrol edin.",
		},
		"ip-host": {
			title: "Ad yerine numara",
			message:
				"Bu bağlantı sayısal bir adrese gidiyor, bu yüzden kime ait olduğu anlaşılmıyor.",
		},
		port: {
			title: "Alışılmadık bağlantı",
			message:
				"Bu bağlantı, herkese açık sitelerde nadir görülen bir yan kapıyı (port {{subject}}) kullanıyor.",
		},
		shortener: {
			title: "Kısaltılmış bağlantı",
			message:
				"Buradan görülemeyen bir siteye yönlendiriyor. Açıldığında adresi kontrol edin.",
		},
		"carries-link": {
			title: "Başka yere yönlendirebilir",
			message:
				"Bu bağlantının içinde {{subject}} adresine giden ikinci bir bağlantı var.",
		},
		"host-rewritten": {
			title: "Alışılmadık yazım",
			message:
				"Sitenin adı özel karakterlerle yazılmış. Açılacak site büyük yazıyla gösteriliyor.",
		},
		"app-scheme": {
			title: "Başka bir uygulama açar",
			message:
				"Bu, “{{subject}}” bağlantılarını açan uygulamaya gider. Quadrel o uygulamanın ne yapacağını bilemez.",
		},
		"open-wifi": {
			title: "Korumasız ağ",
			message: "Yakındaki kişiler bu ağdan gönderdiklerinizi görebilir.",
		},
		"extra-recipients": {
			title: "Başkalarına da kopya gider",
			message: "Bu e-posta şuraya da gider: {{subject}}.",
		},
		lookalike: {
			title: "Taklit ad",
			message:
				"Bu ad, güvendiğiniz bir site gibi görünmek için başka harfleri taklit eden karakterler kullanıyor.",
		},
		userinfo: {
			title: "Bu, {{subject}} değil",
			message:
				"@ işaretinden önceki metin, bağlantının gerçekte nereye gittiğini gizliyor.",
		},
		"userinfo-unnamed": {
			title: "Yanıltıcı adres",
			message:
				"@ işaretinden önceki metin, bağlantının gerçekte nereye gittiğini gizliyor.",
		},
		"known-name-as-subdomain": {
			title: "Bu, {{subject}} değil",
			message:
				"Başka bir sitenin önüne tanınmış bir ad konmuş. Sitenin kime ait olduğunu yalnızca adın sonu gösterir.",
		},
		"ip-disguised": {
			title: "Gizlenmiş adres",
			message:
				"Bu bağlantı, sayısal bir adresi okunamayacak biçimde yazarak gizliyor.",
		},
		"hidden-chars": {
			title: "Gizli karakterler",
			message:
				"Görünmez karakterler bir adresi farklı gösterebilir. Quadrel bunları ‹ ve › arasında gösterir.",
		},
		backslash: {
			title: "Belirsiz adres",
			message:
				"Ters eğik çizgi yüzünden bu bağlantı her uygulamada farklı bir siteye gidebilir.",
		},
		"app-download": {
			title: "Yazılım yükler",
			message:
				"Bu bağlantı mağaza dışından bir uygulama veya ayar profili indirir. Telefonunuz ele geçirilebilir.",
		},
		"unsafe-scheme": {
			title: "Quadrel bunu açmaz",
			message:
				"Bir “{{subject}}” bağlantısı komut çalıştırabilir, uygulama yükleyebilir veya telefonunuzdaki dosyalara erişebilir.",
		},
		malformed: {
			title: "Bozuk adres",
			message:
				"Doğru yazılmadığı için nereye gittiği bilinemiyor. Quadrel bunu açmaz.",
		},
		"dial-code": {
			title: "Telefon numarası değil, komut",
			message:
				"* veya # içeren numaralar aramalarınızı yönlendirebilir ya da telefon ayarlarınızı değiştirebilir. Quadrel bunu aramaz.",
		},
	},
};
