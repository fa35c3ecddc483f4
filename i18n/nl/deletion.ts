import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Account verwijderen",
	intro:
		"Hiermee verwijder je definitief het onderstaande account en alles wat het op deze telefoon bewaart.",
	apple_account: "Je Apple-login",
	google_account: "Je Google-login",
	subscription_title: "Je abonnement wordt niet opgezegd",
	subscription_message:
		"Zeg het op in de store, anders wordt het steeds verlengd.",
	what_stays:
		"Contacten in je adresboek en afbeeldingen in Foto’s blijven daar staan.",
	export_first: "Eerst alles exporteren",
	confirm_title: "Je account definitief verwijderen?",
	confirm_message:
		"Je bibliotheek staat alleen op deze telefoon. Dit kan niet ongedaan worden gemaakt.",
	confirm: "Definitief verwijderen",
	deleting: "Verwijderen…",
	failed_title: "Er is niets van deze telefoon verwijderd",
	unfinished_title:
		"Je account is verwijderd, maar de gegevens staan nog op deze telefoon",
	left_behind: {
		title: "Dit account is verwijderd",
		intro:
			"Het is op een ander apparaat of via het web verwijderd. De bibliotheek staat alleen op deze telefoon. Exporteer of wis die.",
		erase: "Van deze telefoon wissen",
		confirm_title: "Deze bibliotheek definitief wissen?",
		confirm: "Definitief wissen",
	},
};
