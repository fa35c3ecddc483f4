import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Zu Sammlung hinzufügen",
	add_items: "Einträge hinzufügen",
	remove_item: "Aus Sammlung entfernen",
	"new": "Neue Sammlung",
	name: "Name der Sammlung",
	name_invalid: "Verwende 1 bis {{max, number}} Zeichen.",
	items_one: "{{count, number}} Eintrag",
	items_other: "{{count, number}} Einträge",
	delete_title: "Diese Sammlung löschen?",
	delete_message: "Ihre Einträge bleiben in deiner Bibliothek.",
	none_title: "Noch keine Sammlungen",
	none_message:
		"Ordne Scans, Kontakte, Dokumente und Codes nach Reise, Kunde oder Projekt.",
	empty_title: "Diese Sammlung ist leer",
	empty_message:
		"Füge Scans, Kontakte, Dokumente oder Codes aus deiner Bibliothek hinzu.",
};
