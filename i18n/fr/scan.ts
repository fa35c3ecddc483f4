import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "Visez un code QR ou un code-barres",
	zoom: "Zoom",
	batch: "Scan en série",
	batch_hint: "Scannez les codes à la suite",
	saved_one: "{{count, number}} code ajouté à l’historique",
	saved_many: "{{count, number}} de codes ajoutés à l’historique",
	saved_other: "{{count, number}} codes ajoutés à l’historique",
	reading: "Recherche de codes…",
	found_one: "{{count, number}} code sur cette photo",
	found_many: "{{count, number}} de codes sur cette photo",
	found_other: "{{count, number}} codes sur cette photo",
	save_all: "Tout ajouter à l’historique",
	another_photo: "Choisir une autre photo",
	problems: {
		"no-code": {
			title: "Aucun code trouvé",
			message:
				"Essayez une photo plus nette ou plus proche, montrant tout le code.",
		},
		"not-a-picture": {
			title: "Impossible d’ouvrir ce fichier",
			message: "Il est endommagé ou ce n’est pas une image.",
		},
		"too-large": {
			title: "Cette photo est trop grande",
			message:
				"La limite est de {{megabytes, number}} Mo et {{megapixels, number}} mégapixels. Recadrez-la autour du code et réessayez.",
		},
		failed: {
			title: "Impossible de lire cette photo",
			message:
				"Le téléphone manque peut-être de mémoire. Recadrez la photo autour du code et réessayez.",
		},
	},
};
