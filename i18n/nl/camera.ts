import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "Scanmodus",
	modes: {
		code: "Code",
		card: "Kaartje",
		document: "Document",
	},
	torch: "Zaklamp",
	shutter: "Foto maken",
	from_photo: "Uit foto",
	denied_title: "De camera staat uit",
	denied_message:
		"Quadrel heeft de camera nodig om te scannen. Geef toegang in Instellingen of scan een foto.",
	failed_title: "De camera is niet gestart",
	failed_message:
		"Misschien gebruikt een andere app hem. Je kunt wel een foto scannen.",
};
