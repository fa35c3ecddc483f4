import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Alle deine Scans\nan einem Ort",
	benefits: {
		scan: "Sieh vor dem Öffnen, wohin ein Link führt",
		contact: "Visitenkarten werden zu Kontakten",
		document: "Papier wird zum sauberen PDF",
		code: "Gestalte eigene QR-Codes",
	},
	plans: "Abos",
	yearly: {
		name: "Jährlich",
		billed: "Jährliche Zahlung",
		billed_after_trial: "Danach jährliche Zahlung",
		renewal:
			"Verlängert sich für {{price}} pro Jahr, bis du im Store kündigst.",
	},
	monthly: {
		name: "Monatlich",
		billed: "Monatliche Zahlung",
		billed_after_trial: "Danach monatliche Zahlung",
		renewal:
			"Verlängert sich für {{price}} pro Monat, bis du im Store kündigst.",
	},
	days_free_one: "{{count, number}} Tag gratis",
	days_free_other: "{{count, number}} Tage gratis",
	start_trial: "Gratis testen",
	subscribe: "Abonnieren",
	restore: "Wiederherstellen",
	no_store_title: "Kein Store verbunden",
	no_store_message:
		"In dieser Version lassen sich keine Abos kaufen. Wenn du Zugang erhalten hast, tippe auf „Wiederherstellen“.",
};
