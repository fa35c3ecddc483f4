import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Suchen",
	clear_search: "Suche löschen",
	segments: {
		scan: "Verlauf",
		contact: "Kontakte",
		document: "Dokumente",
		code: "Codes",
		collection: "Sammlungen",
	},
	today: "Heute",
	yesterday: "Gestern",
	filters: "Filter",
	type: "Typ",
	all_types: "Alle",
	date: "Datum",
	periods: {
		any: "Beliebig",
		today: "Heute",
		week: "Letzte 7 Tage",
		month: "Letzte 30 Tage",
		year: "Letzte 12 Monate",
	},
	favourites_only: "Nur Favoriten",
	no_matches_title: "Keine Treffer",
	no_matches_message: "Versuch weniger Wörter oder andere Filter.",
	show_everything: "Alles anzeigen",
	empty: {
		scan: {
			title: "Noch keine Scans",
			message: "Hier findest du jeden Code, den du scannst.",
			action: "Code scannen",
		},
		contact: {
			title: "Noch keine Kontakte",
			message: "Fotografiere eine Visitenkarte, und sie wird zum Kontakt.",
			action: "Karte scannen",
		},
		document: {
			title: "Noch keine Dokumente",
			message: "Mach aus Papier ein sauberes PDF.",
			action: "Dokument scannen",
		},
		code: {
			title: "Noch keine Codes",
			message:
				"Gestalte einen QR-Code für einen Link, dein WLAN oder deine Visitenkarte.",
			action: "Code erstellen",
		},
	},
};
