import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Résultat du scan",
	qr_code: "Code QR",
	saved: "Ajouté à l’historique",
	favourite: "Favori",
	opens: "Ouvre",
	full_content: "Contenu complet",
	show: "Afficher",
	hide: "Masquer",
	yes: "Oui",
	no_security: "Aucune",
	copy_password: "Copier le mot de passe",
	copy_iban: "Copier l’IBAN",
	deleted: "Scan supprimé",
	open: {
		link: "Ouvrir",
		app: "Ouvrir dans une autre app…",
		email: "Écrire un e-mail",
		call: "Appeler",
		sms: "Écrire un message",
		map: "Voir sur la carte",
	},
	open_anyway: "Ouvrir quand même…",
	confirm_danger: "Ouvrir quand même",
	ask_site: "Ouvrir {{site}}\u00a0?",
	ask_app: "Ouvrir dans une autre app\u00a0?",
	no_app: "Aucune app de ce téléphone n’a pu l’ouvrir.",
	levels: {
		caution: "Prudence",
		danger: "Danger",
	},
	subtypes: {
		app: "Lien d’app",
		mecard: "Fiche contact",
		matmsg: "E-mail",
		sms: "SMS",
		geo: "Position",
		otpauth: "Clé de double authentification",
		gs1: "Données produit",
		event: "Événement",
		epc: "Virement bancaire",
		upi: "Paiement UPI",
		pix: "Paiement Pix",
	},
	details: {
		network: "Réseau",
		password: "Mot de passe",
		security: "Sécurité",
		hidden: "Réseau masqué",
		identity: "Nom d’utilisateur",
		name: "Nom",
		company: "Entreprise",
		title: "Poste",
		phone: "Téléphone",
		fax: "Fax",
		email: "E-mail",
		address: "Adresse",
		website: "Site web",
		note: "Note",
		to: "À",
		cc: "Copie à",
		bcc: "Copie cachée à",
		subject: "Objet",
		message: "Message",
		number: "Numéro",
		extension: "Numéro de poste",
		tones: "Composé une fois en ligne",
		code: "Code produit",
		upc_a: "En UPC-A",
		gtin: "Numéro d’article (GTIN)",
		sscc: "Numéro de colis (SSCC)",
		batch: "Lot",
		serial: "Numéro de série",
		made: "Fabriqué le",
		packed: "Emballé le",
		best_before: "À consommer de préférence avant",
		expires: "Expire le",
		count: "Quantité",
		gs1_other: "Autre champ GS1",
		place: "Lieu",
		coordinates: "Coordonnées",
		event: "Événement",
		starts: "Début",
		ends: "Fin",
		time_zone: "Fuseau horaire",
		service: "Service",
		account: "Compte",
		secret: "Clé secrète",
		payee: "Bénéficiaire",
		iban: "IBAN",
		amount: "Montant",
	},
	reasons: {
		"not-https": {
			title: "Non chiffré",
			message:
				"Ce lien n’utilise pas https. Ne saisissez ni mot de passe ni numéro de carte.",
		},
		international: {
			title: "Lettres internationales",
			message:
				"Le nom se lit {{subject}}. Certaines lettres se ressemblent\u00a0: vérifiez que c’est bien le site attendu.",
		},
		"near-name": {
			title: "Proche de «\u00a0{{subject}}\u00a0»",
			message:
				"Ce nom s’écrit presque comme un nom connu. Vérifiez-le lettre par lettre.",
		},
		"ip-host": {
			title: "Un numéro à la place d’un nom",
			message:
				"Ce lien mène à une adresse en chiffres\u00a0: impossible de savoir qui est derrière.",
		},
		port: {
			title: "Connexion inhabituelle",
			message:
				"Ce lien utilise le port {{subject}}, une porte de service rare sur les sites publics.",
		},
		shortener: {
			title: "Lien raccourci",
			message:
				"Il redirige vers un site invisible d’ici. Vérifiez l’adresse une fois la page ouverte.",
		},
		"carries-link": {
			title: "Redirection possible",
			message: "Ce lien en contient un second, vers {{subject}}.",
		},
		"host-rewritten": {
			title: "Écriture inhabituelle",
			message:
				"Le nom du site contient des caractères spéciaux. Celui qui s’ouvrira est affiché en grand.",
		},
		"app-scheme": {
			title: "Ouvre une autre app",
			message:
				"Ceci ira à l’app qui gère les liens «\u00a0{{subject}}\u00a0». Quadrel ne peut pas savoir ce qu’elle fera.",
		},
		"open-wifi": {
			title: "Réseau non protégé",
			message:
				"Des personnes à proximité pourraient voir ce que vous envoyez sur ce réseau.",
		},
		"extra-recipients": {
			title: "D’autres reçoivent une copie",
			message: "Cet e-mail sera aussi envoyé à {{subject}}.",
		},
		lookalike: {
			title: "Nom imité",
			message:
				"Ce nom utilise des caractères qui en imitent d’autres, pour se faire passer pour un site de confiance.",
		},
		userinfo: {
			title: "Ce n’est pas {{subject}}",
			message: "Le texte avant le @ masque la vraie destination du lien.",
		},
		"userinfo-unnamed": {
			title: "Adresse trompeuse",
			message: "Le texte avant le @ masque la vraie destination du lien.",
		},
		"known-name-as-subdomain": {
			title: "Ce n’est pas {{subject}}",
			message:
				"Un nom connu est placé devant un autre site. Seule la fin du nom indique à qui il appartient.",
		},
		"ip-disguised": {
			title: "Adresse déguisée",
			message:
				"Ce lien cache une adresse en chiffres sous une forme illisible.",
		},
		"hidden-chars": {
			title: "Caractères cachés",
			message:
				"Des caractères invisibles peuvent faire passer une adresse pour une autre. Quadrel les affiche entre ‹ et ›.",
		},
		backslash: {
			title: "Adresse ambiguë",
			message:
				"À cause d’une barre oblique inversée, ce lien mène à des sites différents selon l’app.",
		},
		"app-download": {
			title: "Installe un logiciel",
			message:
				"Ce lien télécharge une app ou un profil de réglages hors de la boutique, qui pourrait prendre le contrôle de votre téléphone.",
		},
		"unsafe-scheme": {
			title: "Quadrel n’ouvrira pas ce lien",
			message:
				"Un lien «\u00a0{{subject}}\u00a0» peut exécuter des commandes, installer des apps ou accéder aux fichiers du téléphone.",
		},
		malformed: {
			title: "Adresse incorrecte",
			message:
				"Elle est mal écrite\u00a0: impossible de savoir où elle mène. Quadrel ne l’ouvrira pas.",
		},
		"dial-code": {
			title: "Une commande, pas un numéro",
			message:
				"Les numéros avec * ou # peuvent renvoyer vos appels ou modifier les réglages du téléphone. Quadrel ne le composera pas.",
		},
	},
};
