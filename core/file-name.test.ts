import fc from "fast-check";
import { expect, test } from "vitest";
import { safeFileName } from "./file-name";

test.each([
	["Lease, Harbour Street", "Lease, Harbour Street"],
	["../a/b: c?", "a b c"],
	["invoice\u202efdp", "invoicefdp"],
	["CON", "_CON"],
	["..", "Quadrel"],
	["عقد إيجار", "عقد إيجار"],
])("%j is named %s", (title, name) => expect(safeFileName(title)).toBe(name));

test("any title gives one short name that fits in a URI", () => {
	fc.assert(
		fc.property(
			fc.string({ unit: "binary", maxLength: 300, size: "max" }),
			(title) => {
				const name = decodeURIComponent(
					encodeURIComponent(safeFileName(`\ud800${title}`)),
				);
				expect(name).toMatch(/^[^./\\][^/\\]*$/);
				expect(Buffer.byteLength(name)).toBeLessThan(250);
			},
		),
		{ seed: 5 },
	);
});
