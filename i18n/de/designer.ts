import type { Section } from "../translated";

export const designer: Section<"designer"> = {
	choose_type: "Was soll dein QR-Code enthalten?",
	purposes: {
		url: "Öffnet eine Website",
		text: "Zeigt eine Nachricht",
		wifi: "Verbindet mit einem Netzwerk",
		vcard: "Fügt einen Kontakt hinzu",
		email: "Beginnt eine E-Mail",
		phone: "Ruft eine Nummer an",
	},
	fields: {
		url: "Webadresse",
		text: "Text",
		ssid: "Netzwerkname (SSID)",
		password: "Passwort",
		security: "Sicherheit",
		address: "E-Mail-Adresse",
		subject: "Betreff",
		body: "Nachricht",
		number: "Telefonnummer",
	},
	no_security: "Keine",
	faults: {
		url: "Gib eine Webadresse wie example.com ein.",
		text: "Gib einen Text ein.",
		ssid: "Gib den Netzwerknamen ein.",
		password: "Gib das Passwort ein oder wähle bei Sicherheit „Keine“.",
	},
	length: "{{used, number}} von {{max, number}} Zeichen",
	too_long:
		"Ein Code fasst höchstens {{max, number}} Zeichen, hier sind es {{used, number}}. Kürze den Inhalt.",
	too_many_bytes:
		"Das passt nicht in einen Code, weil manche Buchstaben und Emojis mehr Platz brauchen. Kürze den Inhalt.",
	too_long_for_logo:
		"Das ist zu lang für einen Code mit Logo. Entferne das Logo oder kürze den Inhalt.",
	next: "Weiter",
	style: "Stil",
	picture: "QR-Code",
	foreground: "Vordergrund",
	background: "Hintergrund",
	pick_foreground: "Vordergrundfarbe wählen",
	pick_background: "Hintergrundfarbe wählen",
	hue: "Farbton",
	shade: "Schattierung",
	bad_colour: "Gib eine Farbe wie {{example}} ein.",
	dots: "Punkte",
	eyes: "Ecken",
	shapes: {
		square: "Eckig",
		rounded: "Gerundet",
		dots: "Punkte",
		circle: "Kreis",
	},
	add_logo: "Logo hinzufügen",
	change_logo: "Logo ändern",
	remove_logo: "Logo entfernen",
	test_scan: {
		running: "Testscan läuft…",
		passed: "Testscan bestanden",
		failed:
			"Testscan fehlgeschlagen. Versuch kräftigere Farben oder eckige Formen.",
		unavailable: "Testscan nicht möglich",
	},
	contrast: "Kontrast {{ratio}}",
	low_contrast:
		"Der Kontrast beträgt {{ratio}}, Scanner brauchen mindestens {{min}}. Wähle Farben, die sich stärker unterscheiden.",
	inverted: "Manche Scanner können helle Codes auf dunklem Grund nicht lesen.",
	save_to_photos: "In Fotos speichern",
	saved_to_photos: "In Fotos gespeichert",
	photos_denied:
		"Quadrel darf nichts in deinen Fotos speichern. Du kannst den Code trotzdem teilen.",
	delete_title: "Diesen Code löschen?",
	delete_message: "Geteilte oder gedruckte Kopien funktionieren weiter.",
};
