import { expect, test } from "vitest";
import { contrastOf, parseColour } from "./look";

test.each([
	["#000000", "#FFFFFF", 21],
	["#FFFFFF", "#000000", 21],
	["#949494", "#FFFFFF", 3],
	["#959595", "#FFFFFF", 2.9],
])("%s on %s has a contrast of %d", (fg, bg, contrast) => {
	expect(contrastOf({ fg, bg })).toBe(contrast);
});

test.each([
	[" 1447e6 ", "#1447E6"],
	["#ccc", "#CCCCCC"],
	["＃١٤٤٧ｅ٦", "#1447E6"],
	["#1447", null],
	["blue", null],
])("the colour typed as %j is %s", (typed, colour) => {
	expect(parseColour(typed)).toBe(colour);
});
