import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Ara",
	clear_search: "Aramayı temizle",
	segments: {
		scan: "Geçmiş",
		contact: "Kişiler",
		document: "Belgeler",
		code: "Kodlar",
		collection: "Koleksiyonlar",
	},
	today: "Bugün",
	yesterday: "Dün",
	filters: "Filtreler",
	type: "Tür",
	all_types: "Tümü",
	date: "Tarih",
	periods: {
		any: "Tüm zamanlar",
		today: "Bugün",
		week: "Son 7 gün",
		month: "Son 30 gün",
		year: "Son 12 ay",
	},
	favourites_only: "Yalnızca favoriler",
	no_matches_title: "Sonuç yok",
	no_matches_message: "Daha az kelime veya başka filtreler deneyin.",
	show_everything: "Tümünü göster",
	empty: {
		scan: {
			title: "Henüz tarama yok",
			message: "Taradığınız her kod burada saklanır.",
			action: "Kod tara",
		},
		contact: {
			title: "Henüz kişi yok",
			message: "Bir kartvizitin fotoğrafını çekin, kişiye dönüşsün.",
			action: "Kartvizit tara",
		},
		document: {
			title: "Henüz belge yok",
			message: "Kâğıdı temiz bir PDF’ye dönüştürün.",
			action: "Belge tara",
		},
		code: {
			title: "Henüz kod yok",
			message:
				"Bir bağlantı, Wi-Fi ağınız veya kişi kartınız için QR kod tasarlayın.",
			action: "Kod oluştur",
		},
	},
};
