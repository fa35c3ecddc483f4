import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Cerca",
	clear_search: "Cancella ricerca",
	segments: {
		scan: "Cronologia",
		contact: "Contatti",
		document: "Documenti",
		code: "Codici",
		collection: "Raccolte",
	},
	today: "Oggi",
	yesterday: "Ieri",
	filters: "Filtri",
	type: "Tipo",
	all_types: "Tutti",
	date: "Data",
	periods: {
		any: "Qualsiasi data",
		today: "Oggi",
		week: "Ultimi 7 giorni",
		month: "Ultimi 30 giorni",
		year: "Ultimi 12 mesi",
	},
	favourites_only: "Solo preferiti",
	no_matches_title: "Nessun risultato",
	no_matches_message: "Prova con meno parole o altri filtri.",
	show_everything: "Mostra tutto",
	empty: {
		scan: {
			title: "Nessuna scansione",
			message: "Ogni codice che scansioni resta qui.",
			action: "Scansiona un codice",
		},
		contact: {
			title: "Nessun contatto",
			message: "Fotografa un biglietto da visita e diventerà un contatto.",
			action: "Scansiona un biglietto",
		},
		document: {
			title: "Nessun documento",
			message: "Trasforma la carta in un PDF nitido.",
			action: "Scansiona un documento",
		},
		code: {
			title: "Nessun codice",
			message: "Crea un codice QR per un link, il tuo Wi-Fi o il tuo contatto.",
			action: "Crea un codice",
		},
	},
};
