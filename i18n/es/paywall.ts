import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Todo lo que escaneas,\nen un solo lugar",
	benefits: {
		scan: "Mira adónde lleva un enlace antes de abrirlo",
		contact: "Convierte tarjetas en contactos",
		document: "Convierte papel en un PDF nítido",
		code: "Diseña tus propios códigos QR",
	},
	plans: "Planes",
	yearly: {
		name: "Anual",
		billed: "Se cobra cada año",
		billed_after_trial: "Después se cobra cada año",
		renewal: "Se renueva por {{price}} al año hasta que canceles en la tienda.",
	},
	monthly: {
		name: "Mensual",
		billed: "Se cobra cada mes",
		billed_after_trial: "Después se cobra cada mes",
		renewal: "Se renueva por {{price}} al mes hasta que canceles en la tienda.",
	},
	days_free_one: "{{count, number}} día gratis",
	days_free_many: "{{count, number}} de días gratis",
	days_free_other: "{{count, number}} días gratis",
	start_trial: "Iniciar prueba gratis",
	subscribe: "Suscribirse",
	restore: "Restaurar",
	no_store_title: "No hay ninguna tienda conectada",
	no_store_message:
		"En esta versión no se pueden comprar suscripciones. Si te han dado acceso, toca Restaurar.",
};
