import { expect, test } from "vitest";
import { createScanGate } from "./scan-gate";

const menu = { symbology: "qr", raw: "menu" };

test("a code that stays in view is admitted once, and again after three seconds away", () => {
	const gate = createScanGate();
	expect(
		[0, 2000, 4000, 6999, 9999].map((now) => gate.admits(menu, now)),
	).toEqual([true, false, false, false, true]);
});

test("two codes that take turns in view are each admitted once", () => {
	const gate = createScanGate();
	expect(
		["a", "b", "a", "b"].map((raw, at) =>
			gate.admits({ symbology: "qr", raw }, at * 100),
		),
	).toEqual([true, true, false, false]);
});

test("time behind the sheet does not count as time away", () => {
	const gate = createScanGate();
	gate.admits(menu, 0);
	gate.pause(100);
	expect(gate.admits(menu, 60_000)).toBe(false);
	gate.pause(60_100);
	gate.resume(90_000);
	expect(gate.admits(menu, 93_000)).toBe(true);
});

test("a barcode with no check digit must be seen twice", () => {
	const gate = createScanGate();
	expect(
		[0, 100, 200].map((now) =>
			gate.admits({ symbology: "itf", raw: "1234" }, now),
		),
	).toEqual([false, true, false]);
});
