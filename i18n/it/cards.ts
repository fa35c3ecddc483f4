import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Inquadra il biglietto da visita",
	review: "Controlla biglietto",
	photo: "Foto del biglietto da visita",
	reading: "Lettura del biglietto… Puoi uscire: i campi si compilano da soli.",
	offline:
		"Sei offline. Il biglietto è salvato e verrà letto quando torni online.",
	failed: "Impossibile leggere il biglietto. Riprova o digita i dati.",
	not_sent:
		"Questo biglietto non ha lasciato il telefono. Digita i dati o fallo leggere.",
	read: "Leggi il biglietto",
	unread: "Biglietto non letto",
	waiting: "In attesa di lettura",
	needs_details: "Da completare",
};
