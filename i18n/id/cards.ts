import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Paskan kartu dalam bingkai",
	review: "Tinjau kartu",
	photo: "Foto kartu nama",
	reading: "Membaca kartu… Anda boleh keluar, datanya akan terisi sendiri.",
	offline:
		"Anda sedang offline. Kartu tersimpan dan akan dibaca saat tersambung lagi.",
	failed: "Kartu ini tidak terbaca. Coba lagi, atau ketik datanya.",
	not_sent:
		"Kartu ini belum keluar dari ponsel Anda. Ketik datanya, atau minta dibaca.",
	read: "Baca kartu",
	unread: "Kartu belum dibaca",
	waiting: "Menunggu dibaca",
	needs_details: "Perlu dilengkapi",
};
