import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request: "Server tidak dapat menerimanya. Periksa lalu coba lagi.",
	code_invalid: "Kode salah atau sudah kedaluwarsa.",
	sign_in_failed: "Gagal masuk. Silakan coba lagi.",
	method_unavailable: "Cara masuk ini sedang tidak tersedia.",
	proof_invalid: "Bukti pembelian dari toko tidak dapat dikonfirmasi.",
	unauthorized: "Silakan masuk lagi.",
	account_deleted: "Akun ini telah dihapus.",
	subscription_required: "Ini memerlukan langganan aktif.",
	not_found: "Server tidak menyediakan fitur ini.",
	too_large: "Terlalu besar untuk dikirim.",
	not_an_image: "File itu bukan gambar yang dapat dibaca.",
	rate_limited: "Terlalu banyak percobaan. Tunggu sebentar, lalu coba lagi.",
	internal: "Server bermasalah. Silakan coba lagi.",
	ai_failed: "Server tidak dapat menemukan jawaban.",
	mail_failed: "Email gagal dikirim. Periksa alamatnya lalu coba lagi.",
	busy: "Server sedang sibuk. Coba sebentar lagi.",
	store_unavailable: "Toko aplikasi sedang tidak dapat dihubungi.",
	unavailable: "Server tidak tersedia. Coba sebentar lagi.",
	unreachable: "Server tidak dapat dihubungi. Periksa koneksi Anda.",
	timeout: "Prosesnya terlalu lama. Silakan coba lagi.",
	invalid_reply:
		"Balasan server tidak dapat dipahami. Jika Wi-Fi ini punya halaman login, masuk dulu di sana.",
	storage_full: "Penyimpanan ponsel penuh. Kosongkan ruang lalu coba lagi.",
	archive_too_large:
		"Pustaka Anda melebihi 3,8 GB, terlalu besar untuk satu zip. Bagikan dan hapus dokumen terbesar, lalu coba lagi.",
	document_full:
		"Satu dokumen memuat hingga 50 halaman. Simpan yang ini, lalu buat yang baru.",
	library_closed: "Akun ini tidak lagi terbuka di ponsel ini.",
	purchase_failed: "Pembelian tidak berhasil.",
	nothing_to_restore: "Tidak ditemukan langganan aktif.",
	unknown: "Tidak berhasil. Silakan coba lagi.",
};
