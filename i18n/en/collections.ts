export const collections = {
	add_to: "Add to collection",
	add_items: "Add items",
	remove_item: "Remove from collection",
	"new": "New collection",
	name: "Collection name",
	name_invalid: "Use 1 to {{max, number}} characters.",
	items_one: "{{count, number}} item",
	items_other: "{{count, number}} items",
	delete_title: "Delete this collection?",
	delete_message: "Its items stay in your library.",
	none_title: "No collections yet",
	none_message:
		"Group scans, contacts, documents and codes by trip, client or project.",
	empty_title: "This collection is empty",
	empty_message: "Add scans, contacts, documents or codes from your library.",
};
