import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Tanyakan isi pustaka Anda",
	empty_message:
		"Temukan kontak, pindaian, dokumen, atau kode dari hal yang Anda ingat.",
	examples: {
		trade: "Siapa yang bekerja di bank?",
		recent: "Apa yang saya pindai minggu ini?",
		count: "Berapa kontak yang saya punya?",
	},
	question: "Pertanyaan Anda",
	placeholder: "Ajukan pertanyaan",
	send: "Kirim",
	too_long:
		"Terlalu panjang: {{length, number}} dari {{max, number}} karakter.",
	answering: "Mencari di pustaka Anda…",
	not_answered: "Pertanyaan ini belum terjawab.",
	deleted_item: "Item terhapus",
	offline: "Anda sedang offline. Sambungkan internet untuk bertanya.",
	clear: "Hapus obrolan",
	clear_title: "Hapus obrolan ini?",
	clear_message:
		"Pertanyaan dan jawabannya akan dihapus. Pustaka Anda tidak berubah.",
};
