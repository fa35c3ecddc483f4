import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Pengaturan",
	language: "Bahasa",
	manage_subscription: "Kelola langganan",
	trial_until: "Uji coba gratis hingga {{date}}",
	active_until: "Aktif hingga {{date}}",
	consent: "Pembacaan kartu dan asisten",
	consent_on:
		"Foto kartu, pertanyaan, dan ringkasan item boleh dikirim ke server Quadrel.",
	consent_off: "Tidak ada isi pustaka Anda yang dikirim.",
	consent_title: "Kirim ke server Quadrel?",
	consent_message:
		"Untuk membaca kartu, fotonya dikirim tanpa lokasi. Untuk menjawab, pertanyaan dan ringkasan singkat item terbaru Anda dikirim tanpa kata sandi. Server tidak menyimpan apa pun. Anda bisa menonaktifkannya di Pengaturan.",
	consent_allow: "Izinkan",
	not_a_backup_title: "Akun Anda bukan cadangan",
	not_a_backup_message:
		"Pustaka Anda tersimpan di ponsel ini, bukan di server kami. Ekspor untuk menyimpan salinannya.",
	export_all: "Ekspor semua",
	exporting: "Mengemas pustaka Anda…",
	sign_out: "Keluar",
};
