import { parse } from "csv-parse/sync";
import ICAL from "ical.js";
import VCard from "vcf";

/** `vcf` unfolds and splits lines but leaves values escaped. */
function unescapeText(value) {
	return value.replace(/\\(.)/gs, (_, character) =>
		character === "n" ? "\n" : character,
	);
}

export function readWithVcf(text) {
	return VCard.parse(text).map((card) => {
		const all = (name) =>
			[card.get(name) ?? []].flat().map((property) => property.valueOf());
		const one = (name) => unescapeText(all(name)[0] ?? "");
		return {
			name: all("n")[0] === ";;;;" ? "" : one("fn"),
			company: one("org"),
			title: one("title"),
			phones: all("tel").map(unescapeText),
			emails: all("email").map(unescapeText),
			address: one("adr").slice(2, -4),
		};
	});
}

export function readWithIcal(text) {
	const card = new ICAL.Component(ICAL.parse(text));
	return {
		fn: card.getFirstPropertyValue("fn"),
		n: card.getFirstPropertyValue("n"),
		version: card.getFirstPropertyValue("version"),
	};
}

export function readCsv(content) {
	return parse(content, { bom: true, columns: true });
}
