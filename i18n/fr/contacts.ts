import type { Section } from "../translated";

export const contacts: Section<"contacts"> = {
	title: "Contact",
	new_title: "Nouveau contact",
	edit_title: "Modifier le contact",
	add: "Ajouter à la main",
	fields: {
		name: "Nom",
		company: "Entreprise",
		title: "Poste",
		phones: "Téléphone",
		emails: "E-mail",
		address: "Adresse",
	},
	add_phones: "Ajouter un numéro",
	add_emails: "Ajouter un e-mail",
	faults: {
		name_or_company: "Saisissez un nom ou une entreprise.",
		phone: "Saisissez un numéro de 5 à 20 chiffres. Il peut commencer par +.",
		email: "Saisissez une adresse comme nom@example.com.",
		too_long: "Utilisez {{max, number}} caractères au maximum.",
	},
	save_contact: "Enregistrer le contact",
	save_to_app: "Enregistrer dans l’app",
	save_to_phone: "Ajouter au répertoire",
	saved: "Contact enregistré",
	saved_to_phone: "Ajouté au répertoire du téléphone",
	on_phone: "Dans votre répertoire",
	denied_title: "Quadrel n’a pas accès à vos contacts",
	denied_message:
		"Le contact reste dans l’app. Pour l’ajouter aussi au téléphone, autorisez l’accès aux contacts dans les réglages.",
	duplicate_title: "Ce contact existe peut-être déjà",
	duplicate_message: "{{name}} a le même e-mail ou numéro.",
	delete_title: "Supprimer ce contact\u00a0?",
	delete_message:
		"La photo de sa carte sera aussi supprimée. La copie dans votre répertoire est conservée.",
	select: "Sélectionner",
	select_all: "Tous",
	selected_one: "{{count, number}} sélectionné",
	selected_many: "{{count, number}} sélectionnés",
	selected_other: "{{count, number}} sélectionnés",
	export: "Exporter",
	export_contacts: "Exporter les contacts",
	export_count_one: "Exporter {{count, number}} contact",
	export_count_many: "Exporter {{count, number}} de contacts",
	export_count_other: "Exporter {{count, number}} contacts",
	nothing_to_export: "Aucun contact à exporter",
	formats: {
		vcard: "vCard",
		vcard_for: "Pour les téléphones, Outlook et Google Contacts",
		csv: "CSV",
		csv_for: "Pour les tableurs et les CRM",
	},
	left_out_one:
		"{{count, number}} carte n’a pas encore été lue et n’est pas incluse.",
	left_out_many:
		"{{count, number}} de cartes n’ont pas encore été lues et ne sont pas incluses.",
	left_out_other:
		"{{count, number}} cartes n’ont pas encore été lues et ne sont pas incluses.",
	share_file: "Partager {{file}}",
};
