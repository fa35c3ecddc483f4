import { ITEM_KINDS } from "@/contract/items";
import { like, type Tour } from "./look";

export async function tourEmptyLibrary({ phone, words, look }: Tour) {
	const { collections, common, library } = words;
	await phone.tab(common.tabs.library).click();
	for (const kind of ITEM_KINDS) {
		await phone.choice(library.segments[kind]).click();
		await look(`no-${kind}s`, phone.text(library.empty[kind].title));
	}
	await phone.choice(library.segments.collection).click();
	await look("no-collections", phone.text(collections.none_title));
}

export async function tourLibrary({ phone, words, look }: Tour) {
	const { collections, common, contacts, library } = words;
	await phone.tab(common.tabs.library).click();
	await phone.choice(library.segments.scan).click();
	await look("history", phone.button(/meter-fees/));
	await phone.button(library.filters).click();
	await look("filters", phone.text(library.favourites_only));
	await phone.text(library.favourites_only).click();
	await phone.closeSheet(words);
	await look("no-matches", phone.text(library.no_matches_title));

	await phone.choice(library.segments.contact).click();
	await look("contacts", phone.button(/Amara Okafor/));
	await phone.button(/Amara Okafor/).click();
	await look("contact", phone.text(contacts.duplicate_title));
	await phone.button(collections.add_to).click();
	await look("collection-picker", phone.button(collections.new));
	await phone.closeSheet(words);
	await phone.button(common.back).click();
	await phone.button(contacts.select).click();
	await phone.button(contacts.select_all).click();
	await look(
		"contacts-selected",
		phone.page.getByRole("checkbox", { checked: true }),
	);
	await phone.button(contacts.export).click();
	await look("contacts-export", phone.text(contacts.formats.csv_for));
	await phone.closeSheet(words);

	await phone.choice(library.segments.collection).click();
	await phone.button(collections.new).click();
	await phone.button(common.save).click();
	await look("collection-unnamed", phone.text(like(collections.name_invalid)));
	await phone.field(collections.name).fill("Harbour Street");
	await phone.button(common.save).click();
	await look("collections", phone.button(/Harbour Street/));
	await phone.button(/Harbour Street/).click();
	await look("collection-empty", phone.text(collections.empty_title));
	await phone.button(collections.add_items).click();
	for (const kind of ITEM_KINDS) {
		await phone.choice(library.segments[kind]).click();
		await phone.page.getByRole("checkbox").first().click();
	}
	await look(
		"collection-items",
		phone.page.getByRole("checkbox", { checked: true }),
	);
	await phone.button(common.done).click();
	await phone.button(common.more).click();
	await look("collection-menu", phone.button(common.rename));
	await phone.closeSheet(words);
	await look("collection", phone.button(collections.remove_item));
	await phone.button(common.back).click();
}
