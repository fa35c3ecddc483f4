import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request: "El servidor no lo aceptó. Revísalo e inténtalo de nuevo.",
	code_invalid: "El código es incorrecto o ha caducado.",
	sign_in_failed: "No se pudo iniciar sesión. Inténtalo de nuevo.",
	method_unavailable: "Este método de acceso no está disponible ahora.",
	proof_invalid: "No se pudo confirmar el recibo de la tienda.",
	unauthorized: "Vuelve a iniciar sesión.",
	account_deleted: "Esta cuenta se ha eliminado.",
	subscription_required: "Necesitas una suscripción activa.",
	not_found: "El servidor no ofrece esta función.",
	too_large: "Es demasiado grande para enviarlo.",
	not_an_image: "Ese archivo no es una imagen legible.",
	rate_limited: "Demasiados intentos. Espera un rato e inténtalo de nuevo.",
	internal: "El servidor tuvo un problema. Inténtalo de nuevo.",
	ai_failed: "El servidor no pudo dar una respuesta.",
	mail_failed:
		"No se pudo enviar el correo. Revisa la dirección e inténtalo de nuevo.",
	busy: "El servidor está ocupado. Inténtalo en un momento.",
	store_unavailable: "Ahora no se puede conectar con la tienda.",
	unavailable: "El servidor no está disponible. Inténtalo en un momento.",
	unreachable: "No se puede conectar con el servidor. Revisa tu conexión.",
	timeout: "Tardó demasiado. Inténtalo de nuevo.",
	invalid_reply:
		"No se entendió la respuesta del servidor. Si esta red Wi-Fi tiene página de acceso, entra primero en ella.",
	storage_full:
		"El almacenamiento del teléfono está lleno. Libera espacio e inténtalo de nuevo.",
	archive_too_large:
		"Tu biblioteca supera los 3,8 GB y no cabe en un zip. Comparte y elimina los documentos más grandes e inténtalo de nuevo.",
	document_full:
		"Un documento admite hasta 50 páginas. Guarda este y empieza otro.",
	library_closed: "Esta cuenta ya no está abierta en este teléfono.",
	purchase_failed: "La compra no se completó.",
	nothing_to_restore: "No se encontró ninguna suscripción activa.",
	unknown: "No funcionó. Inténtalo de nuevo.",
};
