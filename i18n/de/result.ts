import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Scanergebnis",
	qr_code: "QR-Code",
	saved: "Im Verlauf gespeichert",
	favourite: "Favorit",
	opens: "Öffnet",
	full_content: "Gesamter Inhalt",
	show: "Anzeigen",
	hide: "Verbergen",
	yes: "Ja",
	no_security: "Keine",
	copy_password: "Passwort kopieren",
	copy_iban: "IBAN kopieren",
	deleted: "Scan gelöscht",
	open: {
		link: "Öffnen",
		app: "In anderer App öffnen…",
		email: "E-Mail schreiben",
		call: "Anrufen",
		sms: "Nachricht schreiben",
		map: "Auf Karte zeigen",
	},
	open_anyway: "Trotzdem öffnen…",
	confirm_danger: "Trotzdem öffnen",
	ask_site: "{{site}} öffnen?",
	ask_app: "In einer anderen App öffnen?",
	no_app: "Keine App auf diesem Handy konnte das öffnen.",
	levels: {
		caution: "Vorsicht",
		danger: "Gefahr",
	},
	subtypes: {
		app: "App-Link",
		mecard: "Visitenkarte",
		matmsg: "E-Mail",
		sms: "SMS",
		geo: "Standort",
		otpauth: "Zwei-Faktor-Schlüssel",
		gs1: "Produktdaten",
		event: "Termin",
		epc: "Überweisung",
		upi: "UPI-Zahlung",
		pix: "Pix-Zahlung",
	},
	details: {
		network: "Netzwerk",
		password: "Passwort",
		security: "Sicherheit",
		hidden: "Verborgenes Netzwerk",
		identity: "Benutzername",
		name: "Name",
		company: "Firma",
		title: "Position",
		phone: "Telefon",
		fax: "Fax",
		email: "E-Mail",
		address: "Adresse",
		website: "Website",
		note: "Notiz",
		to: "An",
		cc: "Kopie an",
		bcc: "Blindkopie an",
		subject: "Betreff",
		message: "Nachricht",
		number: "Nummer",
		extension: "Durchwahl",
		tones: "Nach dem Verbinden gewählt",
		code: "Produktcode",
		upc_a: "Als UPC-A",
		gtin: "Artikelnummer (GTIN)",
		sscc: "Sendungsnummer (SSCC)",
		batch: "Charge",
		serial: "Seriennummer",
		made: "Hergestellt am",
		packed: "Verpackt am",
		best_before: "Mindestens haltbar bis",
		expires: "Verfällt am",
		count: "Menge",
		gs1_other: "Anderes GS1-Feld",
		place: "Ort",
		coordinates: "Koordinaten",
		event: "Termin",
		starts: "Beginn",
		ends: "Ende",
		time_zone: "Zeitzone",
		service: "Dienst",
		account: "Konto",
		secret: "Geheimer Schlüssel",
		payee: "Empfänger",
		iban: "IBAN",
		amount: "Betrag",
	},
	reasons: {
		"not-https": {
			title: "Nicht verschlüsselt",
			message:
				"Dieser Link nutzt kein https. Gib keine Passwörter oder Kartendaten ein.",
		},
		international: {
			title: "Internationale Buchstaben",
			message:
				"Der Name lautet {{subject}}. Manche Buchstaben sehen aus wie andere. Prüfe, ob es die erwartete Website ist.",
		},
		"near-name": {
			title: "Ähnelt „{{subject}}“",
			message:
				"Dieser Name ist fast wie ein bekannter geschrieben. Prüfe ihn Buchstabe für Buchstabe.",
		},
		"ip-host": {
			title: "Eine Nummer statt eines Namens",
			message:
				"Dieser Link führt zu einer Zahlenadresse. Wer dahintersteckt, ist nicht zu erkennen.",
		},
		port: {
			title: "Ungewöhnliche Verbindung",
			message:
				"Dieser Link nutzt Port {{subject}}, einen Nebeneingang, den öffentliche Websites selten verwenden.",
		},
		shortener: {
			title: "Gekürzter Link",
			message:
				"Er leitet zu einer Website weiter, die hier nicht zu sehen ist. Prüfe die Adresse nach dem Öffnen.",
		},
		"carries-link": {
			title: "Leitet vielleicht weiter",
			message: "Dieser Link enthält einen zweiten, der zu {{subject}} führt.",
		},
		"host-rewritten": {
			title: "Ungewöhnlich geschrieben",
			message:
				"Der Name der Website enthält Sonderzeichen. Was sich wirklich öffnet, steht in großer Schrift.",
		},
		"app-scheme": {
			title: "Öffnet eine andere App",
			message:
				"Das geht an die App, die „{{subject}}“-Links öffnet. Quadrel weiß nicht, was diese App tun wird.",
		},
		"open-wifi": {
			title: "Ungeschütztes Netzwerk",
			message:
				"Personen in der Nähe können womöglich mitlesen, was du über dieses Netzwerk sendest.",
		},
		"extra-recipients": {
			title: "Andere erhalten eine Kopie",
			message: "Diese E-Mail geht auch an {{subject}}.",
		},
		lookalike: {
			title: "Nachgeahmter Name",
			message:
				"Dieser Name enthält Zeichen, die andere nachahmen. So gibt er sich als Website aus, der du vertraust.",
		},
		userinfo: {
			title: "Das ist nicht {{subject}}",
			message:
				"Der Text vor dem @ verschleiert, wohin der Link wirklich führt.",
		},
		"userinfo-unnamed": {
			title: "Irreführende Adresse",
			message:
				"Der Text vor dem @ verschleiert, wohin der Link wirklich führt.",
		},
		"known-name-as-subdomain": {
			title: "Das ist nicht {{subject}}",
			message:
				"Ein bekannter Name steht vor einer fremden Website. Nur das Ende des Namens zeigt, wer sie betreibt.",
		},
		"ip-disguised": {
			title: "Getarnte Adresse",
			message:
				"Dieser Link versteckt eine Zahlenadresse in einer für Menschen unlesbaren Form.",
		},
		"hidden-chars": {
			title: "Versteckte Zeichen",
			message:
				"Unsichtbare Zeichen können eine Adresse anders aussehen lassen. Quadrel zeigt sie zwischen ‹ und ›.",
		},
		backslash: {
			title: "Mehrdeutige Adresse",
			message:
				"Wegen eines umgekehrten Schrägstrichs führt dieser Link je nach App zu verschiedenen Websites.",
		},
		"app-download": {
			title: "Installiert Software",
			message:
				"Dieser Link lädt eine App oder ein Einstellungsprofil von außerhalb des Stores. Damit könnte jemand dein Handy übernehmen.",
		},
		"unsafe-scheme": {
			title: "Quadrel öffnet das nicht",
			message:
				"Ein „{{subject}}“-Link kann Befehle ausführen, Apps installieren oder auf Dateien deines Handys zugreifen.",
		},
		malformed: {
			title: "Fehlerhafte Adresse",
			message:
				"Sie ist nicht richtig geschrieben, ihr Ziel ist daher unklar. Quadrel öffnet sie nicht.",
		},
		"dial-code": {
			title: "Ein Befehl, keine Telefonnummer",
			message:
				"Nummern mit * oder # können Anrufe umleiten oder Einstellungen deines Handys ändern. Quadrel wählt sie nicht.",
		},
	},
};
