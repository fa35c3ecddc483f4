import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Supprimer le compte",
	intro:
		"Le compte ci-dessous et toutes ses données sur ce téléphone seront définitivement supprimés.",
	apple_account: "Votre connexion Apple",
	google_account: "Votre connexion Google",
	subscription_title: "Votre abonnement n’est pas résilié",
	subscription_message:
		"Résiliez-le dans la boutique, sinon il continuera de se renouveler.",
	what_stays:
		"Les contacts ajoutés à votre répertoire et les images enregistrées dans Photos y restent.",
	export_first: "Tout exporter d’abord",
	confirm_title: "Supprimer définitivement votre compte\u00a0?",
	confirm_message:
		"Ce téléphone contient la seule copie de votre bibliothèque. Cette action est irréversible.",
	confirm: "Supprimer définitivement",
	deleting: "Suppression…",
	failed_title: "Rien n’a été supprimé de ce téléphone",
	unfinished_title:
		"Votre compte est supprimé, mais ses données sont encore sur ce téléphone",
	left_behind: {
		title: "Compte supprimé",
		intro:
			"Il a été supprimé sur un autre appareil ou sur le web. Sa bibliothèque n’existe que sur ce téléphone. Exportez-la ou effacez-la.",
		erase: "Effacer de ce téléphone",
		confirm_title: "Effacer définitivement cette bibliothèque\u00a0?",
		confirm: "Effacer définitivement",
	},
};
