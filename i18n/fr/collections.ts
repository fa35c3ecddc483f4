import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Ajouter à une collection",
	add_items: "Ajouter des éléments",
	remove_item: "Retirer de la collection",
	"new": "Nouvelle collection",
	name: "Nom de la collection",
	name_invalid: "Utilisez de 1 à {{max, number}} caractères.",
	items_one: "{{count, number}} élément",
	items_many: "{{count, number}} d’éléments",
	items_other: "{{count, number}} éléments",
	delete_title: "Supprimer cette collection\u00a0?",
	delete_message: "Ses éléments restent dans votre bibliothèque.",
	none_title: "Aucune collection",
	none_message:
		"Regroupez scans, contacts, documents et codes par voyage, client ou projet.",
	empty_title: "Cette collection est vide",
	empty_message:
		"Ajoutez des scans, contacts, documents ou codes de votre bibliothèque.",
};
