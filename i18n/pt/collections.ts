import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "Adicionar à coleção",
	add_items: "Adicionar itens",
	remove_item: "Remover da coleção",
	"new": "Nova coleção",
	name: "Nome da coleção",
	name_invalid: "Use de 1 a {{max, number}} caracteres.",
	items_one: "{{count, number}} item",
	items_many: "{{count, number}} de itens",
	items_other: "{{count, number}} itens",
	delete_title: "Excluir esta coleção?",
	delete_message: "Os itens continuam na sua biblioteca.",
	none_title: "Nenhuma coleção ainda",
	none_message:
		"Agrupe leituras, contatos, documentos e códigos por viagem, cliente ou projeto.",
	empty_title: "Esta coleção está vazia",
	empty_message:
		"Adicione leituras, contatos, documentos ou códigos da sua biblioteca.",
};
