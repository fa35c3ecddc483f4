import fc from "fast-check";
import { expect, test } from "vitest";
import { payloads } from "@/test/payloads";
import { detailsOf } from "./details";
import { previewCode } from "./preview";

const linesOf = (raw) =>
	detailsOf(previewCode(raw)).map(({ name, value }) => `${name} ${value}`);

test("GS1 fields are named, with their days written out", () => {
	expect(linesOf("01040063813339311730060010A7\u001d240X")).toEqual([
		"gtin 04006381333931",
		"batch A7",
		"expires 2030-06",
		"gs1_other (240) X",
	]);
});

test("an event of whole days shows its last day, not the morning after", () => {
	expect(linesOf("BEGIN:VEVENT\nDTSTART:20300130\nDTEND:20300201")).toEqual([
		"starts 2030-01-30",
		"ends 2030-01-31",
	]);
	expect(linesOf("BEGIN:VEVENT\nDTSTART:20300130\nDTEND:20300131")).toEqual([
		"starts 2030-01-30",
	]);
});

test("no text gives an empty field", () => {
	fc.assert(
		fc.property(payloads, (raw) =>
			detailsOf(previewCode(raw)).every(({ value }) => value.length > 0),
		),
		{ seed: 3, numRuns: 2000 },
	);
});
