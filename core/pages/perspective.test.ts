import fc from "fast-check";
import { expect, test } from "vitest";
import { WHOLE_PHOTO } from "./geometry";
import { PAPERS, paperOf } from "./paper";
import { flatSize, quadToRectangle, trueProportions } from "./perspective";

const PHOTO = { width: 3000, height: 4000 };

/** An A4 sheet as a camera 45 cm away sees it. */
function seen(pitchDegrees, yawDegrees) {
	const [pitch, yaw] = [pitchDegrees, yawDegrees].map(
		(degrees) => (degrees * Math.PI) / 180,
	);
	return WHOLE_PHOTO.map((corner) => {
		const [x, y] = [(corner.x - 0.5) * 210, (corner.y - 0.5) * 297];
		const lift = y * Math.sin(pitch);
		const scale = 3000 / (450 + lift * Math.cos(yaw) - x * Math.sin(yaw));
		return {
			x: 1500 + scale * (x * Math.cos(yaw) + lift * Math.sin(yaw)),
			y: 2000 + scale * y * Math.cos(pitch),
		};
	});
}

test("a tilted sheet is laid flat at its true proportions", () => {
	const tilt = fc.integer({ min: -40, max: 40 });
	fc.assert(
		fc.property(tilt, tilt, (pitch, yaw) => {
			const corners = seen(pitch, yaw);
			expect(trueProportions(corners, PHOTO)).toBeCloseTo(210 / 297, 2);
			const [a, b, c, d, e, f, g, h, i] = quadToRectangle(corners, {
				width: 210,
				height: 297,
			});
			corners.forEach(({ x, y }, index) => {
				expect((a * x + b * y + c) / (g * x + h * y + i)).toBeCloseTo(
					WHOLE_PHOTO[index].x * 210,
				);
				expect((d * x + e * y + f) / (g * x + h * y + i)).toBeCloseTo(
					WHOLE_PHOTO[index].y * 297,
				);
			});
		}),
		{
			seed: 4,
			examples: [
				[0, 0],
				[35, 0],
			],
		},
	);
});

test("a page is at most 200 dpi, is never enlarged, and stays readable when long", () => {
	const sizeOf = (width, height, turns = 0) =>
		Object.values(
			flatSize({ corners: WHOLE_PHOTO, turns }, { width, height }, PAPERS.a4),
		);
	expect(sizeOf(3000, 4000)).toEqual([1636, 2182]);
	expect(sizeOf(3000, 4000, 1)).toEqual([2182, 1636]);
	expect(sizeOf(600, 800)).toEqual([600, 800]);
	expect(sizeOf(400, 3200)).toEqual([400, 3200]);
});

test("the paper follows the region", () => {
	expect(["US", "ca", "GB", null].map(paperOf)).toEqual([
		PAPERS.letter,
		PAPERS.letter,
		PAPERS.a4,
		PAPERS.a4,
	]);
});
