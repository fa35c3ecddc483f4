import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Pilih bahasa Anda",
	tagline: "Kode, kartu, dan kertas.\nLihat dulu, simpan di ponsel Anda.",
	with_apple: "Lanjutkan dengan Apple",
	with_google: "Lanjutkan dengan Google",
	with_email: "Lanjutkan dengan email",
	email_intro: "Kami akan mengirim kode masuk lewat email. Tanpa kata sandi.",
	email_label: "Alamat email",
	email_invalid: "Masukkan alamat seperti nama@example.com.",
	send_code: "Kirim kode",
	code_title: "Periksa email Anda",
	code_intro:
		"Kami mengirim kode enam digit ke {{email}}. Kode berlaku sepuluh menit.",
	code_label: "Kode masuk",
	code_incomplete: "Masukkan enam digit dari email.",
	sign_in: "Masuk",
	resend_code: "Kirim kode baru",
	code_resent: "Kode baru sedang dikirim.",
	terms: "Ketentuan",
	privacy: "Privasi",
	notices: {
		session_ended:
			"Sesi Anda berakhir. Masuk lagi: pustaka Anda masih ada di ponsel ini.",
		account_deleted:
			"Akun Anda dan datanya telah dihapus. Langganan harus dibatalkan terpisah di toko aplikasi.",
		library_erased:
			"Pustaka milik akun yang dihapus telah dibersihkan dari ponsel ini.",
	},
};
