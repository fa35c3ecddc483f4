import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request: "Le serveur a refusé la demande. Vérifiez-la et réessayez.",
	code_invalid: "Ce code est incorrect ou a expiré.",
	sign_in_failed: "La connexion a échoué. Veuillez réessayer.",
	method_unavailable: "Ce mode de connexion est indisponible pour le moment.",
	proof_invalid: "Le reçu de la boutique n’a pas pu être confirmé.",
	unauthorized: "Veuillez vous reconnecter.",
	account_deleted: "Ce compte a été supprimé.",
	subscription_required: "Un abonnement actif est nécessaire.",
	not_found: "Le serveur ne propose pas cette fonction.",
	too_large: "C’est trop volumineux pour être envoyé.",
	not_an_image: "Ce fichier n’est pas une image lisible.",
	rate_limited: "Trop de tentatives. Patientez, puis réessayez.",
	internal: "Le serveur a rencontré un problème. Veuillez réessayer.",
	ai_failed: "Le serveur n’a pas pu répondre.",
	mail_failed:
		"L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.",
	busy: "Le serveur est occupé. Réessayez dans un instant.",
	store_unavailable: "La boutique est injoignable pour le moment.",
	unavailable: "Le serveur est indisponible. Réessayez dans un instant.",
	unreachable: "Le serveur est injoignable. Vérifiez votre connexion.",
	timeout: "Cela a pris trop de temps. Veuillez réessayer.",
	invalid_reply:
		"La réponse du serveur est incompréhensible. Si ce Wi-Fi a une page de connexion, identifiez-vous d’abord.",
	storage_full:
		"Le stockage du téléphone est plein. Libérez de l’espace et réessayez.",
	archive_too_large:
		"Votre bibliothèque dépasse 3,8 Go, trop pour un seul zip. Partagez puis supprimez vos plus gros documents, et réessayez.",
	document_full:
		"Un document contient jusqu’à 50 pages. Enregistrez celui-ci, puis commencez-en un autre.",
	library_closed: "Ce compte n’est plus ouvert sur ce téléphone.",
	purchase_failed: "L’achat n’a pas abouti.",
	nothing_to_restore: "Aucun abonnement actif trouvé.",
	unknown: "Cela n’a pas fonctionné. Veuillez réessayer.",
};
