import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Vraag het je bibliotheek",
	empty_message:
		"Vind een contact, scan, document of code met wat je er nog van weet.",
	examples: {
		trade: "Wie werkt bij een bank?",
		recent: "Wat heb ik deze week gescand?",
		count: "Hoeveel contacten heb ik?",
	},
	question: "Je vraag",
	placeholder: "Stel een vraag",
	send: "Versturen",
	too_long: "Te lang: {{length, number}} van {{max, number}} tekens.",
	answering: "Zoeken in je bibliotheek…",
	not_answered: "Deze vraag is niet beantwoord.",
	deleted_item: "Verwijderd item",
	offline: "Je bent offline. Maak verbinding om een vraag te stellen.",
	clear: "Gesprek wissen",
	clear_title: "Dit gesprek wissen?",
	clear_message:
		"De vragen en antwoorden worden verwijderd. Je bibliotheek blijft zoals die is.",
};
