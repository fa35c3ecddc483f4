import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Interrogez votre bibliothèque",
	empty_message:
		"Retrouvez un contact, un scan, un document ou un code à partir d’un détail.",
	examples: {
		trade: "Qui travaille dans une banque\u00a0?",
		recent: "Qu’ai-je scanné cette semaine\u00a0?",
		count: "Combien de contacts ai-je\u00a0?",
	},
	question: "Votre question",
	placeholder: "Posez une question",
	send: "Envoyer",
	too_long:
		"Trop long\u00a0: {{length, number}} caractères sur {{max, number}}.",
	answering: "Recherche dans la bibliothèque…",
	not_answered: "Cette question est restée sans réponse.",
	deleted_item: "Élément supprimé",
	offline: "Vous êtes hors ligne. Connectez-vous pour poser une question.",
	clear: "Effacer la discussion",
	clear_title: "Effacer cette discussion\u00a0?",
	clear_message:
		"Les questions et réponses seront supprimées. Votre bibliothèque reste intacte.",
};
