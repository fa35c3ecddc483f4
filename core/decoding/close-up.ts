import { blurred, sharpened, withLocalContrast } from "./filters";
import { boxAround, type Point } from "./gray";
import type { Picture, View } from "./types";
import { remappedView, viewOf } from "./views";

const MARGIN = 0.25;
/** How far a bend moves the middle of the symbol, as a share of its side. */
const BENDS = [0.015, -0.015, 0.035, -0.035];

type Bend = (u: number, v: number) => Point;

function bulge(position: number): number {
	return 1 - 4 * position * position;
}

/** Views of one square symbol that was seen but not read: faced, enlarged, cleaned and unbent. */
export function* closeUps(
	picture: Picture,
	corners: Point[],
	tryBends: boolean,
): Generator<View> {
	const [a, b, c, d] = corners;
	const across = {
		x: (b.x - a.x + c.x - d.x) / 2,
		y: (b.y - a.y + c.y - d.y) / 2,
	};
	const down = {
		x: (d.x - a.x + c.x - b.x) / 2,
		y: (d.y - a.y + c.y - b.y) / 2,
	};
	const middle = {
		x: (a.x + b.x + c.x + d.x) / 4,
		y: (a.y + b.y + c.y + d.y) / 4,
	};
	const box = boxAround(corners, MARGIN);
	const span = Math.max(box.width, box.height);
	if (span < 20) return;
	const side = Math.min(900, Math.max(450, span));
	const scale = side / span;
	const crop = viewOf(picture, box, scale);

	const faced = (bend: Bend): View =>
		remappedView(crop, side, side, ({ x, y }) => {
			const at = bend(
				(x / side - 0.5) * (1 + 2 * MARGIN),
				(y / side - 0.5) * (1 + 2 * MARGIN),
			);
			return {
				x: (middle.x + at.x * across.x + at.y * down.x - box.left) * scale,
				y: (middle.y + at.x * across.y + at.y * down.y - box.top) * scale,
			};
		});

	const flat = faced((x, y) => ({ x, y }));
	yield flat;
	for (const view of [flat, crop]) {
		const even = withLocalContrast(view.gray, Math.round(side / 16));
		yield { ...view, gray: even, globalThreshold: true };
		yield {
			...view,
			gray: sharpened(even, Math.round(side / 150), 2),
			globalThreshold: true,
		};
		yield { ...view, gray: blurred(even, Math.round(side / 250)) };
	}
	for (const depth of tryBends ? BENDS : []) {
		yield faced((u, v) => ({ x: u + depth * bulge(u), y: v }));
		yield faced((u, v) => ({ x: u, y: v + depth * bulge(v) }));
		yield faced((u, v) => ({ x: u + depth * bulge(v), y: v }));
		yield faced((u, v) => ({ x: u, y: v + depth * bulge(u) }));
	}
}
