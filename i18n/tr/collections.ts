import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Koleksiyona ekle",
	add_items: "Öğe ekle",
	remove_item: "Koleksiyondan çıkar",
	"new": "Yeni koleksiyon",
	name: "Koleksiyon adı",
	name_invalid: "1 ila {{max, number}} karakter kullanın.",
	items_one: "{{count, number}} öğe",
	items_other: "{{count, number}} öğe",
	delete_title: "Bu koleksiyon silinsin mi?",
	delete_message: "İçindeki öğeler kitaplığınızda kalır.",
	none_title: "Henüz koleksiyon yok",
	none_message:
		"Taramaları, kişileri, belgeleri ve kodları geziye, müşteriye veya projeye göre gruplayın.",
	empty_title: "Bu koleksiyon boş",
	empty_message: "Kitaplığınızdan tarama, kişi, belge veya kod ekleyin.",
};
