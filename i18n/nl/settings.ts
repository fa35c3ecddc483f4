import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "Instellingen",
	language: "Taal",
	manage_subscription: "Abonnement beheren",
	trial_until: "Gratis proefperiode tot {{date}}",
	active_until: "Actief tot {{date}}",
	consent: "Kaartjes lezen en assistent",
	consent_on:
		"Foto’s van kaartjes, vragen en samenvattingen mogen naar de server van Quadrel.",
	consent_off: "Er wordt niets uit je bibliotheek verstuurd.",
	consent_title: "Naar de server van Quadrel sturen?",
	consent_message:
		"Om een kaartje te lezen wordt de foto verstuurd, zonder locatie. Voor een antwoord worden je vraag en korte samenvattingen van je nieuwste items verstuurd, zonder wachtwoorden. De server bewaart er niets van. Je kunt dit uitzetten in Instellingen.",
	consent_allow: "Toestaan",
	not_a_backup_title: "Je account is geen back-up",
	not_a_backup_message:
		"Je bibliotheek staat op deze telefoon, niet op onze server. Exporteer die om een kopie te bewaren.",
	export_all: "Alles exporteren",
	exporting: "Bibliotheek inpakken…",
	sign_out: "Uitloggen",
};
