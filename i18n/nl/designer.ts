import type { Section } from "../translated";

export const designer: Section<"designer"> = {
	choose_type: "Wat moet er in je QR-code staan?",
	purposes: {
		url: "Opent een website",
		text: "Toont een bericht",
		wifi: "Verbindt met een netwerk",
		vcard: "Voegt een contact toe",
		email: "Begint een e-mail",
		phone: "Belt een nummer",
	},
	fields: {
		url: "Webadres",
		text: "Tekst",
		ssid: "Netwerknaam (SSID)",
		password: "Wachtwoord",
		security: "Beveiliging",
		address: "E-mailadres",
		subject: "Onderwerp",
		body: "Bericht",
		number: "Telefoonnummer",
	},
	no_security: "Geen",
	faults: {
		url: "Voer één webadres in, zoals example.com.",
		text: "Voer tekst in.",
		ssid: "Voer de netwerknaam in.",
		password: "Voer het wachtwoord in of zet Beveiliging op Geen.",
	},
	length: "{{used, number}} van {{max, number}} tekens",
	too_long:
		"In een code passen maximaal {{max, number}} tekens en dit zijn er {{used, number}}. Maak het korter.",
	too_many_bytes:
		"Dit past niet in een code, omdat sommige letters en emoji meer ruimte innemen. Maak het korter.",
	too_long_for_logo:
		"Dit is te lang voor een code met logo. Verwijder het logo of kort de inhoud in.",
	next: "Volgende",
	style: "Stijl",
	picture: "QR-code",
	foreground: "Voorgrond",
	background: "Achtergrond",
	pick_foreground: "Voorgrondkleur kiezen",
	pick_background: "Achtergrondkleur kiezen",
	hue: "Kleurtoon",
	shade: "Tint",
	bad_colour: "Voer een kleur in zoals {{example}}.",
	dots: "Stippen",
	eyes: "Hoeken",
	shapes: {
		square: "Vierkant",
		rounded: "Afgerond",
		dots: "Stippen",
		circle: "Cirkel",
	},
	add_logo: "Logo toevoegen",
	change_logo: "Logo wijzigen",
	remove_logo: "Logo verwijderen",
	test_scan: {
		running: "Testscan bezig…",
		passed: "Testscan geslaagd",
		failed: "Testscan mislukt. Probeer sterkere kleuren of vierkante vormen.",
		unavailable: "Testscan niet mogelijk",
	},
	contrast: "contrast {{ratio}}",
	low_contrast:
		"Het contrast is {{ratio}} en scanners hebben minstens {{min}} nodig. Kies kleuren die meer verschillen.",
	inverted:
		"Sommige scanners kunnen een lichte code op een donkere achtergrond niet lezen.",
	save_to_photos: "Opslaan in Foto’s",
	saved_to_photos: "Opgeslagen in Foto’s",
	photos_denied:
		"Quadrel mag niets in je foto’s opslaan. Je kunt de code wel delen.",
	delete_title: "Deze code verwijderen?",
	delete_message: "Gedeelde of geprinte kopieën blijven werken.",
};
