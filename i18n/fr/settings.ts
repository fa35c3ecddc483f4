import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Réglages",
	language: "Langue",
	manage_subscription: "Gérer l’abonnement",
	trial_until: "Essai gratuit jusqu’au {{date}}",
	active_until: "Actif jusqu’au {{date}}",
	consent: "Lecture de cartes et assistant",
	consent_on:
		"Les photos de cartes, questions et résumés peuvent être envoyés au serveur de Quadrel.",
	consent_off: "Rien n’est envoyé depuis votre bibliothèque.",
	consent_title: "Envoyer au serveur de Quadrel\u00a0?",
	consent_message:
		"Pour lire une carte, sa photo est envoyée, sans localisation. Pour répondre, votre question et de courts résumés de vos éléments récents sont envoyés, sans mots de passe. Le serveur ne conserve rien. Vous pouvez désactiver cela dans Réglages.",
	consent_allow: "Autoriser",
	not_a_backup_title: "Votre compte n’est pas une sauvegarde",
	not_a_backup_message:
		"Votre bibliothèque est sur ce téléphone, pas sur notre serveur. Exportez-la pour en garder une copie.",
	export_all: "Tout exporter",
	exporting: "Préparation de l’export…",
	sign_out: "Se déconnecter",
};
