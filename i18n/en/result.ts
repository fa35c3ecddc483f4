export const result = {
	title: "Scan result",
	qr_code: "QR code",
	saved: "Saved to History",
	favourite: "Favourite",
	opens: "Opens",
	full_content: "Full content",
	show: "Show",
	hide: "Hide",
	yes: "Yes",
	no_security: "None",
	copy_password: "Copy password",
	copy_iban: "Copy IBAN",
	deleted: "Scan deleted",
	open: {
		link: "Open",
		app: "Open in another app…",
		email: "Write email",
		call: "Call",
		sms: "Write message",
		map: "Show on map",
	},
	open_anyway: "Open anyway…",
	confirm_danger: "Open anyway",
	ask_site: "Open {{site}}?",
	ask_app: "Open this in another app?",
	no_app: "No app on this phone opened it.",
	levels: {
		caution: "Caution",
		danger: "Danger",
	},
	subtypes: {
		app: "App link",
		mecard: "Contact card",
		matmsg: "Email",
		sms: "Text message",
		geo: "Location",
		otpauth: "Two-step sign-in key",
		gs1: "Product data",
		event: "Calendar event",
		epc: "Bank transfer",
		upi: "UPI payment",
		pix: "Pix payment",
	},
	details: {
		network: "Network",
		password: "Password",
		security: "Security",
		hidden: "Hidden network",
		identity: "User name",
		name: "Name",
		company: "Company",
		title: "Job title",
		phone: "Phone",
		fax: "Fax",
		email: "Email",
		address: "Address",
		website: "Website",
		note: "Note",
		to: "To",
		cc: "Copy to",
		bcc: "Hidden copy to",
		subject: "Subject",
		message: "Message",
		number: "Number",
		extension: "Extension",
		tones: "Dialled once connected",
		code: "Product code",
		upc_a: "As UPC-A",
		gtin: "Product number (GTIN)",
		sscc: "Shipment number (SSCC)",
		batch: "Batch",
		serial: "Serial number",
		made: "Made on",
		packed: "Packed on",
		best_before: "Best before",
		expires: "Expires",
		count: "Quantity",
		gs1_other: "Other GS1 field",
		place: "Place",
		coordinates: "Coordinates",
		event: "Event",
		starts: "Starts",
		ends: "Ends",
		time_zone: "Time zone",
		service: "Service",
		account: "Account",
		secret: "Secret key",
		payee: "Payee",
		iban: "IBAN",
		amount: "Amount",
	},
	reasons: {
		"not-https": {
			title: "Not encrypted",
			message:
				"This link doesn’t use https. Don’t enter passwords or card details.",
		},
		international: {
			title: "International letters",
			message:
				"The name reads {{subject}}. Some letters look like others, so check that it’s the site you expect.",
		},
		"near-name": {
			title: "Close to “{{subject}}”",
			message:
				"This name is spelled almost like a well-known one. Check it letter by letter.",
		},
		"ip-host": {
			title: "A number instead of a name",
			message:
				"This link goes to a numeric address, so you can’t tell who runs it.",
		},
		port: {
			title: "Unusual connection",
			message:
				"This link uses port {{subject}}, a side door that public sites rarely use.",
		},
		shortener: {
			title: "Shortened link",
			message:
				"It forwards to a site that can’t be seen from here. Check the address once it opens.",
		},
		"carries-link": {
			title: "May send you on",
			message: "This link holds a second one, to {{subject}}.",
		},
		"host-rewritten": {
			title: "Written in an unusual way",
			message:
				"The site’s name is spelled with special characters. The one that opens is shown in large type.",
		},
		"app-scheme": {
			title: "Opens another app",
			message:
				"This goes to whichever app handles “{{subject}}” links. Quadrel can’t tell what that app will do.",
		},
		"open-wifi": {
			title: "Unprotected network",
			message:
				"People nearby may be able to see what you send over this network.",
		},
		"extra-recipients": {
			title: "Others get a copy",
			message: "This email also goes to {{subject}}.",
		},
		lookalike: {
			title: "Lookalike name",
			message:
				"This name uses characters that imitate others, a trick to pass for a site you trust.",
		},
		userinfo: {
			title: "This is not {{subject}}",
			message: "The text before the @ hides where the link really goes.",
		},
		"userinfo-unnamed": {
			title: "Misleading address",
			message: "The text before the @ hides where the link really goes.",
		},
		"known-name-as-subdomain": {
			title: "This is not {{subject}}",
			message:
				"A well-known name is placed in front of a different site. Only the end of the name says who runs it.",
		},
		"ip-disguised": {
			title: "Disguised address",
			message:
				"This link hides a numeric address by writing it in a form that people can’t read.",
		},
		"hidden-chars": {
			title: "Hidden characters",
			message:
				"Invisible characters can make an address look like something else. Quadrel shows them between ‹ and ›.",
		},
		backslash: {
			title: "Confusing address",
			message:
				"A backslash makes different apps read this link as different sites.",
		},
		"app-download": {
			title: "Installs software",
			message:
				"This link downloads an app or a settings profile from outside the store. It could take control of your phone.",
		},
		"unsafe-scheme": {
			title: "Quadrel won’t open this",
			message:
				"A “{{subject}}” link can run commands, install apps or reach files on your phone.",
		},
		malformed: {
			title: "Broken address",
			message:
				"It isn’t written correctly, so there’s no telling where it leads. Quadrel won’t open it.",
		},
		"dial-code": {
			title: "A command, not a phone number",
			message:
				"Numbers with * or # can forward your calls or change your phone’s settings. Quadrel won’t dial it.",
		},
	},
};
