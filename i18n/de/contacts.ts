import type { Section } from "../translated";

export const contacts: Section<"contacts"> = {
	title: "Kontakt",
	new_title: "Neuer Kontakt",
	edit_title: "Kontakt bearbeiten",
	add: "Manuell hinzufügen",
	fields: {
		name: "Name",
		company: "Firma",
		title: "Position",
		phones: "Telefon",
		emails: "E-Mail",
		address: "Adresse",
	},
	add_phones: "Weitere Nummer",
	add_emails: "Weitere E-Mail",
	faults: {
		name_or_company: "Gib einen Namen oder eine Firma ein.",
		phone: "Gib eine Nummer mit 5 bis 20 Ziffern ein. Sie darf mit + beginnen.",
		email: "Gib eine Adresse wie name@example.com ein.",
		too_long: "Verwende höchstens {{max, number}} Zeichen.",
	},
	save_contact: "Kontakt speichern",
	save_to_app: "In App speichern",
	save_to_phone: "Ins Adressbuch speichern",
	saved: "Kontakt gespeichert",
	saved_to_phone: "Im Adressbuch gespeichert",
	on_phone: "In deinem Adressbuch",
	denied_title: "Kein Zugriff auf deine Kontakte",
	denied_message:
		"Der Kontakt bleibt in der App. Damit er auch ins Adressbuch kommt, erlaube in den Einstellungen den Zugriff auf Kontakte.",
	duplicate_title: "Diesen Kontakt gibt es vielleicht schon",
	duplicate_message: "{{name}} hat dieselbe E-Mail oder Telefonnummer.",
	delete_title: "Diesen Kontakt löschen?",
	delete_message:
		"Das Kartenfoto wird mitgelöscht. Eine Kopie im Adressbuch bleibt erhalten.",
	select: "Auswählen",
	select_all: "Alle",
	selected_one: "{{count, number}} ausgewählt",
	selected_other: "{{count, number}} ausgewählt",
	export: "Exportieren",
	export_contacts: "Kontakte exportieren",
	export_count_one: "{{count, number}} Kontakt exportieren",
	export_count_other: "{{count, number}} Kontakte exportieren",
	nothing_to_export: "Keine Kontakte zum Exportieren",
	formats: {
		vcard: "vCard",
		vcard_for: "Für Handys, Outlook und Google Kontakte",
		csv: "CSV",
		csv_for: "Für Tabellen und CRM-Systeme",
	},
	left_out_one:
		"{{count, number}} Karte wurde noch nicht gelesen und wird ausgelassen.",
	left_out_other:
		"{{count, number}} Karten wurden noch nicht gelesen und werden ausgelassen.",
	share_file: "{{file}} teilen",
};
