import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Cari",
	clear_search: "Hapus pencarian",
	segments: {
		scan: "Riwayat",
		contact: "Kontak",
		document: "Dokumen",
		code: "Kode",
		collection: "Koleksi",
	},
	today: "Hari ini",
	yesterday: "Kemarin",
	filters: "Filter",
	type: "Jenis",
	all_types: "Semua",
	date: "Tanggal",
	periods: {
		any: "Kapan saja",
		today: "Hari ini",
		week: "7 hari terakhir",
		month: "30 hari terakhir",
		year: "12 bulan terakhir",
	},
	favourites_only: "Hanya favorit",
	no_matches_title: "Tidak ada yang cocok",
	no_matches_message: "Coba kurangi kata atau ganti filter.",
	show_everything: "Tampilkan semua",
	empty: {
		scan: {
			title: "Belum ada pindaian",
			message: "Setiap kode yang Anda pindai tersimpan di sini.",
			action: "Pindai kode",
		},
		contact: {
			title: "Belum ada kontak",
			message: "Foto kartu nama untuk menjadikannya kontak.",
			action: "Pindai kartu",
		},
		document: {
			title: "Belum ada dokumen",
			message: "Ubah kertas menjadi PDF yang rapi.",
			action: "Pindai dokumen",
		},
		code: {
			title: "Belum ada kode",
			message: "Desain kode QR untuk tautan, Wi-Fi, atau kartu kontak Anda.",
			action: "Buat kode",
		},
	},
};
