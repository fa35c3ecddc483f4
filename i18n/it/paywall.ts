import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Tutte le tue scansioni\nin un solo posto",
	benefits: {
		scan: "Vedi dove porta un link prima di aprirlo",
		contact: "I biglietti da visita diventano contatti",
		document: "La carta diventa un PDF nitido",
		code: "Crea i tuoi codici QR",
	},
	plans: "Piani",
	yearly: {
		name: "Annuale",
		billed: "Addebito annuale",
		billed_after_trial: "Poi addebito annuale",
		renewal: "Si rinnova a {{price}} all’anno finché non disdici nello store.",
	},
	monthly: {
		name: "Mensile",
		billed: "Addebito mensile",
		billed_after_trial: "Poi addebito mensile",
		renewal: "Si rinnova a {{price}} al mese finché non disdici nello store.",
	},
	days_free_one: "{{count, number}} giorno gratis",
	days_free_many: "{{count, number}} di giorni gratis",
	days_free_other: "{{count, number}} giorni gratis",
	start_trial: "Inizia la prova gratuita",
	subscribe: "Abbonati",
	restore: "Ripristina",
	no_store_title: "Nessuno store collegato",
	no_store_message:
		"In questa versione non si possono acquistare abbonamenti. Se hai ricevuto l’accesso, tocca Ripristina.",
};
