import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Hapus akun",
	intro:
		"Akun di bawah ini dan semua datanya di ponsel ini akan dihapus permanen.",
	apple_account: "Login Apple Anda",
	google_account: "Login Google Anda",
	subscription_title: "Langganan Anda tidak dibatalkan",
	subscription_message:
		"Batalkan di toko aplikasi, atau langganan akan terus diperpanjang.",
	what_stays:
		"Kontak yang disimpan ke ponsel dan gambar yang disimpan ke Foto tetap ada.",
	export_first: "Ekspor semua dulu",
	confirm_title: "Hapus akun Anda secara permanen?",
	confirm_message:
		"Satu-satunya salinan pustaka Anda ada di ponsel ini. Ini tidak dapat diurungkan.",
	confirm: "Hapus permanen",
	deleting: "Menghapus…",
	failed_title: "Tidak ada yang dihapus dari ponsel ini",
	unfinished_title:
		"Akun Anda sudah dihapus, tetapi datanya masih ada di ponsel ini",
	left_behind: {
		title: "Akun ini telah dihapus",
		intro:
			"Akun dihapus di perangkat lain atau di web. Pustaka di ponsel ini adalah satu-satunya salinan. Ekspor atau hapus pustaka ini.",
		erase: "Hapus dari ponsel ini",
		confirm_title: "Hapus pustaka ini secara permanen?",
		confirm: "Hapus permanen",
	},
};
