import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Impostazioni",
	language: "Lingua",
	manage_subscription: "Gestisci abbonamento",
	trial_until: "Prova gratuita fino al {{date}}",
	active_until: "Attivo fino al {{date}}",
	consent: "Lettura biglietti e assistente",
	consent_on:
		"Foto dei biglietti, domande e riepiloghi possono essere inviati al server di Quadrel.",
	consent_off: "Non viene inviato nulla della tua libreria.",
	consent_title: "Inviare al server di Quadrel?",
	consent_message:
		"Per leggere un biglietto viene inviata la sua foto, senza posizione. Per rispondere vengono inviati la domanda e brevi riepiloghi degli elementi più recenti, senza password. Il server non conserva nulla. Puoi disattivare l’invio in Impostazioni.",
	consent_allow: "Consenti",
	not_a_backup_title: "L’account non è un backup",
	not_a_backup_message:
		"La libreria è su questo telefono, non sul nostro server. Esportala per tenerne una copia.",
	export_all: "Esporta tutto",
	exporting: "Preparazione della libreria…",
	sign_out: "Esci",
};
