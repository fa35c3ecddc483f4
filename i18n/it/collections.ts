import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Aggiungi a raccolta",
	add_items: "Aggiungi elementi",
	remove_item: "Rimuovi dalla raccolta",
	"new": "Nuova raccolta",
	name: "Nome della raccolta",
	name_invalid: "Usa da 1 a {{max, number}} caratteri.",
	items_one: "{{count, number}} elemento",
	items_many: "{{count, number}} di elementi",
	items_other: "{{count, number}} elementi",
	delete_title: "Eliminare questa raccolta?",
	delete_message: "I suoi elementi restano nella libreria.",
	none_title: "Nessuna raccolta",
	none_message:
		"Raggruppa scansioni, contatti, documenti e codici per viaggio, cliente o progetto.",
	empty_title: "Questa raccolta è vuota",
	empty_message:
		"Aggiungi scansioni, contatti, documenti o codici dalla libreria.",
};
