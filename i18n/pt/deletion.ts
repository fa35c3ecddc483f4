import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Excluir conta",
	intro:
		"Isso exclui para sempre a conta abaixo e tudo o que ela guarda neste celular.",
	apple_account: "Seu acesso com a Apple",
	google_account: "Seu acesso com o Google",
	subscription_title: "Sua assinatura não é cancelada",
	subscription_message: "Cancele na loja, ou ela continuará sendo renovada.",
	what_stays:
		"Os contatos salvos na agenda e as imagens salvas em Fotos continuam lá.",
	export_first: "Exportar tudo antes",
	confirm_title: "Excluir sua conta para sempre?",
	confirm_message:
		"Este celular tem a única cópia da sua biblioteca. Não é possível desfazer.",
	confirm: "Excluir para sempre",
	deleting: "Excluindo…",
	failed_title: "Nada foi removido deste celular",
	unfinished_title: "Sua conta foi excluída, mas ainda há dados neste celular",
	left_behind: {
		title: "Esta conta foi excluída",
		intro:
			"Ela foi excluída em outro aparelho ou na web. A biblioteca deste celular é a única cópia. Exporte-a ou apague-a.",
		erase: "Apagar deste celular",
		confirm_title: "Apagar esta biblioteca para sempre?",
		confirm: "Apagar para sempre",
	},
};
