import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Añadir a colección",
	add_items: "Añadir elementos",
	remove_item: "Quitar de la colección",
	"new": "Nueva colección",
	name: "Nombre de la colección",
	name_invalid: "Usa de 1 a {{max, number}} caracteres.",
	items_one: "{{count, number}} elemento",
	items_many: "{{count, number}} de elementos",
	items_other: "{{count, number}} elementos",
	delete_title: "¿Eliminar esta colección?",
	delete_message: "Sus elementos seguirán en tu biblioteca.",
	none_title: "Aún no hay colecciones",
	none_message:
		"Agrupa escaneos, contactos, documentos y códigos por viaje, cliente o proyecto.",
	empty_title: "Esta colección está vacía",
	empty_message:
		"Añade escaneos, contactos, documentos o códigos de tu biblioteca.",
};
