import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Rechercher",
	clear_search: "Effacer la recherche",
	segments: {
		scan: "Historique",
		contact: "Contacts",
		document: "Documents",
		code: "Codes",
		collection: "Collections",
	},
	today: "Aujourd’hui",
	yesterday: "Hier",
	filters: "Filtres",
	type: "Type",
	all_types: "Tous",
	date: "Date",
	periods: {
		any: "Toutes les dates",
		today: "Aujourd’hui",
		week: "7 derniers jours",
		month: "30 derniers jours",
		year: "12 derniers mois",
	},
	favourites_only: "Favoris uniquement",
	no_matches_title: "Aucun résultat",
	no_matches_message: "Essayez moins de mots ou d’autres filtres.",
	show_everything: "Tout afficher",
	empty: {
		scan: {
			title: "Aucun scan",
			message: "Chaque code scanné est conservé ici.",
			action: "Scanner un code",
		},
		contact: {
			title: "Aucun contact",
			message: "Photographiez une carte de visite pour en faire un contact.",
			action: "Scanner une carte",
		},
		document: {
			title: "Aucun document",
			message: "Transformez le papier en PDF net.",
			action: "Scanner un document",
		},
		code: {
			title: "Aucun code",
			message:
				"Créez un code QR pour un lien, votre Wi-Fi ou votre fiche contact.",
			action: "Créer un code",
		},
	},
};
