import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Einstellungen",
	language: "Sprache",
	manage_subscription: "Abo verwalten",
	trial_until: "Gratis testen bis {{date}}",
	active_until: "Aktiv bis {{date}}",
	consent: "Kartenlesen und Assistent",
	consent_on:
		"Kartenfotos, Fragen und Kurzfassungen von Einträgen dürfen an den Quadrel-Server gehen.",
	consent_off: "Nichts aus deiner Bibliothek wird gesendet.",
	consent_title: "An den Quadrel-Server senden?",
	consent_message:
		"Zum Lesen einer Karte wird ihr Foto ohne Standort gesendet. Für eine Antwort werden die Frage und Kurzfassungen deiner neuesten Einträge ohne Passwörter gesendet. Der Server speichert nichts davon. Du kannst das in den Einstellungen ausschalten.",
	consent_allow: "Erlauben",
	not_a_backup_title: "Dein Konto ist kein Backup",
	not_a_backup_message:
		"Deine Bibliothek liegt auf diesem Handy, nicht auf unserem Server. Exportiere sie, um eine Kopie zu haben.",
	export_all: "Alles exportieren",
	exporting: "Bibliothek wird gepackt…",
	sign_out: "Abmelden",
};
