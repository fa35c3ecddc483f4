import type { Section } from "../translated";

export const contacts: Section<"contacts"> = {
	title: "Contatto",
	new_title: "Nuovo contatto",
	edit_title: "Modifica contatto",
	add: "Aggiungi a mano",
	fields: {
		name: "Nome",
		company: "Azienda",
		title: "Ruolo",
		phones: "Telefono",
		emails: "E-mail",
		address: "Indirizzo",
	},
	add_phones: "Aggiungi un telefono",
	add_emails: "Aggiungi un’e-mail",
	faults: {
		name_or_company: "Inserisci un nome o un’azienda.",
		phone: "Inserisci un numero da 5 a 20 cifre. Può iniziare con +.",
		email: "Inserisci un indirizzo come nome@example.com.",
		too_long: "Usa al massimo {{max, number}} caratteri.",
	},
	save_contact: "Salva contatto",
	save_to_app: "Salva nell’app",
	save_to_phone: "Salva in rubrica",
	saved: "Contatto salvato",
	saved_to_phone: "Salvato in rubrica",
	on_phone: "Nella rubrica del telefono",
	denied_title: "Quadrel non ha accesso ai contatti",
	denied_message:
		"Il contatto resta nell’app. Per aggiungerlo anche alla rubrica, consenti l’accesso ai contatti in Impostazioni.",
	duplicate_title: "Forse hai già questo contatto",
	duplicate_message: "{{name}} ha la stessa e-mail o lo stesso telefono.",
	delete_title: "Eliminare questo contatto?",
	delete_message:
		"Verrà eliminata anche la foto del biglietto. La copia in rubrica resta.",
	select: "Seleziona",
	select_all: "Tutti",
	selected_one: "{{count, number}} selezionato",
	selected_many: "{{count, number}} selezionati",
	selected_other: "{{count, number}} selezionati",
	export: "Esporta",
	export_contacts: "Esporta contatti",
	export_count_one: "Esporta {{count, number}} contatto",
	export_count_many: "Esporta {{count, number}} di contatti",
	export_count_other: "Esporta {{count, number}} contatti",
	nothing_to_export: "Nessun contatto da esportare",
	formats: {
		vcard: "vCard",
		vcard_for: "Per telefoni, Outlook e Contatti Google",
		csv: "CSV",
		csv_for: "Per fogli di calcolo e CRM",
	},
	left_out_one:
		"{{count, number}} biglietto non è ancora stato letto ed è escluso.",
	left_out_many:
		"{{count, number}} di biglietti non sono ancora stati letti e sono esclusi.",
	left_out_other:
		"{{count, number}} biglietti non sono ancora stati letti e sono esclusi.",
	share_file: "Condividi {{file}}",
};
