import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Halte die Karte in den Rahmen",
	review: "Karte prüfen",
	photo: "Foto der Visitenkarte",
	reading:
		"Karte wird gelesen… Du musst nicht warten, die Felder füllen sich von selbst.",
	offline:
		"Du bist offline. Die Karte ist gespeichert und wird gelesen, sobald du wieder online bist.",
	failed:
		"Die Karte konnte nicht gelesen werden. Versuch es erneut oder gib die Daten ein.",
	not_sent:
		"Diese Karte hat dein Handy nicht verlassen. Gib die Daten ein oder lass sie lesen.",
	read: "Karte lesen",
	unread: "Ungelesene Karte",
	waiting: "Wird noch gelesen",
	needs_details: "Angaben fehlen",
};
