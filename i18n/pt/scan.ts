import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "Aponte para um código QR ou de barras",
	zoom: "Zoom",
	batch: "Leitura contínua",
	batch_hint: "Escaneie um código após o outro",
	saved_one: "{{count, number}} código salvo no Histórico",
	saved_many: "{{count, number}} de códigos salvos no Histórico",
	saved_other: "{{count, number}} códigos salvos no Histórico",
	reading: "Procurando códigos…",
	found_one: "{{count, number}} código nesta foto",
	found_many: "{{count, number}} de códigos nesta foto",
	found_other: "{{count, number}} códigos nesta foto",
	save_all: "Salvar todos no Histórico",
	another_photo: "Escolher outra foto",
	problems: {
		"no-code": {
			title: "Nenhum código encontrado",
			message:
				"Tente uma foto mais nítida ou mais próxima, que mostre o código inteiro.",
		},
		"not-a-picture": {
			title: "Não é possível abrir o arquivo",
			message: "Ele está danificado ou não é uma imagem.",
		},
		"too-large": {
			title: "Esta foto é grande demais",
			message:
				"O limite é de {{megabytes, number}} MB e {{megapixels, number}} megapixels. Recorte em volta do código e tente de novo.",
		},
		failed: {
			title: "Não foi possível ler a foto",
			message:
				"O celular pode estar com pouca memória. Recorte a foto em volta do código e tente de novo.",
		},
	},
};
