import { expect, test } from "vitest";
import { buildMatrix, overflowOf } from "./matrix";

test("1,200 characters fit even with a logo, and an emoji counts as one", () => {
	expect(overflowOf(`${"a".repeat(1199)}🙂`, true)).toBeNull();
	expect(overflowOf("a".repeat(1201), false)).toBe("too_long");
});

test.each([
	["too_many_bytes", false, "字".repeat(777)],
	["too_long_for_logo", true, `${"ع".repeat(636)}a`],
])("%s starts exactly where a code is full", (overflow, hasLogo, fullest) => {
	expect(overflowOf(fullest, hasLogo)).toBeNull();
	expect(buildMatrix(fullest, hasLogo).size).toBe(177);
	expect(overflowOf(`${fullest}a`, hasLogo)).toBe(overflow);
	expect(() => buildMatrix(`${fullest}a`, hasLogo)).toThrow();
});
