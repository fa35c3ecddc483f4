import { expect, test } from "vitest";
import { mergeLatin, mergeOtherScript } from "./merge";
import { OTHER_SCRIPTS } from "./scripts";

const word = (text, left = 0, confidence = 0.95) => ({
	text,
	left,
	right: left + 16 * text.length,
	confidence,
	spaced: true,
});
const characters = (text, left = 0) =>
	[...text].map((character, index) => ({
		...word(character, left + 16 * index, 0.99),
		spaced: false,
	}));

test("accents and spaces come from Tesseract, and digits from Paddle", () => {
	expect(
		mergeLatin(characters("Rueducafe14"), [
			word("Rue"),
			word("du"),
			word("café"),
			word("1A"),
		]),
	).toBe("Rue du café 14");
});

test("a phone's groups keep their order in an Arabic line", () => {
	const paddle = [...characters("+966"), ...characters("110550100", 120)];
	const words = [word("هاتف:", 300), word("110550100", 120), word("966+")];
	expect(mergeOtherScript(paddle, words, OTHER_SCRIPTS.ar, true)).toBe(
		"هاتف: +966 110550100",
	);
});
