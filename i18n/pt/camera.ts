import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "O que escanear",
	modes: {
		code: "Código",
		card: "Cartão",
		document: "Documento",
	},
	torch: "Lanterna",
	shutter: "Tirar foto",
	from_photo: "Da galeria",
	denied_title: "A câmera está desativada",
	denied_message:
		"O Quadrel precisa da câmera para escanear. Permita o acesso nos Ajustes ou escaneie uma foto.",
	failed_title: "A câmera não iniciou",
	failed_message:
		"Outro app pode estar usando a câmera. Você ainda pode escanear uma foto.",
};
