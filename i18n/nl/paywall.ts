import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Alles wat je scant,\nop één plek",
	benefits: {
		scan: "Zie waar een link heen gaat voor je hem opent",
		contact: "Visitekaartjes worden contacten",
		document: "Papier wordt een nette pdf",
		code: "Ontwerp je eigen QR-codes",
	},
	plans: "Abonnementen",
	yearly: {
		name: "Jaarlijks",
		billed: "Betaling per jaar",
		billed_after_trial: "Daarna betaling per jaar",
		renewal:
			"Wordt verlengd voor {{price}} per jaar tot je opzegt in de store.",
	},
	monthly: {
		name: "Maandelijks",
		billed: "Betaling per maand",
		billed_after_trial: "Daarna betaling per maand",
		renewal:
			"Wordt verlengd voor {{price}} per maand tot je opzegt in de store.",
	},
	days_free_one: "{{count, number}} dag gratis",
	days_free_other: "{{count, number}} dagen gratis",
	start_trial: "Gratis proberen",
	subscribe: "Abonneren",
	restore: "Herstellen",
	no_store_title: "Geen store gekoppeld",
	no_store_message:
		"In deze versie kun je geen abonnement kopen. Heb je toegang gekregen, tik dan op Herstellen.",
};
