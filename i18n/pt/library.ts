import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "Buscar",
	clear_search: "Limpar busca",
	segments: {
		scan: "Histórico",
		contact: "Contatos",
		document: "Documentos",
		code: "Códigos",
		collection: "Coleções",
	},
	today: "Hoje",
	yesterday: "Ontem",
	filters: "Filtros",
	type: "Tipo",
	all_types: "Todos",
	date: "Data",
	periods: {
		any: "Qualquer data",
		today: "Hoje",
		week: "Últimos 7 dias",
		month: "Últimos 30 dias",
		year: "Últimos 12 meses",
	},
	favourites_only: "Só favoritos",
	no_matches_title: "Nenhum resultado",
	no_matches_message: "Tente menos palavras ou outros filtros.",
	show_everything: "Mostrar tudo",
	empty: {
		scan: {
			title: "Nenhuma leitura ainda",
			message: "Todo código que você escaneia fica aqui.",
			action: "Escanear um código",
		},
		contact: {
			title: "Nenhum contato ainda",
			message: "Fotografe um cartão de visita e ele vira um contato.",
			action: "Escanear um cartão",
		},
		document: {
			title: "Nenhum documento ainda",
			message: "Transforme papel em um PDF nítido.",
			action: "Escanear um documento",
		},
		code: {
			title: "Nenhum código ainda",
			message: "Crie um QR code para um link, seu Wi-Fi ou seu contato.",
			action: "Criar um código",
		},
	},
};
