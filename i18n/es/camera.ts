import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "Qué escanear",
	modes: {
		code: "Código",
		card: "Tarjeta",
		document: "Documento",
	},
	torch: "Linterna",
	shutter: "Tomar foto",
	from_photo: "Desde foto",
	denied_title: "La cámara está desactivada",
	denied_message:
		"Quadrel necesita la cámara para escanear. Permítela en Ajustes o escanea una foto.",
	failed_title: "La cámara no se inició",
	failed_message:
		"Puede que otra app la esté usando. Aún puedes escanear una foto.",
};
