import type { Section } from "../translated";

export const designer: Section<"designer"> = {
	choose_type: "O que seu QR code vai conter?",
	purposes: {
		url: "Abre um site",
		text: "Mostra uma mensagem",
		wifi: "Conecta a uma rede",
		vcard: "Adiciona um contato",
		email: "Inicia um e-mail",
		phone: "Liga para um número",
	},
	fields: {
		url: "Endereço do site",
		text: "Texto",
		ssid: "Nome da rede (SSID)",
		password: "Senha",
		security: "Segurança",
		address: "Endereço de e-mail",
		subject: "Assunto",
		body: "Mensagem",
		number: "Número de telefone",
	},
	no_security: "Nenhuma",
	faults: {
		url: "Digite um endereço, como example.com.",
		text: "Digite um texto.",
		ssid: "Digite o nome da rede.",
		password: "Digite a senha ou escolha Nenhuma em Segurança.",
	},
	length: "{{used, number}} de {{max, number}} caracteres",
	too_long:
		"Um código comporta até {{max, number}} caracteres, e este tem {{used, number}}. Encurte o conteúdo.",
	too_many_bytes:
		"Isso não cabe em um código, pois algumas letras e emojis ocupam mais espaço. Encurte o conteúdo.",
	too_long_for_logo:
		"É longo demais para um código com logo. Remova o logo ou encurte o conteúdo.",
	next: "Avançar",
	style: "Estilo",
	picture: "QR code",
	foreground: "Primeiro plano",
	background: "Fundo",
	pick_foreground: "Escolher a cor do primeiro plano",
	pick_background: "Escolher a cor do fundo",
	hue: "Matiz",
	shade: "Tom",
	bad_colour: "Digite uma cor como {{example}}.",
	dots: "Pontos",
	eyes: "Cantos",
	shapes: {
		square: "Quadrado",
		rounded: "Curvo",
		dots: "Pontos",
		circle: "Círculo",
	},
	add_logo: "Adicionar logo",
	change_logo: "Trocar logo",
	remove_logo: "Remover logo",
	test_scan: {
		running: "Testando a leitura…",
		passed: "Passou no teste de leitura",
		failed:
			"O teste de leitura falhou. Tente cores mais fortes ou formas quadradas.",
		unavailable: "Não foi possível testar a leitura",
	},
	contrast: "contraste {{ratio}}",
	low_contrast:
		"O contraste é {{ratio}}, e os leitores precisam de pelo menos {{min}}. Escolha cores mais diferentes.",
	inverted: "Alguns leitores não leem um código claro em fundo escuro.",
	save_to_photos: "Salvar em Fotos",
	saved_to_photos: "Salvo em Fotos",
	photos_denied:
		"O Quadrel não tem permissão para salvar nas suas fotos. Você ainda pode compartilhar o código.",
	delete_title: "Excluir este código?",
	delete_message:
		"As cópias compartilhadas ou impressas continuam funcionando.",
};
