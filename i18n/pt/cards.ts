import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Enquadre o cartão",
	review: "Revisar cartão",
	photo: "Foto do cartão de visita",
	reading: "Lendo o cartão… Você pode sair: os dados são preenchidos sozinhos.",
	offline:
		"Você está offline. O cartão foi salvo e será lido quando a conexão voltar.",
	failed: "Não foi possível ler o cartão. Tente de novo ou digite os dados.",
	not_sent:
		"Este cartão não saiu do seu celular. Digite os dados ou peça a leitura.",
	read: "Ler o cartão",
	unread: "Cartão não lido",
	waiting: "Aguardando leitura",
	needs_details: "Faltam os dados",
};
