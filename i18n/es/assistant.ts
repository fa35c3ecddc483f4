import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Pregunta por tu biblioteca",
	empty_message:
		"Encuentra un contacto, escaneo, documento o código con lo que recuerdes.",
	examples: {
		trade: "¿Quién trabaja en un banco?",
		recent: "¿Qué escaneé esta semana?",
		count: "¿Cuántos contactos tengo?",
	},
	question: "Tu pregunta",
	placeholder: "Haz una pregunta",
	send: "Enviar",
	too_long:
		"Demasiado larga: {{length, number}} de {{max, number}} caracteres.",
	answering: "Buscando en tu biblioteca…",
	not_answered: "Esta pregunta quedó sin respuesta.",
	deleted_item: "Elemento eliminado",
	offline: "No tienes conexión. Conéctate para preguntar.",
	clear: "Vaciar chat",
	clear_title: "¿Vaciar este chat?",
	clear_message:
		"Se eliminarán las preguntas y respuestas. Tu biblioteca no cambia.",
};
