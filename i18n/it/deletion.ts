import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Elimina account",
	intro:
		"L’account qui sotto e tutti i suoi dati su questo telefono verranno eliminati per sempre.",
	apple_account: "Il tuo accesso con Apple",
	google_account: "Il tuo accesso con Google",
	subscription_title: "L’abbonamento non viene disdetto",
	subscription_message: "Disdicilo nello store, o continuerà a rinnovarsi.",
	what_stays:
		"I contatti salvati in rubrica e le immagini salvate in Foto restano dove sono.",
	export_first: "Prima esporta tutto",
	confirm_title: "Eliminare l’account per sempre?",
	confirm_message:
		"Questo telefono contiene l’unica copia della libreria. L’azione è irreversibile.",
	confirm: "Elimina per sempre",
	deleting: "Eliminazione…",
	failed_title: "Nulla è stato rimosso da questo telefono",
	unfinished_title:
		"L’account è eliminato, ma i dati sono ancora su questo telefono",
	left_behind: {
		title: "Account eliminato",
		intro:
			"È stato eliminato su un altro dispositivo o sul web. La libreria su questo telefono è l’unica copia. Esportala o cancellala.",
		erase: "Cancella dal telefono",
		confirm_title: "Cancellare la libreria per sempre?",
		confirm: "Cancella per sempre",
	},
};
