import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Hasil pindai",
	qr_code: "Kode QR",
	saved: "Disimpan ke Riwayat",
	favourite: "Favorit",
	opens: "Membuka",
	full_content: "Isi lengkap",
	show: "Tampilkan",
	hide: "Sembunyikan",
	yes: "Ya",
	no_security: "Tidak ada",
	copy_password: "Salin kata sandi",
	copy_iban: "Salin IBAN",
	deleted: "Pindaian dihapus",
	open: {
		link: "Buka",
		app: "Buka di aplikasi lain…",
		email: "Tulis email",
		call: "Telepon",
		sms: "Tulis pesan",
		map: "Lihat di peta",
	},
	open_anyway: "Tetap buka…",
	confirm_danger: "Tetap buka",
	ask_site: "Buka {{site}}?",
	ask_app: "Buka di aplikasi lain?",
	no_app: "Tidak ada aplikasi di ponsel ini yang dapat membukanya.",
	levels: {
		caution: "Hati-hati",
		danger: "Bahaya",
	},
	subtypes: {
		app: "Tautan aplikasi",
		mecard: "Kartu kontak",
		matmsg: "Email",
		sms: "SMS",
		geo: "Lokasi",
		otpauth: "Kunci verifikasi dua langkah",
		gs1: "Data produk",
		event: "Acara kalender",
		epc: "Transfer bank",
		upi: "Pembayaran UPI",
		pix: "Pembayaran Pix",
	},
	details: {
		network: "Jaringan",
		password: "Kata sandi",
		security: "Keamanan",
		hidden: "Jaringan tersembunyi",
		identity: "Nama pengguna",
		name: "Nama",
		company: "Perusahaan",
		title: "Jabatan",
		phone: "Telepon",
		fax: "Faks",
		email: "Email",
		address: "Alamat",
		website: "Situs web",
		note: "Catatan",
		to: "Kepada",
		cc: "Tembusan",
		bcc: "Tembusan tersembunyi",
		subject: "Subjek",
		message: "Pesan",
		number: "Nomor",
		extension: "Ekstensi",
		tones: "Ditekan setelah tersambung",
		code: "Kode produk",
		upc_a: "Sebagai UPC-A",
		gtin: "Nomor produk (GTIN)",
		sscc: "Nomor kiriman (SSCC)",
		batch: "Batch",
		serial: "Nomor seri",
		made: "Tanggal produksi",
		packed: "Tanggal kemas",
		best_before: "Baik sebelum",
		expires: "Kedaluwarsa",
		count: "Jumlah",
		gs1_other: "Data GS1 lain",
		place: "Tempat",
		coordinates: "Koordinat",
		event: "Acara",
		starts: "Mulai",
		ends: "Berakhir",
		time_zone: "Zona waktu",
		service: "Layanan",
		account: "Akun",
		secret: "Kunci rahasia",
		payee: "Penerima",
		iban: "IBAN",
		amount: "Nominal",
	},
	reasons: {
		"not-https": {
			title: "Tidak terenkripsi",
			message:
				"Tautan ini tidak memakai https. Jangan masukkan kata sandi atau data kartu.",
		},
		international: {
			title: "Huruf internasional",
			message:
				"Namanya terbaca {{subject}}. Sebagian huruf mirip huruf lain, jadi pastikan ini situs yang Anda maksud.",
		},
		"near-name": {
			title: "Mirip “{{subject}}”",
			message:
				"Ejaan nama ini hampir sama dengan nama terkenal. Periksa huruf demi huruf.",
		},
		"ip-host": {
			title: "Angka, bukan nama",
			message:
				"Tautan ini menuju alamat berupa angka, jadi pengelolanya tidak diketahui.",
		},
		port: {
			title: "Koneksi tidak lazim",
			message:
				"Tautan ini memakai port {{subject}}, pintu samping yang jarang dipakai situs umum.",
		},
		shortener: {
			title: "Tautan pendek",
			message:
				"Tautan ini mengarah ke situs yang tidak terlihat dari sini. Periksa alamatnya setelah terbuka.",
		},
		"carries-link": {
			title: "Mungkin mengalihkan Anda",
			message: "Tautan ini berisi tautan kedua, ke {{subject}}.",
		},
		"host-rewritten": {
			title: "Penulisan tidak lazim",
			message:
				"Nama situs ditulis dengan karakter khusus. Situs yang akan terbuka ditampilkan dalam ukuran besar.",
		},
		"app-scheme": {
			title: "Membuka aplikasi lain",
			message:
				"Ini diteruskan ke aplikasi yang menangani tautan “{{subject}}”. Quadrel tidak tahu apa yang akan dilakukannya.",
		},
		"open-wifi": {
			title: "Jaringan tak terlindungi",
			message:
				"Orang di sekitar mungkin bisa melihat apa yang Anda kirim lewat jaringan ini.",
		},
		"extra-recipients": {
			title: "Orang lain mendapat salinan",
			message: "Email ini juga dikirim ke {{subject}}.",
		},
		lookalike: {
			title: "Nama tiruan",
			message:
				"Nama ini memakai karakter yang meniru karakter lain agar dikira situs yang Anda percayai.",
		},
		userinfo: {
			title: "Ini bukan {{subject}}",
			message: "Teks sebelum @ menyembunyikan tujuan tautan yang sebenarnya.",
		},
		"userinfo-unnamed": {
			title: "Alamat menyesatkan",
			message: "Teks sebelum @ menyembunyikan tujuan tautan yang sebenarnya.",
		},
		"known-name-as-subdomain": {
			title: "Ini bukan {{subject}}",
			message:
				"Nama terkenal ditaruh di depan situs lain. Hanya bagian akhir nama yang menunjukkan pemiliknya.",
		},
		"ip-disguised": {
			title: "Alamat disamarkan",
			message:
				"Tautan ini menyembunyikan alamat angka dalam bentuk yang tidak bisa dibaca orang.",
		},
		"hidden-chars": {
			title: "Karakter tersembunyi",
			message:
				"Karakter tak terlihat bisa membuat alamat tampak seperti alamat lain. Quadrel menampilkannya di antara ‹ dan ›.",
		},
		backslash: {
			title: "Alamat membingungkan",
			message:
				"Garis miring terbalik membuat tautan ini menuju situs berbeda di aplikasi yang berbeda.",
		},
		"app-download": {
			title: "Memasang perangkat lunak",
			message:
				"Tautan ini mengunduh aplikasi atau profil pengaturan dari luar toko resmi. Ponsel Anda bisa diambil alih.",
		},
		"unsafe-scheme": {
			title: "Quadrel tidak akan membuka ini",
			message:
				"Tautan “{{subject}}” bisa menjalankan perintah, memasang aplikasi, atau mengakses file di ponsel Anda.",
		},
		malformed: {
			title: "Alamat rusak",
			message:
				"Penulisannya salah, jadi tujuannya tidak diketahui. Quadrel tidak akan membukanya.",
		},
		"dial-code": {
			title: "Perintah, bukan nomor telepon",
			message:
				"Nomor dengan * atau # bisa mengalihkan panggilan atau mengubah pengaturan ponsel. Quadrel tidak akan memanggilnya.",
		},
	},
};
