import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Resultado",
	qr_code: "Código QR",
	saved: "Guardado en el historial",
	favourite: "Favorito",
	opens: "Abre",
	full_content: "Contenido completo",
	show: "Mostrar",
	hide: "Ocultar",
	yes: "Sí",
	no_security: "Ninguna",
	copy_password: "Copiar contraseña",
	copy_iban: "Copiar IBAN",
	deleted: "Escaneo eliminado",
	open: {
		link: "Abrir",
		app: "Abrir en otra app…",
		email: "Escribir correo",
		call: "Llamar",
		sms: "Escribir mensaje",
		map: "Ver en el mapa",
	},
	open_anyway: "Abrir de todos modos…",
	confirm_danger: "Abrir de todos modos",
	ask_site: "¿Abrir {{site}}?",
	ask_app: "¿Abrir en otra app?",
	no_app: "Ninguna app de este teléfono pudo abrirlo.",
	levels: {
		caution: "Precaución",
		danger: "Peligro",
	},
	subtypes: {
		app: "Enlace de app",
		mecard: "Contacto",
		matmsg: "Correo",
		sms: "Mensaje de texto",
		geo: "Ubicación",
		otpauth: "Clave de acceso en dos pasos",
		gs1: "Datos del producto",
		event: "Evento de calendario",
		epc: "Transferencia",
		upi: "Pago UPI",
		pix: "Pago Pix",
	},
	details: {
		network: "Red",
		password: "Contraseña",
		security: "Seguridad",
		hidden: "Red oculta",
		identity: "Usuario",
		name: "Nombre",
		company: "Empresa",
		title: "Cargo",
		phone: "Teléfono",
		fax: "Fax",
		email: "Correo",
		address: "Dirección",
		website: "Sitio web",
		note: "Nota",
		to: "Para",
		cc: "Copia a",
		bcc: "Copia oculta a",
		subject: "Asunto",
		message: "Mensaje",
		number: "Número",
		extension: "Extensión",
		tones: "Se marca al conectar",
		code: "Código de producto",
		upc_a: "Como UPC-A",
		gtin: "Número de producto (GTIN)",
		sscc: "Número de envío (SSCC)",
		batch: "Lote",
		serial: "Número de serie",
		made: "Fabricado el",
		packed: "Envasado el",
		best_before: "Consumo preferente",
		expires: "Caduca",
		count: "Cantidad",
		gs1_other: "Otro campo GS1",
		place: "Lugar",
		coordinates: "Coordenadas",
		event: "Evento",
		starts: "Empieza",
		ends: "Termina",
		time_zone: "Zona horaria",
		service: "Servicio",
		account: "Cuenta",
		secret: "Clave secreta",
		payee: "Beneficiario",
		iban: "IBAN",
		amount: "Importe",
	},
	reasons: {
		"not-https": {
			title: "Sin cifrar",
			message:
				"Este enlace no usa https. No introduzcas contraseñas ni datos de tarjetas.",
		},
		international: {
			title: "Letras internacionales",
			message:
				"El nombre se lee {{subject}}. Algunas letras se parecen a otras: comprueba que sea el sitio que esperas.",
		},
		"near-name": {
			title: "Se parece a «{{subject}}»",
			message:
				"Este nombre se escribe casi igual que uno conocido. Revísalo letra por letra.",
		},
		"ip-host": {
			title: "Un número en vez de un nombre",
			message:
				"Este enlace lleva a una dirección numérica, así que no se sabe quién está detrás.",
		},
		port: {
			title: "Conexión inusual",
			message:
				"Este enlace usa el puerto {{subject}}, una puerta lateral poco común en sitios públicos.",
		},
		shortener: {
			title: "Enlace acortado",
			message:
				"Redirige a un sitio que no se ve desde aquí. Revisa la dirección cuando se abra.",
		},
		"carries-link": {
			title: "Puede redirigirte",
			message: "Este enlace contiene otro que lleva a {{subject}}.",
		},
		"host-rewritten": {
			title: "Escrito de forma inusual",
			message:
				"El nombre del sitio lleva caracteres especiales. El que se abrirá aparece en letra grande.",
		},
		"app-scheme": {
			title: "Abre otra app",
			message:
				"Irá a la app que abra los enlaces «{{subject}}». Quadrel no puede saber qué hará esa app.",
		},
		"open-wifi": {
			title: "Red sin protección",
			message: "Quien esté cerca podría ver lo que envías por esta red.",
		},
		"extra-recipients": {
			title: "Otros reciben una copia",
			message: "Este correo también se envía a {{subject}}.",
		},
		lookalike: {
			title: "Nombre imitado",
			message:
				"Este nombre usa caracteres que imitan a otros, un truco para hacerse pasar por un sitio en el que confías.",
		},
		userinfo: {
			title: "Esto no es {{subject}}",
			message:
				"El texto antes de la @ oculta adónde lleva realmente el enlace.",
		},
		"userinfo-unnamed": {
			title: "Dirección engañosa",
			message:
				"El texto antes de la @ oculta adónde lleva realmente el enlace.",
		},
		"known-name-as-subdomain": {
			title: "Esto no es {{subject}}",
			message:
				"Hay un nombre conocido delante de un sitio distinto. Solo el final del nombre indica de quién es.",
		},
		"ip-disguised": {
			title: "Dirección disfrazada",
			message:
				"Este enlace oculta una dirección numérica escribiéndola de forma ilegible.",
		},
		"hidden-chars": {
			title: "Caracteres ocultos",
			message:
				"Los caracteres invisibles pueden hacer que una dirección parezca otra. Quadrel los muestra entre ‹ y ›.",
		},
		backslash: {
			title: "Dirección confusa",
			message:
				"Una barra invertida hace que este enlace lleve a sitios distintos según la app.",
		},
		"app-download": {
			title: "Instala software",
			message:
				"Este enlace descarga una app o un perfil de ajustes de fuera de la tienda. Podría tomar el control de tu teléfono.",
		},
		"unsafe-scheme": {
			title: "Quadrel no abrirá esto",
			message:
				"Un enlace «{{subject}}» puede ejecutar órdenes, instalar apps o acceder a archivos de tu teléfono.",
		},
		malformed: {
			title: "Dirección defectuosa",
			message:
				"Está mal escrita y no se sabe adónde lleva. Quadrel no la abrirá.",
		},
		"dial-code": {
			title: "Una orden, no un teléfono",
			message:
				"Los números con * o # pueden desviar tus llamadas o cambiar ajustes del teléfono. Quadrel no lo marcará.",
		},
	},
};
