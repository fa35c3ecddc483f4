import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "Arahkan ke kode QR atau barcode",
	zoom: "Zoom",
	batch: "Pindai beruntun",
	batch_hint: "Pindai kode satu demi satu",
	saved_other: "{{count, number}} kode disimpan ke Riwayat",
	reading: "Mencari kode…",
	found_other: "{{count, number}} kode di foto ini",
	save_all: "Simpan semua ke Riwayat",
	another_photo: "Pilih foto lain",
	problems: {
		"no-code": {
			title: "Kode tidak ditemukan",
			message:
				"Coba foto yang lebih tajam atau lebih dekat dan memuat seluruh kode.",
		},
		"not-a-picture": {
			title: "File ini tidak dapat dibuka",
			message: "File rusak atau bukan gambar.",
		},
		"too-large": {
			title: "Foto ini terlalu besar",
			message:
				"Batasnya {{megabytes, number}} MB dan {{megapixels, number}} megapiksel. Pangkas di sekitar kode lalu coba lagi.",
		},
		failed: {
			title: "Foto ini tidak terbaca",
			message:
				"Memori ponsel mungkin kurang. Pangkas foto di sekitar kode lalu coba lagi.",
		},
	},
};
