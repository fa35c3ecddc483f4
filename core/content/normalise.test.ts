import fc from "fast-check";
import { expect, test } from "vitest";
import { codeFromCamera, normaliseCode } from "./normalise";
import { expandUpcE, shortenUpcA } from "./retail";

test.each([
	{
		symbology: "upc_a",
		raw: "036000291452",
		ios: ["ean13", "036000291452"],
		android: ["upc_a", "036000291452"],
		photo: ["ean13", "0036000291452"],
	},
	{
		symbology: "upc_e",
		raw: "01234565",
		ios: ["upc_e", "01234565"],
		android: ["upc_e", "01234565"],
		photo: ["upc_e", "0012345000065"],
	},
	{
		symbology: "code128",
		raw: "10A\u001d21B",
		ios: ["code128", "\u001d10A\u001d21B"],
		android: ["code128", "]C110A\u001d21B"],
		photo: ["code128", "10A\u001d21B"],
	},
	{
		symbology: "codabar",
		raw: "1234",
		ios: ["Codabar", "1234"],
		android: ["codabar", "A1234B"],
		photo: ["codabar", "A1234B"],
	},
	{
		symbology: "itf",
		raw: "001234",
		ios: ["itf14", "001234"],
		android: ["itf14", "001234"],
		photo: ["itf", "001234"],
	},
])(
	"every reader gives the same $symbology record",
	({ ios, android, photo, ...record }) => {
		expect(codeFromCamera({ type: ios[0], data: ios[1] })).toEqual(record);
		expect(
			codeFromCamera({
				type: android[0],
				data: "display text",
				raw: android[1],
			}),
		).toEqual(record);
		expect(normaliseCode({ symbology: photo[0], raw: photo[1] })).toEqual(
			record,
		);
	},
);

test.each([
	["T+I+N/A%J", "Tin!?"],
	["P/N 12", "P/N 12"],
	["A+B", "A+B"],
	["+A+B/1", "+A+B/1"],
])("the Code 39 %s is %s", (raw, text) => {
	expect(normaliseCode({ symbology: "code39", raw }).raw).toBe(text);
});

test("a reading with no text or an unknown type is no code", () => {
	expect(codeFromCamera({ type: "qr", data: null })).toBeNull();
	expect(codeFromCamera({ type: "unknown", data: "1" })).toBeNull();
});

test("a shortened UPC-A stands for the same number", () => {
	fc.assert(
		fc.property(fc.stringMatching(/^[01]\d{7}$/), (short) => {
			expect(expandUpcE(shortenUpcA(expandUpcE(short)))).toBe(
				expandUpcE(short),
			);
		}),
		{ seed: 3 },
	);
});
