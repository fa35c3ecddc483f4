import type { Section } from "../translated";

export const contacts: Section<"contacts"> = {
	title: "Contact",
	new_title: "Nieuw contact",
	edit_title: "Contact bewerken",
	add: "Zelf toevoegen",
	fields: {
		name: "Naam",
		company: "Bedrijf",
		title: "Functie",
		phones: "Telefoon",
		emails: "E-mail",
		address: "Adres",
	},
	add_phones: "Nummer toevoegen",
	add_emails: "E-mail toevoegen",
	faults: {
		name_or_company: "Voer een naam of bedrijf in.",
		phone: "Voer één nummer van 5 tot 20 cijfers in. Het mag met + beginnen.",
		email: "Voer één adres in, zoals naam@example.com.",
		too_long: "Gebruik maximaal {{max, number}} tekens.",
	},
	save_contact: "Contact opslaan",
	save_to_app: "Opslaan in app",
	save_to_phone: "Opslaan in adresboek",
	saved: "Contact opgeslagen",
	saved_to_phone: "Opgeslagen in adresboek",
	on_phone: "In je adresboek",
	denied_title: "Quadrel kan niet bij je contacten",
	denied_message:
		"Het contact blijft in de app. Geef in Instellingen toegang tot contacten om het ook aan je adresboek toe te voegen.",
	duplicate_title: "Misschien heb je dit contact al",
	duplicate_message: "{{name}} heeft hetzelfde e-mailadres of nummer.",
	delete_title: "Dit contact verwijderen?",
	delete_message:
		"De foto van het kaartje verdwijnt ook. Een kopie in je adresboek blijft staan.",
	select: "Selecteren",
	select_all: "Alle",
	selected_one: "{{count, number}} geselecteerd",
	selected_other: "{{count, number}} geselecteerd",
	export: "Exporteren",
	export_contacts: "Contacten exporteren",
	export_count_one: "{{count, number}} contact exporteren",
	export_count_other: "{{count, number}} contacten exporteren",
	nothing_to_export: "Geen contacten om te exporteren",
	formats: {
		vcard: "vCard",
		vcard_for: "Voor telefoons, Outlook en Google Contacten",
		csv: "CSV",
		csv_for: "Voor spreadsheets en CRM-systemen",
	},
	left_out_one:
		"{{count, number}} kaartje is nog niet gelezen en wordt overgeslagen.",
	left_out_other:
		"{{count, number}} kaartjes zijn nog niet gelezen en worden overgeslagen.",
	share_file: "{{file}} delen",
};
