import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Kies je taal",
	tagline:
		"Codes, kaartjes en papier.\nEerst zien, dan bewaren op je telefoon.",
	with_apple: "Doorgaan met Apple",
	with_google: "Doorgaan met Google",
	with_email: "Doorgaan met e-mail",
	email_intro:
		"We mailen je een code om in te loggen. Een wachtwoord is niet nodig.",
	email_label: "E-mailadres",
	email_invalid: "Voer een adres in zoals naam@example.com.",
	send_code: "Code sturen",
	code_title: "Bekijk je e-mail",
	code_intro:
		"We hebben een code van zes cijfers naar {{email}} gestuurd. Die is tien minuten geldig.",
	code_label: "Inlogcode",
	code_incomplete: "Voer de zes cijfers uit de e-mail in.",
	sign_in: "Inloggen",
	resend_code: "Nieuwe code sturen",
	code_resent: "Er is een nieuwe code onderweg.",
	terms: "Voorwaarden",
	privacy: "Privacy",
	notices: {
		session_ended:
			"Je bent uitgelogd. Log opnieuw in: je bibliotheek staat nog op deze telefoon.",
		account_deleted:
			"Je account en de gegevens zijn verwijderd. Een abonnement moet je apart opzeggen in de store.",
		library_erased:
			"De bibliotheek van het verwijderde account is van deze telefoon gewist.",
	},
};
