import fc from "fast-check";
import { expect, test } from "vitest";
import { cleanContact, contactSchema, EMPTY_CONTACT } from "./fields";
import { splitName } from "./name";

const faultsOf = (fields) =>
	contactSchema
		.safeParse({ ...EMPTY_CONTACT, name: "Ana", ...fields })
		.error?.issues.map((issue) => issue.message);

test.each([
	[" (030) 123\u201145 ", "(030) 123-45"],
	["\u202a+971\u00a04 000 1234\u202c", "+971 4 000 1234"],
	["٠١٢٣٤", "01234"],
	["९८७६५ ४३२१०", "98765 43210"],
	["＋８１（３）１２３４ー５６７８", "+81(3)1234-5678"],
	["(+44) 20 7946 0000 ext. 12", "(+44) 20 7946 0000 ext. 12"],
	["tel:12345678901234567890 x99", "12345678901234567890 x99"],
])("the phone %j is accepted and saved as %s", (typed, saved) => {
	expect(faultsOf({ phones: [typed] })).toBeUndefined();
	expect(
		cleanContact({ ...EMPTY_CONTACT, phones: [typed, " "] }).phones,
	).toEqual([saved]);
});

test.each([
	[{ phones: ["1234"] }, "phone"],
	[{ phones: ["123456789012345678901"] }, "phone"],
	[{ phones: ["123 x456"] }, "phone"],
	[{ phones: ["call 12345"] }, "phone"],
	[{ phones: ["12345+678"] }, "phone"],
	[{ emails: ["ana@example"] }, "email"],
	[{ emails: ["a@x.example, b@x.example"] }, "email"],
	[{ name: " \u200f " }, "name_or_company"],
	[{ address: "x".repeat(2001) }, "too_long"],
])("case %# is refused", (fields, fault) =>
	expect(faultsOf(fields)).toEqual([fault]),
);

test.each([
	["Prof. Dr. Ute Marie von der Heide", "Prof. Dr.|Ute|Marie|von der Heide|"],
	["Sam Reed Jr.", "|Sam||Reed|Jr."],
	["Budi Santoso, S.E., M.B.A.", "|Budi||Santoso|S.E., M.B.A."],
	["Reed, Sam T.", "|Sam|T.|Reed|"],
	["Van Morris", "|Van||Morris|"],
	["Dr. Okoro", "Dr.|||Okoro|"],
	["Sukarno", "|Sukarno|||"],
	["王小明", "|小明||王|"],
	["司马光", "|光||司马|"],
	["山田　花子", "|花子||山田|"],
	["佐々木健太", "|健太||佐々木|"],
	["김하늘", "|하늘||김|"],
	["عبد الله بن سالم", "|عبد الله||بن سالم|"],
])("%s splits as %s", (name, parts) => {
	const { prefix, given, middle, family, suffix } = splitName(name);
	expect([prefix, given, middle, family, suffix].join("|")).toBe(parts);
});

test("splitting a name loses nothing", () => {
	const letters = (text) => [...text.replace(/[\s,]/g, "")].sort().join("");
	const unit = fc.constantFrom(
		"Dr. ",
		"Ana ",
		"de ",
		"la ",
		"Jr.",
		",",
		" ",
		"MBA",
		"王",
		"𠮷",
		"عبد ",
		"الله ",
	);
	fc.assert(
		fc.property(
			fc.string({ unit }),
			(name) =>
				letters(Object.values(splitName(name)).join("")) === letters(name),
		),
		{ seed: 5, numRuns: 3000 },
	);
});
