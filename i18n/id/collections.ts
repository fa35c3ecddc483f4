import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Tambah ke koleksi",
	add_items: "Tambah item",
	remove_item: "Keluarkan dari koleksi",
	"new": "Koleksi baru",
	name: "Nama koleksi",
	name_invalid: "Gunakan 1 sampai {{max, number}} karakter.",
	items_other: "{{count, number}} item",
	delete_title: "Hapus koleksi ini?",
	delete_message: "Isinya tetap ada di pustaka Anda.",
	none_title: "Belum ada koleksi",
	none_message:
		"Kelompokkan pindaian, kontak, dokumen, dan kode per perjalanan, klien, atau proyek.",
	empty_title: "Koleksi ini kosong",
	empty_message:
		"Tambahkan pindaian, kontak, dokumen, atau kode dari pustaka Anda.",
};
