import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "Resultado da leitura",
	qr_code: "QR code",
	saved: "Salvo no Histórico",
	favourite: "Favorito",
	opens: "Abre",
	full_content: "Conteúdo completo",
	show: "Mostrar",
	hide: "Ocultar",
	yes: "Sim",
	no_security: "Nenhuma",
	copy_password: "Copiar senha",
	copy_iban: "Copiar IBAN",
	deleted: "Leitura excluída",
	open: {
		link: "Abrir",
		app: "Abrir em outro app…",
		email: "Escrever e-mail",
		call: "Ligar",
		sms: "Escrever mensagem",
		map: "Ver no mapa",
	},
	open_anyway: "Abrir mesmo assim…",
	confirm_danger: "Abrir mesmo assim",
	ask_site: "Abrir {{site}}?",
	ask_app: "Abrir em outro app?",
	no_app: "Nenhum app deste celular conseguiu abrir.",
	levels: {
		caution: "Atenção",
		danger: "Perigo",
	},
	subtypes: {
		app: "Link de app",
		mecard: "Contato",
		matmsg: "E-mail",
		sms: "SMS",
		geo: "Localização",
		otpauth: "Chave de verificação em duas etapas",
		gs1: "Dados do produto",
		event: "Evento de calendário",
		epc: "Transferência",
		upi: "Pagamento UPI",
		pix: "Pagamento Pix",
	},
	details: {
		network: "Rede",
		password: "Senha",
		security: "Segurança",
		hidden: "Rede oculta",
		identity: "Usuário",
		name: "Nome",
		company: "Empresa",
		title: "Cargo",
		phone: "Telefone",
		fax: "Fax",
		email: "E-mail",
		address: "Endereço",
		website: "Site",
		note: "Nota",
		to: "Para",
		cc: "Cópia para",
		bcc: "Cópia oculta para",
		subject: "Assunto",
		message: "Mensagem",
		number: "Número",
		extension: "Ramal",
		tones: "Discado após conectar",
		code: "Código do produto",
		upc_a: "Como UPC-A",
		gtin: "Número do produto (GTIN)",
		sscc: "Número da remessa (SSCC)",
		batch: "Lote",
		serial: "Número de série",
		made: "Fabricado em",
		packed: "Embalado em",
		best_before: "Consumir de preferência até",
		expires: "Validade",
		count: "Quantidade",
		gs1_other: "Outro campo GS1",
		place: "Local",
		coordinates: "Coordenadas",
		event: "Evento",
		starts: "Início",
		ends: "Fim",
		time_zone: "Fuso horário",
		service: "Serviço",
		account: "Conta",
		secret: "Chave secreta",
		payee: "Beneficiário",
		iban: "IBAN",
		amount: "Valor",
	},
	reasons: {
		"not-https": {
			title: "Sem criptografia",
			message:
				"Este link não usa https. Não digite senhas nem dados de cartão.",
		},
		international: {
			title: "Letras internacionais",
			message:
				"O nome é {{subject}}. Algumas letras se parecem com outras, então confira se é o site que você espera.",
		},
		"near-name": {
			title: "Parecido com “{{subject}}”",
			message:
				"Este nome é escrito quase como um nome conhecido. Confira letra por letra.",
		},
		"ip-host": {
			title: "Um número em vez de um nome",
			message:
				"Este link leva a um endereço numérico, então não dá para saber quem está por trás.",
		},
		port: {
			title: "Conexão incomum",
			message:
				"Este link usa a porta {{subject}}, uma entrada lateral que sites públicos raramente usam.",
		},
		shortener: {
			title: "Link encurtado",
			message:
				"Ele leva a um site que não dá para ver daqui. Confira o endereço quando abrir.",
		},
		"carries-link": {
			title: "Pode redirecionar você",
			message: "Este link contém outro, que leva a {{subject}}.",
		},
		"host-rewritten": {
			title: "Escrito de forma incomum",
			message:
				"O nome do site tem caracteres especiais. O que será aberto aparece em letras grandes.",
		},
		"app-scheme": {
			title: "Abre outro app",
			message:
				"Isto vai para o app que abre links “{{subject}}”. O Quadrel não sabe o que esse app vai fazer.",
		},
		"open-wifi": {
			title: "Rede desprotegida",
			message:
				"Pessoas por perto podem conseguir ver o que você envia por esta rede.",
		},
		"extra-recipients": {
			title: "Outros recebem uma cópia",
			message: "Este e-mail também vai para {{subject}}.",
		},
		lookalike: {
			title: "Nome imitado",
			message:
				"Este nome usa caracteres que imitam outros, um truque para se passar por um site em que você confia.",
		},
		userinfo: {
			title: "Isto não é {{subject}}",
			message: "O texto antes do @ esconde o verdadeiro destino do link.",
		},
		"userinfo-unnamed": {
			title: "Endereço enganoso",
			message: "O texto antes do @ esconde o verdadeiro destino do link.",
		},
		"known-name-as-subdomain": {
			title: "Isto não é {{subject}}",
			message:
				"Um nome conhecido foi posto na frente de outro site. Só o final do nome mostra quem é o dono.",
		},
		"ip-disguised": {
			title: "Endereço disfarçado",
			message:
				"Este link esconde um endereço numérico, escrito de forma ilegível.",
		},
		"hidden-chars": {
			title: "Caracteres ocultos",
			message:
				"Caracteres invisíveis podem fazer um endereço parecer outro. O Quadrel os mostra entre ‹ e ›.",
		},
		backslash: {
			title: "Endereço confuso",
			message:
				"Uma barra invertida faz este link levar a sites diferentes conforme o app.",
		},
		"app-download": {
			title: "Instala software",
			message:
				"Este link baixa um app ou perfil de ajustes de fora da loja. Ele pode assumir o controle do seu celular.",
		},
		"unsafe-scheme": {
			title: "O Quadrel não vai abrir isto",
			message:
				"Um link “{{subject}}” pode executar comandos, instalar apps ou acessar arquivos do seu celular.",
		},
		malformed: {
			title: "Endereço inválido",
			message:
				"Ele não está escrito corretamente, então não dá para saber aonde leva. O Quadrel não vai abri-lo.",
		},
		"dial-code": {
			title: "Um comando, não um telefone",
			message:
				"Números com * ou # podem desviar suas ligações ou mudar ajustes do celular. O Quadrel não vai discar.",
		},
	},
};
