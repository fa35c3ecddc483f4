import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "Apunta a un código QR o de barras",
	zoom: "Zoom",
	batch: "Escaneo continuo",
	batch_hint: "Escanea un código tras otro",
	saved_one: "{{count, number}} código guardado en el historial",
	saved_many: "{{count, number}} de códigos guardados en el historial",
	saved_other: "{{count, number}} códigos guardados en el historial",
	reading: "Buscando códigos…",
	found_one: "{{count, number}} código en esta foto",
	found_many: "{{count, number}} de códigos en esta foto",
	found_other: "{{count, number}} códigos en esta foto",
	save_all: "Guardar todos",
	another_photo: "Elegir otra foto",
	problems: {
		"no-code": {
			title: "No se encontró ningún código",
			message:
				"Prueba con una foto más nítida o cercana que muestre todo el código.",
		},
		"not-a-picture": {
			title: "No se puede abrir el archivo",
			message: "Está dañado o no es una imagen.",
		},
		"too-large": {
			title: "La foto es demasiado grande",
			message:
				"El límite es de {{megabytes, number}} MB y {{megapixels, number}} megapíxeles. Recórtala alrededor del código e inténtalo de nuevo.",
		},
		failed: {
			title: "No se pudo leer la foto",
			message:
				"Puede que al teléfono le falte memoria. Recorta la foto alrededor del código e inténtalo de nuevo.",
		},
	},
};
