import { between, type Point, signedArea, turn } from "@/core/pages/geometry";

/** The part of a polygon inside a convex, clockwise window (Sutherland–Hodgman). */
export function clip(polygon: Point[], window: Point[]): Point[] {
	return window.reduce((kept, from, side) => {
		const to = window[(side + 1) % window.length];
		return kept.flatMap((a, index) => {
			const b = kept[(index + 1) % kept.length];
			const [depthA, depthB] = [turn(from, to, a), turn(from, to, b)];
			const cut =
				depthA * depthB < 0 ? [between(a, b, depthA / (depthA - depthB))] : [];
			return depthA >= 0 ? [a, ...cut] : cut;
		});
	}, polygon);
}

/** Intersection over union of two clockwise outlines: 1 when they are the same. */
export function overlap(found: Point[], truth: Point[]): number {
	const shared = signedArea(clip(found, truth));
	return shared / (signedArea(found) + signedArea(truth) - shared);
}
