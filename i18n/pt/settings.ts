import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Ajustes",
	language: "Idioma",
	manage_subscription: "Gerenciar assinatura",
	trial_until: "Teste grátis até {{date}}",
	active_until: "Ativa até {{date}}",
	consent: "Leitura de cartões e assistente",
	consent_on:
		"Fotos de cartões, perguntas e resumos de itens podem ser enviados ao servidor do Quadrel.",
	consent_off: "Nada da sua biblioteca é enviado.",
	consent_title: "Enviar ao servidor do Quadrel?",
	consent_message:
		"Para ler um cartão, a foto é enviada, sem a localização. Para responder, são enviados a pergunta e resumos curtos dos seus itens mais recentes, sem senhas. O servidor não guarda nada. Você pode desativar isso nos Ajustes.",
	consent_allow: "Permitir",
	not_a_backup_title: "Sua conta não é um backup",
	not_a_backup_message:
		"Sua biblioteca fica neste celular, não no nosso servidor. Exporte-a para guardar uma cópia.",
	export_all: "Exportar tudo",
	exporting: "Preparando sua biblioteca…",
	sign_out: "Sair",
};
