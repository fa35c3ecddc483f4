import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Scanresultaat",
	qr_code: "QR-code",
	saved: "Bewaard in Geschiedenis",
	favourite: "Favoriet",
	opens: "Opent",
	full_content: "Volledige inhoud",
	show: "Tonen",
	hide: "Verbergen",
	yes: "Ja",
	no_security: "Geen",
	copy_password: "Wachtwoord kopiëren",
	copy_iban: "IBAN kopiëren",
	deleted: "Scan verwijderd",
	open: {
		link: "Openen",
		app: "Openen in andere app…",
		email: "E-mail schrijven",
		call: "Bellen",
		sms: "Bericht schrijven",
		map: "Op kaart tonen",
	},
	open_anyway: "Toch openen…",
	confirm_danger: "Toch openen",
	ask_site: "{{site}} openen?",
	ask_app: "In een andere app openen?",
	no_app: "Geen enkele app op deze telefoon kon dit openen.",
	levels: {
		caution: "Let op",
		danger: "Gevaar",
	},
	subtypes: {
		app: "App-link",
		mecard: "Contactkaart",
		matmsg: "E-mail",
		sms: "Sms",
		geo: "Locatie",
		otpauth: "Sleutel voor inloggen in twee stappen",
		gs1: "Productgegevens",
		event: "Afspraak",
		epc: "Overschrijving",
		upi: "UPI-betaling",
		pix: "Pix-betaling",
	},
	details: {
		network: "Netwerk",
		password: "Wachtwoord",
		security: "Beveiliging",
		hidden: "Verborgen netwerk",
		identity: "Gebruikersnaam",
		name: "Naam",
		company: "Bedrijf",
		title: "Functie",
		phone: "Telefoon",
		fax: "Fax",
		email: "E-mail",
		address: "Adres",
		website: "Website",
		note: "Notitie",
		to: "Aan",
		cc: "Kopie aan",
		bcc: "Verborgen kopie aan",
		subject: "Onderwerp",
		message: "Bericht",
		number: "Nummer",
		extension: "Toestel",
		tones: "Gekozen na verbinden",
		code: "Productcode",
		upc_a: "Als UPC-A",
		gtin: "Artikelnummer (GTIN)",
		sscc: "Zendingsnummer (SSCC)",
		batch: "Partij",
		serial: "Serienummer",
		made: "Gemaakt op",
		packed: "Verpakt op",
		best_before: "Ten minste houdbaar tot",
		expires: "Vervalt op",
		count: "Aantal",
		gs1_other: "Ander GS1-veld",
		place: "Plaats",
		coordinates: "Coördinaten",
		event: "Afspraak",
		starts: "Begin",
		ends: "Einde",
		time_zone: "Tijdzone",
		service: "Dienst",
		account: "Account",
		secret: "Geheime sleutel",
		payee: "Begunstigde",
		iban: "IBAN",
		amount: "Bedrag",
	},
	reasons: {
		"not-https": {
			title: "Niet versleuteld",
			message:
				"Deze link gebruikt geen https. Voer geen wachtwoorden of kaartgegevens in.",
		},
		international: {
			title: "Internationale letters",
			message:
				"De naam luidt {{subject}}. Sommige letters lijken op andere, dus controleer of dit de site is die je verwacht.",
		},
		"near-name": {
			title: "Lijkt op “{{subject}}”",
			message:
				"Deze naam is bijna zo gespeld als een bekende naam. Controleer hem letter voor letter.",
		},
		"ip-host": {
			title: "Een nummer in plaats van een naam",
			message:
				"Deze link gaat naar een cijferadres, dus je ziet niet wie erachter zit.",
		},
		port: {
			title: "Ongebruikelijke verbinding",
			message:
				"Deze link gebruikt poort {{subject}}, een zijdeur die openbare sites zelden gebruiken.",
		},
		shortener: {
			title: "Verkorte link",
			message:
				"Hij stuurt door naar een site die hier niet te zien is. Controleer het adres na het openen.",
		},
		"carries-link": {
			title: "Stuurt je mogelijk door",
			message: "In deze link zit een tweede link, naar {{subject}}.",
		},
		"host-rewritten": {
			title: "Ongebruikelijk geschreven",
			message:
				"De sitenaam bevat speciale tekens. De site die opent, staat in grote letters.",
		},
		"app-scheme": {
			title: "Opent een andere app",
			message:
				"Dit gaat naar de app die “{{subject}}”-links opent. Quadrel weet niet wat die app gaat doen.",
		},
		"open-wifi": {
			title: "Onbeveiligd netwerk",
			message:
				"Mensen in de buurt kunnen mogelijk zien wat je via dit netwerk verstuurt.",
		},
		"extra-recipients": {
			title: "Anderen krijgen een kopie",
			message: "Deze e-mail gaat ook naar {{subject}}.",
		},
		lookalike: {
			title: "Nagemaakte naam",
			message:
				"Deze naam gebruikt tekens die andere nabootsen: een truc om door te gaan voor een site die je vertrouwt.",
		},
		userinfo: {
			title: "Dit is niet {{subject}}",
			message: "De tekst vóór de @ verbergt waar de link echt heen gaat.",
		},
		"userinfo-unnamed": {
			title: "Misleidend adres",
			message: "De tekst vóór de @ verbergt waar de link echt heen gaat.",
		},
		"known-name-as-subdomain": {
			title: "Dit is niet {{subject}}",
			message:
				"Er staat een bekende naam vóór een andere site. Alleen het einde van de naam zegt van wie die is.",
		},
		"ip-disguised": {
			title: "Vermomd adres",
			message:
				"Deze link verbergt een cijferadres in een vorm die mensen niet kunnen lezen.",
		},
		"hidden-chars": {
			title: "Verborgen tekens",
			message:
				"Onzichtbare tekens kunnen een adres op iets anders laten lijken. Quadrel toont ze tussen ‹ en ›.",
		},
		backslash: {
			title: "Verwarrend adres",
			message:
				"Door een omgekeerde schuine streep kan deze link per app naar een andere site gaan.",
		},
		"app-download": {
			title: "Installeert software",
			message:
				"Deze link downloadt een app of instellingenprofiel van buiten de store. Daarmee kan je telefoon worden overgenomen.",
		},
		"unsafe-scheme": {
			title: "Quadrel opent dit niet",
			message:
				"Een “{{subject}}”-link kan opdrachten uitvoeren, apps installeren of bij bestanden op je telefoon komen.",
		},
		malformed: {
			title: "Ongeldig adres",
			message:
				"Het is niet goed geschreven, dus de bestemming is onduidelijk. Quadrel opent het niet.",
		},
		"dial-code": {
			title: "Een opdracht, geen telefoonnummer",
			message:
				"Nummers met * of # kunnen je oproepen doorschakelen of je instellingen wijzigen. Quadrel belt dit niet.",
		},
	},
};
