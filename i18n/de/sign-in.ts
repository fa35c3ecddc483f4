import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Wähle deine Sprache",
	tagline: "Codes, Karten und Papier.\nErst sehen, dann speichern.",
	with_apple: "Mit Apple fortfahren",
	with_google: "Mit Google fortfahren",
	with_email: "Mit E-Mail fortfahren",
	email_intro:
		"Wir senden dir einen Anmeldecode per E-Mail. Ein Passwort brauchst du nicht.",
	email_label: "E-Mail-Adresse",
	email_invalid: "Gib eine Adresse wie name@example.com ein.",
	send_code: "Code senden",
	code_title: "Sieh in dein Postfach",
	code_intro:
		"Wir haben einen sechsstelligen Code an {{email}} gesendet. Er gilt zehn Minuten.",
	code_label: "Anmeldecode",
	code_incomplete: "Gib die sechs Ziffern aus der E-Mail ein.",
	sign_in: "Anmelden",
	resend_code: "Neuen Code senden",
	code_resent: "Ein neuer Code ist unterwegs.",
	terms: "AGB",
	privacy: "Datenschutz",
	notices: {
		session_ended:
			"Du wurdest abgemeldet. Melde dich erneut an: Deine Bibliothek ist noch auf diesem Handy.",
		account_deleted:
			"Dein Konto und seine Daten sind gelöscht. Ein Abo musst du separat im Store kündigen.",
		library_erased:
			"Die Bibliothek des gelöschten Kontos wurde von diesem Handy entfernt.",
	},
};
