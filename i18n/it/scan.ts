import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "Inquadra un codice QR o a barre",
	zoom: "Zoom",
	batch: "Scansione continua",
	batch_hint: "Scansiona un codice dopo l’altro",
	saved_one: "{{count, number}} codice salvato in Cronologia",
	saved_many: "{{count, number}} di codici salvati in Cronologia",
	saved_other: "{{count, number}} codici salvati in Cronologia",
	reading: "Ricerca di codici…",
	found_one: "{{count, number}} codice in questa foto",
	found_many: "{{count, number}} di codici in questa foto",
	found_other: "{{count, number}} codici in questa foto",
	save_all: "Salva tutti in Cronologia",
	another_photo: "Scegli un’altra foto",
	problems: {
		"no-code": {
			title: "Nessun codice trovato",
			message:
				"Prova una foto più nitida o ravvicinata che mostri tutto il codice.",
		},
		"not-a-picture": {
			title: "Impossibile aprire il file",
			message: "È danneggiato o non è un’immagine.",
		},
		"too-large": {
			title: "La foto è troppo grande",
			message:
				"Il limite è {{megabytes, number}} MB e {{megapixels, number}} megapixel. Ritagliala intorno al codice e riprova.",
		},
		failed: {
			title: "Impossibile leggere la foto",
			message:
				"Forse il telefono ha poca memoria. Ritaglia la foto intorno al codice e riprova.",
		},
	},
};
