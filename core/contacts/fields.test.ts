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
	["Tel. +49 30 1234567", "+49 30 1234567"],
	["Mobile: 07700 900123,", "07700 900123"],
	["☎️ 415·555·0123", "415.555.0123"],
	["tel://+14155550123", "+14155550123"],
	["'+14155550123", "+14155550123"],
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
	"Ana Reed <ana@x.example>",
	"mailto:ana@x.example?subject=Hi",
	"Email:ana@x.example",
	"ana@x.example.",
	"ａｎａ＠x。example",
])("the address in %j is saved bare", (typed) =>
	expect(cleanContact({ ...EMPTY_CONTACT, emails: [typed] }).emails).toEqual([
		"ana@x.example",
	]),
);

test.each([
	[{ emails: ["A <a@x.example>, B <b@x.example>"] }, "email"],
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
	["REED, SAM", "|SAM||REED|"],
	["Sam Reed, PharmD", "|Sam||Reed|PharmD"],
	["Sam Reed, CISSP", "|Sam||Reed|CISSP"],
	["SAM REED, RN", "|SAM||REED|RN"],
	["Dr. rer. nat. Ute Heide", "Dr. rer. nat.|Ute||Heide|"],
	["Doç. Dr. Ayşe Kaya", "Doç. Dr.|Ayşe||Kaya|"],
	["DUPONT Jean", "|Jean||DUPONT|"],
	["María José García López", "|María|José|García López|"],
	["田中一", "|一||田中|"],
	["さくら", "|さくら|||"],
	["Phil Reed", "|Phil||Reed|"],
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
