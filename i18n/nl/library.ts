import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Zoeken",
	clear_search: "Zoekopdracht wissen",
	segments: {
		scan: "Geschiedenis",
		contact: "Contacten",
		document: "Documenten",
		code: "Codes",
		collection: "Collecties",
	},
	today: "Vandaag",
	yesterday: "Gisteren",
	filters: "Filters",
	type: "Type",
	all_types: "Alle",
	date: "Datum",
	periods: {
		any: "Altijd",
		today: "Vandaag",
		week: "Afgelopen 7 dagen",
		month: "Afgelopen 30 dagen",
		year: "Afgelopen 12 maanden",
	},
	favourites_only: "Alleen favorieten",
	no_matches_title: "Niets gevonden",
	no_matches_message: "Probeer minder woorden of andere filters.",
	show_everything: "Alles tonen",
	empty: {
		scan: {
			title: "Nog geen scans",
			message: "Elke code die je scant, wordt hier bewaard.",
			action: "Code scannen",
		},
		contact: {
			title: "Nog geen contacten",
			message: "Fotografeer een visitekaartje en het wordt een contact.",
			action: "Kaartje scannen",
		},
		document: {
			title: "Nog geen documenten",
			message: "Maak van papier een nette pdf.",
			action: "Document scannen",
		},
		code: {
			title: "Nog geen codes",
			message: "Ontwerp een QR-code voor een link, je wifi of je contactkaart.",
			action: "Code maken",
		},
	},
};
