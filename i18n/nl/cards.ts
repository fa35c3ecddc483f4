import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Houd het kaartje in het kader",
	review: "Kaartje controleren",
	photo: "Foto van het visitekaartje",
	reading:
		"Kaartje wordt gelezen… Je hoeft niet te wachten, het wordt vanzelf ingevuld.",
	offline:
		"Je bent offline. Het kaartje is opgeslagen en wordt gelezen zodra je weer online bent.",
	failed:
		"Dit kaartje kon niet worden gelezen. Probeer het opnieuw of typ de gegevens.",
	not_sent:
		"Dit kaartje heeft je telefoon niet verlaten. Typ de gegevens of laat het lezen.",
	read: "Kaartje lezen",
	unread: "Ongelezen kaartje",
	waiting: "Wordt nog gelezen",
	needs_details: "Gegevens ontbreken",
};
