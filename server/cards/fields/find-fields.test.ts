import fc from "fast-check";
import { expect, test } from "vitest";
import { cardFieldsSchema } from "@/contract/card";
import { findFields } from "./find-fields";

/** Stacks the lines. A leading `#` is large type, and an empty line is a gap. */
function fieldsOf(...texts) {
	let y = 0;
	return findFields(
		texts.map((marked) => {
			const [text, size] = marked.startsWith("#")
				? [marked.slice(1), 44]
				: [marked, 24];
			y += size * 1.1;
			return {
				text,
				size,
				confidence: 1,
				left: 0,
				right: (text.length * size) / 2,
				y: y - size / 2,
			};
		}),
	);
}

test.each([
	["T 020 7946 0100 F 020 7946 0101", ["020 7946 0100"]],
	["415.555.0100 office 415.555.0101 fax", ["415.555.0100"]],
	["(415) 555-0101 (fax)", []],
	["Tel/Fax: 030 / 23125-100", ["030 / 23125-100"]],
	["Phone: (415) 555-0100 ext. 12", ["(415) 555-0100 ext. 12"]],
	["Mob: 90000 00001 / 90000 00002", ["90000 00001", "90000 00002"]],
	["电话：０１０-０５５５ ０１００ 传真：010-0555 0101", ["010-0555 0100"]],
	["هاتف: ٠٤ ٠٥٥ ٠١٠٠", ["04 055 0100"]],
	["P.IVA 01234567890", []],
	["Salem, OR 97301-1234", []],
	["〒100-0001", []],
])("the phones in %j are %j", (line, phones) => {
	expect(fieldsOf(line).phones).toEqual(phones);
});

test.each([
	"E-mail: Ann.Lee@Example.com",
	"ann.lee @ example. com",
	"ann.lee@example,com | www.example.com",
])("%j holds one address", (line) => {
	expect(fieldsOf(line).emails).toEqual(["ann.lee@example.com"]);
});

test.each([
	[
		[
			"#Kestrel",
			"Made for you",
			"",
			"Ann Lee, Sales Director",
			"alee@mail.example",
		],
		{ name: "Ann Lee", title: "Sales Director", company: "Kestrel" },
	],
	[
		["#ANN", "#LEE", "Sommelier", "", "Marsh &", "Finch Ltd"],
		{ name: "ANN LEE", title: "Sommelier", company: "Marsh & Finch Ltd" },
	],
	[
		[
			"#Dr. Ann Hall, PhD",
			"Professor of",
			"Marine Biology",
			"",
			"Westmere University",
		],
		{
			name: "Dr. Ann Hall, PhD",
			title: "Professor of Marine Biology",
			company: "Westmere University",
			address: "",
		},
	],
	[
		["株式会社みどり", "", "#部長 山田 太郎"],
		{ name: "山田 太郎", title: "部長", company: "株式会社みどり" },
	],
	[
		[
			"#Ann Lee",
			"",
			"Address: 12 Elm Road",
			"Suite 4",
			"Salem, OR 97301-1234",
			"USA",
		],
		{
			name: "Ann Lee",
			company: "",
			address: "12 Elm Road, Suite 4, Salem, OR 97301-1234, USA",
		},
	],
])("%j", (lines, expected) => {
	expect(fieldsOf(...lines)).toMatchObject(expected);
});

test("any text gives fields that fit the contract", () => {
	const word = fc.oneof(
		fc.string({ unit: "grapheme" }),
		fc.string(),
		fc.constantFrom(
			"Fax",
			"+1 415",
			"555 0100",
			"a@b.co",
			"|",
			"Ltd",
			"CEO",
			"Street",
		),
	);
	const line = fc.array(word, { maxLength: 8 }).map((words) => words.join(" "));
	fc.assert(
		fc.property(
			fc.array(line),
			(lines) => cardFieldsSchema.safeParse(fieldsOf(...lines)).success,
		),
		{ seed: 1, numRuns: 200 },
	);
});
