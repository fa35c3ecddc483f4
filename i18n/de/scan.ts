import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "Auf QR-Code oder Barcode richten",
	zoom: "Zoom",
	batch: "Serienscan",
	batch_hint: "Scanne einen Code nach dem anderen",
	saved_one: "{{count, number}} Code im Verlauf gespeichert",
	saved_other: "{{count, number}} Codes im Verlauf gespeichert",
	reading: "Codes werden gesucht…",
	found_one: "{{count, number}} Code in diesem Foto",
	found_other: "{{count, number}} Codes in diesem Foto",
	save_all: "Alle im Verlauf speichern",
	another_photo: "Anderes Foto wählen",
	problems: {
		"no-code": {
			title: "Kein Code gefunden",
			message:
				"Versuch ein schärferes oder näheres Foto, das den ganzen Code zeigt.",
		},
		"not-a-picture": {
			title: "Datei lässt sich nicht öffnen",
			message: "Sie ist beschädigt oder kein Bild.",
		},
		"too-large": {
			title: "Dieses Foto ist zu groß",
			message:
				"Möglich sind höchstens {{megabytes, number}} MB und {{megapixels, number}} Megapixel. Schneide es auf den Code zu und versuch es erneut.",
		},
		failed: {
			title: "Foto konnte nicht gelesen werden",
			message:
				"Vielleicht fehlt dem Handy Arbeitsspeicher. Schneide das Foto auf den Code zu und versuch es erneut.",
		},
	},
};
