import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Konto löschen",
	intro:
		"Das folgende Konto und alle seine Daten auf diesem Handy werden endgültig gelöscht.",
	apple_account: "Deine Apple-Anmeldung",
	google_account: "Deine Google-Anmeldung",
	subscription_title: "Dein Abo wird nicht gekündigt",
	subscription_message: "Kündige es im Store, sonst verlängert es sich weiter.",
	what_stays:
		"Kontakte in deinem Adressbuch und Bilder in Fotos bleiben dort erhalten.",
	export_first: "Vorher alles exportieren",
	confirm_title: "Konto endgültig löschen?",
	confirm_message:
		"Deine Bibliothek gibt es nur auf diesem Handy. Das lässt sich nicht rückgängig machen.",
	confirm: "Endgültig löschen",
	deleting: "Wird gelöscht…",
	failed_title: "Von diesem Handy wurde nichts entfernt",
	unfinished_title:
		"Dein Konto ist gelöscht, die Daten auf diesem Handy aber noch nicht",
	left_behind: {
		title: "Konto wurde gelöscht",
		intro:
			"Es wurde auf einem anderen Gerät oder im Web gelöscht. Die Bibliothek gibt es nur noch auf diesem Handy. Exportiere oder lösche sie.",
		erase: "Vom Handy löschen",
		confirm_title: "Bibliothek endgültig löschen?",
		confirm: "Endgültig löschen",
	},
};
