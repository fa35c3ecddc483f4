import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "Mode pindai",
	modes: {
		code: "Kode",
		card: "Kartu",
		document: "Dokumen",
	},
	torch: "Senter",
	shutter: "Ambil foto",
	from_photo: "Dari foto",
	denied_title: "Kamera nonaktif",
	denied_message:
		"Quadrel memerlukan kamera untuk memindai. Izinkan di Pengaturan, atau pindai dari foto.",
	failed_title: "Kamera gagal dimulai",
	failed_message:
		"Mungkin sedang dipakai aplikasi lain. Anda tetap bisa memindai dari foto.",
};
