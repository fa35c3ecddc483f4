import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "Cosa scansionare",
	modes: {
		code: "Codice",
		card: "Biglietto",
		document: "Documento",
	},
	torch: "Torcia",
	shutter: "Scatta foto",
	from_photo: "Da foto",
	denied_title: "La fotocamera è disattivata",
	denied_message:
		"A Quadrel serve la fotocamera. Consenti l’accesso in Impostazioni o scansiona una foto.",
	failed_title: "La fotocamera non si è avviata",
	failed_message:
		"Forse la sta usando un’altra app. Puoi comunque scansionare una foto.",
};
