import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Choisissez votre langue",
	tagline:
		"Codes, cartes et papier.\nVoyez d’abord, gardez tout sur votre téléphone.",
	with_apple: "Continuer avec Apple",
	with_google: "Continuer avec Google",
	with_email: "Continuer par e-mail",
	email_intro:
		"Nous vous enverrons un code de connexion par e-mail. Aucun mot de passe n’est requis.",
	email_label: "Adresse e-mail",
	email_invalid: "Saisissez une adresse comme nom@example.com.",
	send_code: "Envoyer le code",
	code_title: "Consultez vos e-mails",
	code_intro:
		"Nous avons envoyé un code à six chiffres à {{email}}. Il est valable dix minutes.",
	code_label: "Code de connexion",
	code_incomplete: "Saisissez les six chiffres reçus par e-mail.",
	sign_in: "Se connecter",
	resend_code: "Renvoyer un code",
	code_resent: "Un nouveau code est en route.",
	terms: "Conditions",
	privacy: "Confidentialité",
	notices: {
		session_ended:
			"Votre session a pris fin. Reconnectez-vous\u00a0: votre bibliothèque est toujours sur ce téléphone.",
		account_deleted:
			"Votre compte et ses données sont supprimés. L’abonnement doit être résilié séparément, dans la boutique.",
		library_erased:
			"La bibliothèque du compte supprimé a été effacée de ce téléphone.",
	},
};
