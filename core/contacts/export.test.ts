import fc from "fast-check";
import { expect, test } from "vitest";
import { textCell } from "@/core/csv";
import {
	readCsv,
	readWithIcal,
	readWithVcf,
} from "@/test/support/contact-readers";
import { writeContactsCsv } from "./csv";
import { cleanContact, EMPTY_CONTACT } from "./fields";
import { writeVcardCode, writeVcardFile } from "./vcard";

const PIECES = [
	..."abcXYZ019 \t\\;,:\"'=+-@.\n\r\u2028éİßع中한＝",
	"\r\n",
	"\\n",
	"👩‍👩‍👧",
	"e\u0301",
	"Dr. ",
	" van ",
];
const text = fc.string({
	unit: fc.constantFrom(...PIECES),
	maxLength: 90,
	size: "max",
});
const contact = fc
	.record({
		name: fc.oneof(fc.constant(""), text),
		company: text,
		title: text,
		phones: fc.array(fc.stringMatching(/^\+?\d{2}[ -]?\d{3,12}(;ext=\d)?$/), {
			maxLength: 3,
		}),
		emails: fc.array(fc.emailAddress(), { maxLength: 3 }),
		address: text,
	})
	.map(cleanContact)
	.filter(({ name, company }) => name !== "" || company !== "");
const RUNS = { seed: 5, numRuns: 3000 };

const sameBreaks = (value) => value.replace(/\r\n|[\r\u2028]/g, "\n");

test("another reader gets every contact back from the vCard", () => {
	fc.assert(
		fc.property(contact, (saved) => {
			const file = Buffer.from(writeVcardFile([saved])).toString();
			const { name, company, title, address } = saved;
			expect(readWithVcf(file)).toEqual([
				{
					...saved,
					name: sameBreaks(name),
					company: sameBreaks(company),
					title: sameBreaks(title),
					address: sameBreaks(address),
				},
			]);
			expect(
				file
					.split("\r\n")
					.filter(
						(line) => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line),
					),
			).toEqual([]);
		}),
		RUNS,
	);
});

test("another reader gets every contact back from the CSV, and no cell can start a formula", () => {
	const withoutGuards = (cell) =>
		sameBreaks(cell)
			.replace(/^(\t|'+(?=\s*[=+\-@＝]))/, "")
			.replace(/([;\t\n]) (?="*[=+\-@＝])/g, "$1");
	fc.assert(
		fc.property(contact, (saved) => {
			const cells = Object.values(readCsv(writeContactsCsv([saved]))[0]);
			const { name, company, title, phones, emails, address } = saved;
			expect(cells.map(withoutGuards)).toEqual(
				[
					name,
					company,
					title,
					phones.join("; "),
					emails.join("; "),
					address,
				].map(withoutGuards),
			);
			for (const cell of cells)
				expect(cell).not.toMatch(/^[=+\-@＝]|.[;\t\n]"*[=+\-@＝]/s);
		}),
		RUNS,
	);
});

test("a person's card has N, FN and CHARSET where it is needed", () => {
	const file = writeVcardFile([
		{ ...EMPTY_CONTACT, name: "Dr. Jörg von Falk", phones: ["030 123456"] },
	]);
	expect(file).toBe(
		"BEGIN:VCARD\r\nVERSION:3.0\r\nN;CHARSET=UTF-8:von Falk;Jörg;;Dr.;\r\nFN;CHARSET=UTF-8:Dr. Jörg von Falk\r\nTEL:030 123456\r\nEND:VCARD\r\n",
	);
	expect(readWithIcal(file)).toEqual({
		version: "3.0",
		fn: "Dr. Jörg von Falk",
		n: ["von Falk", "Jörg", "", "Dr.", ""],
	});
});

test("a company's card shows as a company, and a code is neither folded nor given CHARSET", () => {
	const company = "é".repeat(60);
	expect(
		writeVcardCode({ ...EMPTY_CONTACT, company })
			.split("\r\n")
			.slice(2, -1),
	).toEqual([
		"N:;;;;",
		`FN:${company}`,
		`ORG:${company}`,
		"X-ABShowAs:COMPANY",
	]);
});

test("the CSV has a BOM, the six columns, CRLF and quoted cells", () => {
	expect(
		writeContactsCsv([
			{ ...EMPTY_CONTACT, name: "Ana", phones: ["+34 600 000", "0341234"] },
		]),
	).toBe(
		'\ufeffname,company,title,phone,email,address\r\n"Ana","","","\t+34 600 000; 0341234","",""\r\n',
	);
});

test.each([
	"007",
	"-5",
	"2e9",
	"1/2",
	"12:30 PM",
	"50%",
	"$20",
	"(5)",
	"March 5",
	"5 mai 2020",
	"2020年1月",
	"FALSE",
	"Wahr",
	"١٢٣",
])("%s is kept from becoming a value", (value) =>
	expect(textCell(value)).toBe(`"\t${value}"`),
);

test.each(["3M", "Suite 210", "12 March Street", "7-Eleven", "May"])(
	"%s needs no guard",
	(value) => expect(textCell(value)).toBe(`"${value}"`),
);
