import type { Section } from "../translated";

export const designer: Section<"designer"> = {
	choose_type: "Que doit contenir votre code QR\u00a0?",
	purposes: {
		url: "Ouvre un site web",
		text: "Affiche un message",
		wifi: "Rejoint un réseau",
		vcard: "Ajoute un contact",
		email: "Prépare un e-mail",
		phone: "Appelle un numéro",
	},
	fields: {
		url: "Adresse web",
		text: "Texte",
		ssid: "Nom du réseau (SSID)",
		password: "Mot de passe",
		security: "Sécurité",
		address: "Adresse e-mail",
		subject: "Objet",
		body: "Message",
		number: "Numéro de téléphone",
	},
	no_security: "Aucune",
	faults: {
		url: "Saisissez une adresse web, comme example.com.",
		text: "Saisissez du texte.",
		ssid: "Saisissez le nom du réseau.",
		password: "Saisissez le mot de passe ou réglez Sécurité sur Aucune.",
	},
	length: "Caractères\u00a0: {{used, number}} sur {{max, number}}",
	too_long:
		"Un code contient au plus {{max, number}} caractères, et il y en a {{used, number}}. Raccourcissez le contenu.",
	too_many_bytes:
		"Cela ne tient pas dans un code, car certaines lettres et certains émojis prennent plus de place. Raccourcissez le contenu.",
	too_long_for_logo:
		"C’est trop long pour un code avec logo. Retirez le logo ou raccourcissez le contenu.",
	next: "Suivant",
	style: "Style",
	picture: "Code QR",
	foreground: "Premier plan",
	background: "Arrière-plan",
	pick_foreground: "Choisir la couleur de premier plan",
	pick_background: "Choisir la couleur d’arrière-plan",
	hue: "Teinte",
	shade: "Nuance",
	bad_colour: "Saisissez une couleur comme {{example}}.",
	dots: "Points",
	eyes: "Coins",
	shapes: {
		square: "Carré",
		rounded: "Arrondi",
		dots: "Points",
		circle: "Cercle",
	},
	add_logo: "Ajouter un logo",
	change_logo: "Changer de logo",
	remove_logo: "Retirer le logo",
	test_scan: {
		running: "Test de lecture…",
		passed: "Test de lecture réussi",
		failed:
			"Échec du test de lecture. Essayez des couleurs plus franches ou des formes carrées.",
		unavailable: "Test de lecture impossible",
	},
	contrast: "contraste {{ratio}}",
	low_contrast:
		"Le contraste est de {{ratio}}, et les lecteurs exigent au moins {{min}}. Choisissez des couleurs plus différentes.",
	inverted: "Certains lecteurs ne lisent pas un code clair sur fond sombre.",
	save_to_photos: "Enregistrer dans Photos",
	saved_to_photos: "Enregistré dans Photos",
	photos_denied:
		"Quadrel n’est pas autorisé à enregistrer dans vos photos. Vous pouvez toujours partager le code.",
	delete_title: "Supprimer ce code\u00a0?",
	delete_message: "Les copies partagées ou imprimées fonctionneront toujours.",
};
