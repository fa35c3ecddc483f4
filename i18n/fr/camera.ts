import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "Mode de scan",
	modes: {
		code: "Code",
		card: "Carte",
		document: "Document",
	},
	torch: "Lampe",
	shutter: "Prendre une photo",
	from_photo: "Photos",
	denied_title: "L’appareil photo est désactivé",
	denied_message:
		"Quadrel a besoin de l’appareil photo. Autorisez-le dans les réglages ou scannez une photo.",
	failed_title: "L’appareil photo n’a pas démarré",
	failed_message:
		"Une autre app l’utilise peut-être. Vous pouvez toujours scanner une photo.",
};
