import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Buscar",
	clear_search: "Borrar búsqueda",
	segments: {
		scan: "Historial",
		contact: "Contactos",
		document: "Documentos",
		code: "Códigos",
		collection: "Colecciones",
	},
	today: "Hoy",
	yesterday: "Ayer",
	filters: "Filtros",
	type: "Tipo",
	all_types: "Todos",
	date: "Fecha",
	periods: {
		any: "Cualquier fecha",
		today: "Hoy",
		week: "Últimos 7 días",
		month: "Últimos 30 días",
		year: "Últimos 12 meses",
	},
	favourites_only: "Solo favoritos",
	no_matches_title: "Sin resultados",
	no_matches_message: "Prueba con menos palabras u otros filtros.",
	show_everything: "Mostrar todo",
	empty: {
		scan: {
			title: "Aún no hay escaneos",
			message: "Aquí se guarda cada código que escaneas.",
			action: "Escanear un código",
		},
		contact: {
			title: "Aún no hay contactos",
			message:
				"Fotografía una tarjeta de visita y se convertirá en un contacto.",
			action: "Escanear una tarjeta",
		},
		document: {
			title: "Aún no hay documentos",
			message: "Convierte el papel en un PDF nítido.",
			action: "Escanear un documento",
		},
		code: {
			title: "Aún no hay códigos",
			message:
				"Diseña un código QR para un enlace, tu Wi-Fi o tus datos de contacto.",
			action: "Crear un código",
		},
	},
};
