import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Scegli la lingua",
	tagline:
		"Codici, biglietti e carta.\nPrima guardi, poi conservi sul telefono.",
	with_apple: "Continua con Apple",
	with_google: "Continua con Google",
	with_email: "Continua con e-mail",
	email_intro:
		"Ti invieremo un codice di accesso via e-mail. Non serve una password.",
	email_label: "Indirizzo e-mail",
	email_invalid: "Inserisci un indirizzo come nome@example.com.",
	send_code: "Invia codice",
	code_title: "Controlla la posta",
	code_intro:
		"Abbiamo inviato un codice di sei cifre a {{email}}. Vale dieci minuti.",
	code_label: "Codice di accesso",
	code_incomplete: "Inserisci le sei cifre ricevute via e-mail.",
	sign_in: "Accedi",
	resend_code: "Invia un nuovo codice",
	code_resent: "Un nuovo codice è in arrivo.",
	terms: "Termini",
	privacy: "Privacy",
	notices: {
		session_ended:
			"La sessione è terminata. Accedi di nuovo: la libreria è ancora su questo telefono.",
		account_deleted:
			"L’account e i suoi dati sono stati eliminati. L’abbonamento va disdetto a parte, nello store.",
		library_erased:
			"La libreria dell’account eliminato è stata cancellata da questo telefono.",
	},
};
