import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Placez la carte dans le cadre",
	review: "Vérifier la carte",
	photo: "Photo de la carte de visite",
	reading:
		"Lecture de la carte… Vous pouvez quitter, la fiche se remplira seule.",
	offline:
		"Vous êtes hors ligne. La carte est enregistrée et sera lue au retour de la connexion.",
	failed:
		"Impossible de lire cette carte. Réessayez ou saisissez les coordonnées.",
	not_sent:
		"Cette carte n’a pas quitté votre téléphone. Saisissez les coordonnées ou faites-la lire.",
	read: "Lire la carte",
	unread: "Carte non lue",
	waiting: "En attente de lecture",
	needs_details: "À compléter",
};
