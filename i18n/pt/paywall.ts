import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "Todas as leituras\nem um só lugar",
	benefits: {
		scan: "Veja aonde um link leva antes de abrir",
		contact: "Cartões de visita viram contatos",
		document: "Papel vira um PDF nítido",
		code: "Crie seus próprios QR codes",
	},
	plans: "Planos",
	yearly: {
		name: "Anual",
		billed: "Cobrança anual",
		billed_after_trial: "Depois, cobrança anual",
		renewal: "Renova por {{price}} ao ano até você cancelar na loja.",
	},
	monthly: {
		name: "Mensal",
		billed: "Cobrança mensal",
		billed_after_trial: "Depois, cobrança mensal",
		renewal: "Renova por {{price}} ao mês até você cancelar na loja.",
	},
	days_free_one: "{{count, number}} dia grátis",
	days_free_many: "{{count, number}} de dias grátis",
	days_free_other: "{{count, number}} dias grátis",
	start_trial: "Iniciar teste grátis",
	subscribe: "Assinar",
	restore: "Restaurar",
	no_store_title: "Nenhuma loja conectada",
	no_store_message:
		"Não é possível assinar nesta versão. Se você recebeu acesso, toque em Restaurar.",
};
