import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Toevoegen aan collectie",
	add_items: "Items toevoegen",
	remove_item: "Uit collectie halen",
	"new": "Nieuwe collectie",
	name: "Naam van collectie",
	name_invalid: "Gebruik 1 tot {{max, number}} tekens.",
	items_one: "{{count, number}} item",
	items_other: "{{count, number}} items",
	delete_title: "Deze collectie verwijderen?",
	delete_message: "De items blijven in je bibliotheek.",
	none_title: "Nog geen collecties",
	none_message:
		"Groepeer scans, contacten, documenten en codes per reis, klant of project.",
	empty_title: "Deze collectie is leeg",
	empty_message:
		"Voeg scans, contacten, documenten of codes uit je bibliotheek toe.",
};
