import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "Scanmodus",
	modes: {
		code: "Code",
		card: "Karte",
		document: "Dokument",
	},
	torch: "Taschenlampe",
	shutter: "Foto aufnehmen",
	from_photo: "Aus Foto",
	denied_title: "Die Kamera ist aus",
	denied_message:
		"Quadrel braucht zum Scannen die Kamera. Erlaube den Zugriff in den Einstellungen oder scanne ein Foto.",
	failed_title: "Die Kamera startet nicht",
	failed_message:
		"Vielleicht nutzt sie gerade eine andere App. Fotos kannst du trotzdem scannen.",
};
