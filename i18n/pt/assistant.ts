import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "Pergunte sobre sua biblioteca",
	empty_message:
		"Encontre um contato, leitura, documento ou código pelo que você lembra.",
	examples: {
		trade: "Quem trabalha em um banco?",
		recent: "O que escaneei esta semana?",
		count: "Quantos contatos eu tenho?",
	},
	question: "Sua pergunta",
	placeholder: "Faça uma pergunta",
	send: "Enviar",
	too_long: "Muito longa: {{length, number}} de {{max, number}} caracteres.",
	answering: "Buscando na sua biblioteca…",
	not_answered: "Esta pergunta não foi respondida.",
	deleted_item: "Item excluído",
	offline: "Você está offline. Conecte-se para perguntar.",
	clear: "Limpar conversa",
	clear_title: "Limpar esta conversa?",
	clear_message:
		"As perguntas e respostas serão excluídas. Sua biblioteca não muda.",
};
