import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Encuadra la tarjeta",
	review: "Revisar tarjeta",
	photo: "Foto de la tarjeta de visita",
	reading: "Leyendo la tarjeta… Puedes salir: se rellenará sola.",
	offline:
		"No tienes conexión. La tarjeta está guardada y se leerá cuando te conectes.",
	failed: "No se pudo leer la tarjeta. Reinténtalo o escribe los datos.",
	not_sent:
		"Esta tarjeta no ha salido de tu teléfono. Escribe los datos o pide que se lea.",
	read: "Leer la tarjeta",
	unread: "Tarjeta sin leer",
	waiting: "Pendiente de lectura",
	needs_details: "Faltan los datos",
};
