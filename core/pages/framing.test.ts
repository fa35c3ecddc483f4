import fc from "fast-check";
import { expect, test } from "vitest";
import { moveCorner, throughCover } from "./framing";
import { isConvex, WHOLE_PHOTO } from "./geometry";

test("no run of drags crosses the corners", () => {
	const place = fc.double({ min: -0.5, max: 1.5, noNaN: true });
	fc.assert(
		fc.property(fc.array(fc.tuple(fc.nat(3), place, place)), (drags) => {
			const corners = drags.reduce(
				(quad, [index, x, y]) => moveCorner(quad, index, { x, y }),
				WHOLE_PHOTO,
			);
			expect(isConvex(corners)).toBe(true);
		}),
		{ seed: 4 },
	);
});

test("the outline allows for what the preview crops off", () => {
	const [topLeft, , bottomRight] = throughCover(
		WHOLE_PHOTO,
		{ width: 300, height: 400 },
		{ width: 400, height: 800 },
	);
	expect([topLeft, bottomRight]).toEqual([
		{ x: -100, y: 0 },
		{ x: 500, y: 800 },
	]);
});
