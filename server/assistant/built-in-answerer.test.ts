import fc from "fast-check";
import { expect, test } from "vitest";
import { askingAbout } from "@/bench/assistant/library";
import { answerSchema } from "@/contract/assistant";
import { LANGUAGES } from "@/contract/languages";
import { answerByItself } from "./built-in-answerer";
import { PHRASEBOOKS } from "./languages";

const answer = (...asked) => answerByItself(askingAbout(...asked));

test.each([
	["WHO WORKS AT A ＢＡＮＫ", "dana jonas"],
	["What is Mr Banks's number?", "leon"],
	["leon banks", "leon"],
	["Who is a product manager?", "omar"],
	["Emails of Leon and Dana", "dana leon"],
	["Any dentist in Berlin?", ""],
	["Who doesn't work at a bank?", ""],
	["Whose number is 7946 0104?", "lucia"],
	["What did I scan on March 11?", "video"],
	["What did I scan on 2027-03-11?", "video"],
	["What did I scan last Thursday?", "video"],
	["scans from 2 days ago", "tickets"],
	["documents of the last 7 days", "lease"],
	["Which barcodes did I zap yesterday?", "oats"],
	["how many contacts in mumbai", ""],
	["did i scan a link to amazon", ""],
	["hello", ""],
	["Dün hangi barkodları okuttum?", "oats"],
	["Wer arbeitet bei einer Bank?", "dana jonas"],
])("%j cites [%s]", (question, cited) => {
	expect(answer(question).citedItemIds.join(" ")).toBe(cited);
});

test("a month that dates nothing is looked for in the titles", () => {
	const items = [
		{ id: "a", kind: "document", day: "2027-03-01", title: "January invoice" },
	];
	expect(answer("the january invoice", "en", items).citedItemIds).toEqual([
		"a",
	]);
});

test("it gives the detail asked for, and counts the whole library", () => {
	expect(answer("Leon's email address?").text).toBe(
		"Here’s what I found:\n• Leon Banks · leon@mail.example",
	);
	const request = askingAbout("Wie viele Kontakte habe ich?", "de");
	request.totals.contact = 1200;
	expect(answerByItself(request).text).toBe("Anzahl: 1.200");
});

test("any question gets a valid answer, in every language", () => {
	for (const locale of LANGUAGES) {
		const known = fc.constantFrom(
			...Object.values(PHRASEBOOKS[locale].cues).map(
				(list) => list.split(" ")[0],
			),
		);
		const word = fc.oneof(known, fc.string({ unit: "binary" }), fc.nat(2100));
		fc.assert(
			fc.property(
				fc.array(word),
				(words) =>
					answerSchema.safeParse(answer(words.join(" "), locale)).success,
			),
			{ seed: 7, numRuns: 30 },
		);
	}
});

test.each(
	Object.entries(
		import.meta.glob("../../i18n/*/assistant.ts", { eager: true }),
	),
)("it understands the examples in %s", (file, { assistant: { examples } }) => {
	const cited = (question) => answer(question, file.split("/")[3]).citedItemIds;
	expect(cited(examples.trade)).toEqual(["dana", "jonas"]);
	expect(cited(examples.recent)).toEqual([
		"menu",
		"cafe-wifi",
		"oats",
		"tickets",
	]);
	expect(answer(examples.count, file.split("/")[3]).text).toMatch(/17|١٧/);
});
