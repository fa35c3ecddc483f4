import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "Escolha seu idioma",
	tagline: "Códigos, cartões e papel.\nVeja antes, guarde no seu celular.",
	with_apple: "Continuar com a Apple",
	with_google: "Continuar com o Google",
	with_email: "Continuar com e-mail",
	email_intro: "Vamos enviar um código de acesso por e-mail. Não há senha.",
	email_label: "Endereço de e-mail",
	email_invalid: "Digite um endereço como nome@example.com.",
	send_code: "Enviar código",
	code_title: "Confira seu e-mail",
	code_intro:
		"Enviamos um código de seis dígitos para {{email}}. Ele vale por dez minutos.",
	code_label: "Código de acesso",
	code_incomplete: "Digite os seis dígitos do e-mail.",
	sign_in: "Entrar",
	resend_code: "Enviar novo código",
	code_resent: "Um novo código está a caminho.",
	terms: "Termos",
	privacy: "Privacidade",
	notices: {
		session_ended:
			"Sua sessão foi encerrada. Entre de novo: sua biblioteca continua neste celular.",
		account_deleted:
			"Sua conta e os dados dela foram excluídos. A assinatura deve ser cancelada à parte, na loja.",
		library_erased: "A biblioteca da conta excluída foi apagada deste celular.",
	},
};
