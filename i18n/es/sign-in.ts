import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Elige tu idioma",
	tagline:
		"Códigos, tarjetas y papel.\nMíralo primero, guárdalo en tu teléfono.",
	with_apple: "Continuar con Apple",
	with_google: "Continuar con Google",
	with_email: "Continuar con correo",
	email_intro:
		"Te enviaremos un código de acceso por correo. No hace falta contraseña.",
	email_label: "Correo electrónico",
	email_invalid: "Introduce una dirección como nombre@example.com.",
	send_code: "Enviar código",
	code_title: "Revisa tu correo",
	code_intro:
		"Enviamos un código de seis dígitos a {{email}}. Es válido durante diez minutos.",
	code_label: "Código de acceso",
	code_incomplete: "Introduce los seis dígitos del correo.",
	sign_in: "Iniciar sesión",
	resend_code: "Enviar otro código",
	code_resent: "Hay un código nuevo en camino.",
	terms: "Condiciones",
	privacy: "Privacidad",
	notices: {
		session_ended:
			"Se cerró tu sesión. Vuelve a iniciarla: tu biblioteca sigue en este teléfono.",
		account_deleted:
			"Tu cuenta y sus datos se eliminaron. La suscripción se cancela aparte, en la tienda.",
		library_erased:
			"La biblioteca de la cuenta eliminada se borró de este teléfono.",
	},
};
