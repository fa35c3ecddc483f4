import type { Section } from "../translated";

export const designer: Section<"designer"> = {
	choose_type: "¿Qué contendrá tu código QR?",
	purposes: {
		url: "Abre un sitio web",
		text: "Muestra un mensaje",
		wifi: "Conecta a una red",
		vcard: "Añade un contacto",
		email: "Redacta un correo",
		phone: "Llama a un número",
	},
	fields: {
		url: "Dirección web",
		text: "Texto",
		ssid: "Nombre de la red (SSID)",
		password: "Contraseña",
		security: "Seguridad",
		address: "Correo electrónico",
		subject: "Asunto",
		body: "Mensaje",
		number: "Número de teléfono",
	},
	no_security: "Ninguna",
	faults: {
		url: "Introduce una dirección web, como example.com.",
		text: "Escribe un texto.",
		ssid: "Introduce el nombre de la red.",
		password: "Introduce la contraseña o elige Ninguna en Seguridad.",
	},
	length: "{{used, number}} de {{max, number}} caracteres",
	too_long:
		"Un código admite hasta {{max, number}} caracteres y esto ocupa {{used, number}}. Acórtalo.",
	too_many_bytes:
		"No cabe en un código, porque algunas letras y emojis ocupan más que otros. Acórtalo.",
	too_long_for_logo:
		"Es demasiado largo para un código con logo. Quita el logo o acorta el contenido.",
	next: "Siguiente",
	style: "Estilo",
	picture: "Código QR",
	foreground: "Primer plano",
	background: "Fondo",
	pick_foreground: "Elegir el color del primer plano",
	pick_background: "Elegir el color de fondo",
	hue: "Tono",
	shade: "Intensidad",
	bad_colour: "Introduce un color como {{example}}.",
	dots: "Puntos",
	eyes: "Esquinas",
	shapes: {
		square: "Cuadrado",
		rounded: "Curvo",
		dots: "Puntos",
		circle: "Círculo",
	},
	add_logo: "Añadir logo",
	change_logo: "Cambiar logo",
	remove_logo: "Quitar logo",
	test_scan: {
		running: "Probando la lectura…",
		passed: "Se lee correctamente",
		failed:
			"La prueba de lectura falló. Usa colores más intensos o formas cuadradas.",
		unavailable: "No se pudo probar la lectura",
	},
	contrast: "contraste {{ratio}}",
	low_contrast:
		"El contraste es {{ratio}} y los lectores necesitan al menos {{min}}. Elige colores más distintos.",
	inverted: "Algunos lectores no leen un código claro sobre fondo oscuro.",
	save_to_photos: "Guardar en Fotos",
	saved_to_photos: "Guardado en Fotos",
	photos_denied:
		"Quadrel no tiene permiso para guardar en tus fotos. Aún puedes compartir el código.",
	delete_title: "¿Eliminar este código?",
	delete_message: "Las copias compartidas o impresas seguirán funcionando.",
};
