import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request: "O servidor não aceitou o pedido. Confira e tente de novo.",
	code_invalid: "O código está errado ou expirou.",
	sign_in_failed: "Não foi possível entrar. Tente de novo.",
	method_unavailable: "Esta forma de entrar não está disponível agora.",
	proof_invalid: "Não foi possível confirmar o recibo da loja.",
	unauthorized: "Entre novamente.",
	account_deleted: "Esta conta foi excluída.",
	subscription_required: "É preciso ter uma assinatura ativa.",
	not_found: "O servidor não oferece este recurso.",
	too_large: "É grande demais para enviar.",
	not_an_image: "Este arquivo não é uma imagem legível.",
	rate_limited: "Muitas tentativas. Aguarde um pouco e tente de novo.",
	internal: "O servidor teve um problema. Tente de novo.",
	ai_failed: "O servidor não conseguiu responder.",
	mail_failed:
		"Não foi possível enviar o e-mail. Confira o endereço e tente de novo.",
	busy: "O servidor está ocupado. Tente em instantes.",
	store_unavailable: "Não é possível acessar a loja agora.",
	unavailable: "O servidor está indisponível. Tente em instantes.",
	unreachable: "Não é possível acessar o servidor. Confira sua conexão.",
	timeout: "Demorou demais. Tente de novo.",
	invalid_reply:
		"A resposta do servidor não fez sentido. Se este Wi-Fi tem página de login, entre nela primeiro.",
	storage_full:
		"O armazenamento do celular está cheio. Libere espaço e tente de novo.",
	archive_too_large:
		"Sua biblioteca passa de 3,8 GB e não cabe em um zip. Compartilhe e exclua os maiores documentos e tente de novo.",
	document_full:
		"Um documento comporta até 50 páginas. Salve este e comece outro.",
	library_closed: "Esta conta não está mais aberta neste celular.",
	purchase_failed: "A compra não foi concluída.",
	nothing_to_restore: "Nenhuma assinatura ativa encontrada.",
	unknown: "Não deu certo. Tente de novo.",
};
