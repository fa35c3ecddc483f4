import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request:
		"Der Server hat das nicht angenommen. Prüfe es und versuch es erneut.",
	code_invalid: "Der Code ist falsch oder abgelaufen.",
	sign_in_failed: "Die Anmeldung hat nicht geklappt. Versuch es erneut.",
	method_unavailable: "Diese Anmeldeart ist gerade nicht verfügbar.",
	proof_invalid: "Der Kaufbeleg des Stores konnte nicht bestätigt werden.",
	unauthorized: "Bitte melde dich erneut an.",
	account_deleted: "Dieses Konto wurde gelöscht.",
	subscription_required: "Dafür brauchst du ein aktives Abo.",
	not_found: "Der Server bietet das nicht an.",
	too_large: "Das ist zu groß zum Senden.",
	not_an_image: "Diese Datei ist kein lesbares Bild.",
	rate_limited: "Zu viele Versuche. Warte etwas und versuch es dann erneut.",
	internal: "Auf dem Server gab es ein Problem. Versuch es erneut.",
	ai_failed: "Der Server konnte keine Antwort ermitteln.",
	mail_failed:
		"Die E-Mail konnte nicht gesendet werden. Prüfe die Adresse und versuch es erneut.",
	busy: "Der Server ist ausgelastet. Versuch es gleich noch einmal.",
	store_unavailable: "Der Store ist gerade nicht erreichbar.",
	unavailable: "Der Server ist nicht verfügbar. Versuch es gleich noch einmal.",
	unreachable: "Der Server ist nicht erreichbar. Prüfe deine Verbindung.",
	timeout: "Das hat zu lange gedauert. Versuch es erneut.",
	invalid_reply:
		"Die Antwort des Servers war unverständlich. Falls dieses WLAN eine Anmeldeseite hat, melde dich zuerst dort an.",
	storage_full:
		"Der Speicher des Handys ist voll. Schaff Platz und versuch es erneut.",
	archive_too_large:
		"Deine Bibliothek ist mit über 3,8 GB zu groß für eine ZIP-Datei. Teile und lösche deine größten Dokumente und versuch es erneut.",
	document_full:
		"Ein Dokument fasst bis zu 50 Seiten. Speichere dieses und beginne ein neues.",
	library_closed: "Dieses Konto ist auf diesem Handy nicht mehr geöffnet.",
	purchase_failed: "Der Kauf wurde nicht abgeschlossen.",
	nothing_to_restore: "Kein aktives Abo gefunden.",
	unknown: "Das hat nicht geklappt. Versuch es erneut.",
};
