import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request:
		"Il server non ha accettato la richiesta. Controlla e riprova.",
	code_invalid: "Il codice è errato o scaduto.",
	sign_in_failed: "Accesso non riuscito. Riprova.",
	method_unavailable: "Questo metodo di accesso non è al momento disponibile.",
	proof_invalid: "Impossibile confermare la ricevuta dello store.",
	unauthorized: "Accedi di nuovo.",
	account_deleted: "Questo account è stato eliminato.",
	subscription_required: "Serve un abbonamento attivo.",
	not_found: "Il server non offre questa funzione.",
	too_large: "È troppo grande da inviare.",
	not_an_image: "Il file non è un’immagine leggibile.",
	rate_limited: "Troppi tentativi. Attendi un po’ e riprova.",
	internal: "Il server ha avuto un problema. Riprova.",
	ai_failed: "Il server non è riuscito a rispondere.",
	mail_failed: "Impossibile inviare l’e-mail. Controlla l’indirizzo e riprova.",
	busy: "Il server è occupato. Riprova tra poco.",
	store_unavailable: "Lo store non è al momento raggiungibile.",
	unavailable: "Il server non è disponibile. Riprova tra poco.",
	unreachable: "Il server non è raggiungibile. Controlla la connessione.",
	timeout: "Ci è voluto troppo tempo. Riprova.",
	invalid_reply:
		"La risposta del server è incomprensibile. Se questo Wi-Fi ha una pagina di accesso, accedi prima lì.",
	storage_full: "La memoria del telefono è piena. Libera spazio e riprova.",
	archive_too_large:
		"La libreria supera 3,8 GB, troppo per un solo zip. Condividi ed elimina i documenti più grandi, poi riprova.",
	document_full:
		"Un documento contiene fino a 50 pagine. Salva questo e iniziane un altro.",
	library_closed: "Questo account non è più aperto su questo telefono.",
	purchase_failed: "L’acquisto non è andato a buon fine.",
	nothing_to_restore: "Nessun abbonamento attivo trovato.",
	unknown: "Non ha funzionato. Riprova.",
};
