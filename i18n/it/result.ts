import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Risultato",
	qr_code: "Codice QR",
	saved: "Salvato in Cronologia",
	favourite: "Preferito",
	opens: "Apre",
	full_content: "Contenuto completo",
	show: "Mostra",
	hide: "Nascondi",
	yes: "Sì",
	no_security: "Nessuna",
	copy_password: "Copia password",
	copy_iban: "Copia IBAN",
	deleted: "Scansione eliminata",
	open: {
		link: "Apri",
		app: "Apri in un’altra app…",
		email: "Scrivi e-mail",
		call: "Chiama",
		sms: "Scrivi messaggio",
		map: "Mostra sulla mappa",
	},
	open_anyway: "Apri comunque…",
	confirm_danger: "Apri comunque",
	ask_site: "Aprire {{site}}?",
	ask_app: "Aprire in un’altra app?",
	no_app: "Nessuna app del telefono è riuscita ad aprirlo.",
	levels: {
		caution: "Attenzione",
		danger: "Pericolo",
	},
	subtypes: {
		app: "Link a un’app",
		mecard: "Contatto",
		matmsg: "E-mail",
		sms: "SMS",
		geo: "Posizione",
		otpauth: "Chiave di verifica in due passaggi",
		gs1: "Dati del prodotto",
		event: "Evento di calendario",
		epc: "Bonifico",
		upi: "Pagamento UPI",
		pix: "Pagamento Pix",
	},
	details: {
		network: "Rete",
		password: "Password",
		security: "Sicurezza",
		hidden: "Rete nascosta",
		identity: "Nome utente",
		name: "Nome",
		company: "Azienda",
		title: "Ruolo",
		phone: "Telefono",
		fax: "Fax",
		email: "E-mail",
		address: "Indirizzo",
		website: "Sito web",
		note: "Nota",
		to: "A",
		cc: "Copia a",
		bcc: "Copia nascosta a",
		subject: "Oggetto",
		message: "Messaggio",
		number: "Numero",
		extension: "Interno",
		tones: "Composto dopo la risposta",
		code: "Codice prodotto",
		upc_a: "Come UPC-A",
		gtin: "Numero articolo (GTIN)",
		sscc: "Numero spedizione (SSCC)",
		batch: "Lotto",
		serial: "Numero di serie",
		made: "Prodotto il",
		packed: "Confezionato il",
		best_before: "Preferibilmente entro",
		expires: "Scadenza",
		count: "Quantità",
		gs1_other: "Altro campo GS1",
		place: "Luogo",
		coordinates: "Coordinate",
		event: "Evento",
		starts: "Inizio",
		ends: "Fine",
		time_zone: "Fuso orario",
		service: "Servizio",
		account: "Account",
		secret: "Chiave segreta",
		payee: "Beneficiario",
		iban: "IBAN",
		amount: "Importo",
	},
	reasons: {
		"not-https": {
			title: "Non crittografato",
			message:
				"Questo link non usa https. Non inserire password o dati della carta.",
		},
		international: {
			title: "Lettere internazionali",
			message:
				"Il nome si legge {{subject}}. Alcune lettere somigliano ad altre: controlla che sia il sito che ti aspetti.",
		},
		"near-name": {
			title: "Simile a “{{subject}}”",
			message:
				"Questo nome è scritto quasi come uno molto noto. Controllalo lettera per lettera.",
		},
		"ip-host": {
			title: "Un numero al posto del nome",
			message:
				"Questo link porta a un indirizzo numerico, quindi non si sa chi lo gestisce.",
		},
		port: {
			title: "Connessione insolita",
			message:
				"Questo link usa la porta {{subject}}, un ingresso secondario che i siti pubblici usano di rado.",
		},
		shortener: {
			title: "Link abbreviato",
			message:
				"Rimanda a un sito che da qui non si vede. Controlla l’indirizzo quando si apre.",
		},
		"carries-link": {
			title: "Potrebbe portarti altrove",
			message: "Questo link ne contiene un altro, verso {{subject}}.",
		},
		"host-rewritten": {
			title: "Scritto in modo insolito",
			message:
				"Il nome del sito contiene caratteri speciali. Quello che si aprirà è mostrato in grande.",
		},
		"app-scheme": {
			title: "Apre un’altra app",
			message:
				"Andrà all’app che gestisce i link “{{subject}}”. Quadrel non può sapere cosa farà quell’app.",
		},
		"open-wifi": {
			title: "Rete non protetta",
			message:
				"Chi è nelle vicinanze potrebbe vedere ciò che invii su questa rete.",
		},
		"extra-recipients": {
			title: "Altri ricevono una copia",
			message: "Questa e-mail va anche a {{subject}}.",
		},
		lookalike: {
			title: "Nome contraffatto",
			message:
				"Questo nome usa caratteri che ne imitano altri: un trucco per sembrare un sito di cui ti fidi.",
		},
		userinfo: {
			title: "Questo non è {{subject}}",
			message: "Il testo prima della @ nasconde dove porta davvero il link.",
		},
		"userinfo-unnamed": {
			title: "Indirizzo ingannevole",
			message: "Il testo prima della @ nasconde dove porta davvero il link.",
		},
		"known-name-as-subdomain": {
			title: "Questo non è {{subject}}",
			message:
				"Un nome noto è messo davanti a un sito diverso. Solo la fine del nome dice chi lo gestisce.",
		},
		"ip-disguised": {
			title: "Indirizzo camuffato",
			message:
				"Questo link nasconde un indirizzo numerico scrivendolo in forma illeggibile.",
		},
		"hidden-chars": {
			title: "Caratteri nascosti",
			message:
				"I caratteri invisibili possono far sembrare un indirizzo diverso. Quadrel li mostra tra ‹ e ›.",
		},
		backslash: {
			title: "Indirizzo ambiguo",
			message:
				"Per via di una barra rovesciata, questo link porta a siti diversi a seconda dell’app.",
		},
		"app-download": {
			title: "Installa software",
			message:
				"Questo link scarica un’app o un profilo di impostazioni fuori dallo store. Potrebbe prendere il controllo del telefono.",
		},
		"unsafe-scheme": {
			title: "Quadrel non lo aprirà",
			message:
				"Un link “{{subject}}” può eseguire comandi, installare app o accedere ai file del telefono.",
		},
		malformed: {
			title: "Indirizzo non valido",
			message:
				"Non è scritto correttamente, quindi non si sa dove porti. Quadrel non lo aprirà.",
		},
		"dial-code": {
			title: "Un comando, non un numero",
			message:
				"I numeri con * o # possono deviare le chiamate o cambiare le impostazioni del telefono. Quadrel non lo comporrà.",
		},
	},
};
