import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request:
		"De server heeft dit niet geaccepteerd. Controleer het en probeer het opnieuw.",
	code_invalid: "Die code is onjuist of verlopen.",
	sign_in_failed: "Inloggen is niet gelukt. Probeer het opnieuw.",
	method_unavailable: "Deze manier van inloggen is nu niet beschikbaar.",
	proof_invalid: "Het aankoopbewijs van de store kon niet worden bevestigd.",
	unauthorized: "Log opnieuw in.",
	account_deleted: "Dit account is verwijderd.",
	subscription_required: "Hiervoor is een actief abonnement nodig.",
	not_found: "De server biedt dit niet aan.",
	too_large: "Dit is te groot om te versturen.",
	not_an_image: "Dit bestand is geen leesbare afbeelding.",
	rate_limited: "Te veel pogingen. Wacht even en probeer het opnieuw.",
	internal: "De server had een probleem. Probeer het opnieuw.",
	ai_failed: "De server kon geen antwoord vinden.",
	mail_failed:
		"De e-mail kon niet worden verstuurd. Controleer het adres en probeer het opnieuw.",
	busy: "De server is bezet. Probeer het zo opnieuw.",
	store_unavailable: "De store is nu niet bereikbaar.",
	unavailable: "De server is niet beschikbaar. Probeer het zo opnieuw.",
	unreachable: "De server is niet bereikbaar. Controleer je verbinding.",
	timeout: "Dat duurde te lang. Probeer het opnieuw.",
	invalid_reply:
		"Het antwoord van de server was onbegrijpelijk. Heeft deze wifi een inlogpagina, log daar dan eerst in.",
	storage_full:
		"De opslag van deze telefoon is vol. Maak ruimte vrij en probeer het opnieuw.",
	archive_too_large:
		"Je bibliotheek is groter dan 3,8 GB, te groot voor één zip. Deel en verwijder je grootste documenten en probeer het opnieuw.",
	document_full:
		"Een document heeft maximaal 50 pagina’s. Sla dit op en begin een nieuw.",
	library_closed: "Dit account is niet meer geopend op deze telefoon.",
	purchase_failed: "De aankoop is niet gelukt.",
	nothing_to_restore: "Geen actief abonnement gevonden.",
	unknown: "Dat is niet gelukt. Probeer het opnieuw.",
};
