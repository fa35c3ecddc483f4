import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Eliminar cuenta",
	intro:
		"Se eliminarán para siempre esta cuenta y todo lo que guarda en este teléfono.",
	apple_account: "Tu acceso con Apple",
	google_account: "Tu acceso con Google",
	subscription_title: "Tu suscripción no se cancela",
	subscription_message: "Cancélala en la tienda o seguirá renovándose.",
	what_stays:
		"Los contactos guardados en tu agenda y las imágenes guardadas en Fotos se conservan.",
	export_first: "Exportar todo antes",
	confirm_title: "¿Eliminar tu cuenta para siempre?",
	confirm_message:
		"Este teléfono tiene la única copia de tu biblioteca. No se puede deshacer.",
	confirm: "Eliminar para siempre",
	deleting: "Eliminando…",
	failed_title: "No se eliminó nada de este teléfono",
	unfinished_title:
		"Tu cuenta se eliminó, pero aún quedan datos en este teléfono",
	left_behind: {
		title: "Esta cuenta se eliminó",
		intro:
			"Se eliminó en otro dispositivo o en la web. La biblioteca de este teléfono es independiente y es la única copia. Expórtala o bórrala.",
		erase: "Borrar de este teléfono",
		confirm_title: "¿Borrar esta biblioteca para siempre?",
		confirm: "Borrar para siempre",
	},
};
