import { expect, test } from "vitest";
import { Tally } from "./tally";

function textsAfter(...sightings) {
	const tally = new Tally();
	for (const [symbology, raw, lines, top = 0] of sightings) {
		const corners = [
			[0, top],
			[100, top],
			[100, top + 20],
			[0, top + 20],
		].map(([x, y]) => ({ x, y }));
		tally.add({
			code: { symbology, raw },
			corners,
			lines,
			isLinear: symbology !== "qr",
		});
	}
	return tally.codes().map(({ raw }) => raw);
}

test("a linear code needs eight scan lines, summed over passes", () => {
	expect(textsAfter(["code39", "A", 7])).toEqual([]);
	expect(textsAfter(["code39", "A", 5], ["code39", "A", 3])).toEqual(["A"]);
});

test("of two texts from the same bars, only a clear winner counts", () => {
	expect(textsAfter(["code39", "A", 40], ["code39", "B", 10])).toEqual(["A"]);
	expect(textsAfter(["code39", "A", 20], ["code39", "B", 10])).toEqual([]);
});

test("a weak code elsewhere in the picture is kept", () => {
	expect(textsAfter(["code39", "B", 10, 300], ["code39", "A", 90])).toEqual([
		"A",
		"B",
	]);
});

test("a piece of a code loses to the whole, however often it was seen", () => {
	expect(textsAfter(["itf", "345678", 90], ["itf", "12345678", 9])).toEqual([
		"12345678",
	]);
	expect(textsAfter(["upc_e", "10063814", 20])).toEqual([]);
});

test("bars read from inside a square code are dropped", () => {
	expect(textsAfter(["qr", "hello", 0], ["itf", "1234", 9])).toEqual(["hello"]);
});
