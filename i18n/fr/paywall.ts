import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Tous vos scans\nau même endroit",
	benefits: {
		scan: "Voyez où mène un lien avant de l’ouvrir",
		contact: "Les cartes de visite deviennent des contacts",
		document: "Le papier devient un PDF net",
		code: "Créez vos propres codes QR",
	},
	plans: "Formules",
	yearly: {
		name: "Annuel",
		billed: "Facturé chaque année",
		billed_after_trial: "Puis facturé chaque année",
		renewal:
			"Renouvelé à {{price}} par an jusqu’à résiliation dans la boutique.",
	},
	monthly: {
		name: "Mensuel",
		billed: "Facturé chaque mois",
		billed_after_trial: "Puis facturé chaque mois",
		renewal:
			"Renouvelé à {{price}} par mois jusqu’à résiliation dans la boutique.",
	},
	days_free_one: "{{count, number}} jour offert",
	days_free_many: "{{count, number}} de jours offerts",
	days_free_other: "{{count, number}} jours offerts",
	start_trial: "Essayer gratuitement",
	subscribe: "S’abonner",
	restore: "Restaurer",
	no_store_title: "Aucune boutique connectée",
	no_store_message:
		"Cette version ne permet pas de s’abonner. Si un accès vous a été accordé, touchez Restaurer.",
};
