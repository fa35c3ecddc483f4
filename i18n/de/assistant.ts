import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Frag deine Bibliothek",
	empty_message:
		"Finde Kontakte, Scans, Dokumente oder Codes mit dem, was du noch weißt.",
	examples: {
		trade: "Wer arbeitet bei einer Bank?",
		recent: "Was habe ich diese Woche gescannt?",
		count: "Wie viele Kontakte habe ich?",
	},
	question: "Deine Frage",
	placeholder: "Stell eine Frage",
	send: "Senden",
	too_long: "Zu lang: {{length, number}} von {{max, number}} Zeichen.",
	answering: "Bibliothek wird durchsucht…",
	not_answered: "Diese Frage wurde nicht beantwortet.",
	deleted_item: "Gelöschter Eintrag",
	offline: "Du bist offline. Zum Fragen brauchst du eine Verbindung.",
	clear: "Chat leeren",
	clear_title: "Diesen Chat leeren?",
	clear_message:
		"Fragen und Antworten werden gelöscht. Deine Bibliothek bleibt unverändert.",
};
