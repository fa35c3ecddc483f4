import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Chiedi alla tua libreria",
	empty_message:
		"Trova un contatto, una scansione, un documento o un codice da ciò che ricordi.",
	examples: {
		trade: "Chi lavora in banca?",
		recent: "Cosa ho scansionato questa settimana?",
		count: "Quanti contatti ho?",
	},
	question: "La tua domanda",
	placeholder: "Fai una domanda",
	send: "Invia",
	too_long: "Troppo lunga: {{length, number}} caratteri su {{max, number}}.",
	answering: "Ricerca nella libreria…",
	not_answered: "Questa domanda non ha avuto risposta.",
	deleted_item: "Elemento eliminato",
	offline: "Sei offline. Connettiti per inviare una domanda.",
	clear: "Svuota chat",
	clear_title: "Svuotare questa chat?",
	clear_message:
		"Domande e risposte verranno eliminate. La libreria resta com’è.",
};
