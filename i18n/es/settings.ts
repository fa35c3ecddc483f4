import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Ajustes",
	language: "Idioma",
	manage_subscription: "Gestionar suscripción",
	trial_until: "Prueba gratis hasta el {{date}}",
	active_until: "Activa hasta el {{date}}",
	consent: "Lectura de tarjetas y asistente",
	consent_on:
		"Se pueden enviar fotos de tarjetas, preguntas y resúmenes al servidor de Quadrel.",
	consent_off: "No se envía nada de tu biblioteca.",
	consent_title: "¿Enviar al servidor de Quadrel?",
	consent_message:
		"Para leer una tarjeta se envía su foto, sin la ubicación. Para responder se envían la pregunta y resúmenes breves de tus elementos más recientes, sin contraseñas. El servidor no guarda nada. Puedes desactivarlo en Ajustes.",
	consent_allow: "Permitir",
	not_a_backup_title: "Tu cuenta no es una copia de seguridad",
	not_a_backup_message:
		"Tu biblioteca se guarda en este teléfono, no en nuestro servidor. Expórtala para tener una copia.",
	export_all: "Exportar todo",
	exporting: "Preparando tu biblioteca…",
	sign_out: "Cerrar sesión",
};
