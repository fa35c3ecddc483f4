import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Semua pindaian Anda\ndi satu tempat",
	benefits: {
		scan: "Lihat tujuan tautan sebelum dibuka",
		contact: "Kartu nama menjadi kontak",
		document: "Kertas menjadi PDF yang rapi",
		code: "Desain kode QR Anda sendiri",
	},
	plans: "Paket",
	yearly: {
		name: "Tahunan",
		billed: "Ditagih tiap tahun",
		billed_after_trial: "Lalu ditagih tiap tahun",
		renewal:
			"Diperpanjang seharga {{price}} per tahun sampai Anda membatalkannya di toko aplikasi.",
	},
	monthly: {
		name: "Bulanan",
		billed: "Ditagih tiap bulan",
		billed_after_trial: "Lalu ditagih tiap bulan",
		renewal:
			"Diperpanjang seharga {{price}} per bulan sampai Anda membatalkannya di toko aplikasi.",
	},
	days_free_other: "Gratis {{count, number}} hari",
	start_trial: "Mulai uji coba gratis",
	subscribe: "Berlangganan",
	restore: "Pulihkan",
	no_store_title: "Tidak ada toko yang terhubung",
	no_store_message:
		"Langganan tidak dapat dibeli di versi ini. Jika Anda sudah diberi akses, ketuk Pulihkan.",
};
