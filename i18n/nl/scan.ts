import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "Richt op een QR-code of barcode",
	zoom: "Zoom",
	batch: "Doorlopend scannen",
	batch_hint: "Scan de ene code na de andere",
	saved_one: "{{count, number}} code bewaard in Geschiedenis",
	saved_other: "{{count, number}} codes bewaard in Geschiedenis",
	reading: "Codes zoeken…",
	found_one: "{{count, number}} code in deze foto",
	found_other: "{{count, number}} codes in deze foto",
	save_all: "Alles bewaren",
	another_photo: "Andere foto kiezen",
	problems: {
		"no-code": {
			title: "Geen code gevonden",
			message:
				"Probeer een scherpere foto of een van dichterbij, met de hele code erop.",
		},
		"not-a-picture": {
			title: "Dit bestand kan niet worden geopend",
			message: "Het is beschadigd of geen afbeelding.",
		},
		"too-large": {
			title: "Deze foto is te groot",
			message:
				"De limiet is {{megabytes, number}} MB en {{megapixels, number}} megapixel. Snijd hem bij rond de code en probeer het opnieuw.",
		},
		failed: {
			title: "Deze foto kon niet worden gelezen",
			message:
				"De telefoon heeft misschien te weinig geheugen. Snijd de foto bij rond de code en probeer het opnieuw.",
		},
	},
};
