import {
	crossing,
	isConvex,
	type Line,
	lineThrough,
	orderCorners,
	type Point,
	type Quad,
	signedArea,
	toPixels,
	WHOLE_PHOTO,
} from "@/core/pages/geometry";
import type { EdgeMap } from "./edges";
import { edgesAlong } from "./lines";

/** Four lines that may be a page, scored by how well edges back them up. */
export type Outline = { corners: Quad; score: number };

/** A line, with a running sum of edge weight along it: any stretch costs one subtraction. */
type Track = Line & { running: Float32Array; zero: number; isFrame: boolean };
/** Where another line crosses a track, and how far along the track that is. */
type Junction = Point & { position: number };

/** How far outside the photo a corner may lie, as a share of the photo. */
const OVERHANG = 0.15;
/** Cosines. Perspective leaves opposite sides within 37° of parallel, and corners above 50°. */
const OPPOSITE = 0.8;
const ADJACENT = 0.64;
const SHORTEST_SIDE = 14;
const SMALLEST_AREA = 0.04;
const GAP_COST = 0.5;
/** A page's edge stops at its corner. One that runs on belongs to a table or a keyboard. */
const OVERRUN_COST = 1;
const OVERRUN_FROM = 2;
const OVERRUN_TO = 12;
/** The share of a side that must lie on edges. */
const LEAST_SUPPORT = 0.2;
/** What each pixel of a side along the photo's border earns. */
const FRAME_SCORE = 0.2;

export function proposeOutlines(
	map: EdgeMap,
	lines: Line[],
	limit: number,
): Outline[] {
	// A page may run out of the photo, so the photo's borders are lines too.
	const frame = toPixels(WHOLE_PHOTO, map);
	const tracks = [
		...lines.map((line) => toTrack(map, line, false)),
		...frame.map((corner, i) =>
			toTrack(map, lineThrough(corner, frame[(i + 1) % 4]), true),
		),
	];
	const junctions = tracks.map((track) =>
		tracks.map((other) => junction(map, track, other)),
	);

	const found: Outline[] = [];
	for (let a = 0; a < tracks.length; a++) {
		for (let c = a + 1; c < tracks.length; c++) {
			if (parallelism(tracks[a], tracks[c]) < OPPOSITE) continue;
			// With a and c as a ladder's rails, any two rungs close an outline.
			const rungs: { index: number; score: number }[] = [];
			for (let b = a + 1; b < tracks.length; b++) {
				const ab = junctions[a][b];
				const cb = junctions[c][b];
				if (!ab || !cb) continue;
				const own = scoreSide(tracks[b], junctions[b][a], junctions[b][c]);
				if (own === -Infinity) continue;
				for (const { index: d, score: other } of rungs) {
					const ad = junctions[a][d];
					const cd = junctions[c][d];
					const score =
						own +
						other +
						scoreSide(tracks[a], ab, ad) +
						scoreSide(tracks[c], cb, cd);
					if (
						score > 0 &&
						ad &&
						cd &&
						parallelism(tracks[b], tracks[d]) >= OPPOSITE
					) {
						found.push({ corners: [ab, cb, cd, ad], score });
					}
				}
				rungs.push({ index: b, score: own });
			}
		}
	}

	const best: Outline[] = [];
	for (const outline of found.sort((a, b) => b.score - a.score)) {
		const corners = orderCorners(outline.corners);
		if (
			!isConvex(corners) ||
			signedArea(corners) < SMALLEST_AREA * map.width * map.height
		)
			continue;
		if (best.push({ corners, score: outline.score }) === limit) break;
	}
	return best;
}

function scoreSide(
	track: Track,
	from: Junction | null,
	to: Junction | null,
): number {
	if (!from || !to) return -Infinity;
	const start = Math.min(from.position, to.position);
	const end = from.position + to.position - start;
	const length = end - start;
	if (length < SHORTEST_SIDE) return -Infinity;
	if (track.isFrame) return FRAME_SCORE * length;
	const { running } = track;
	const support = running[end] - running[start];
	if (support < LEAST_SUPPORT * length) return -Infinity;
	const overrun =
		running[start - OVERRUN_FROM] -
		running[start - OVERRUN_TO] +
		running[end + OVERRUN_TO] -
		running[end + OVERRUN_FROM];
	return support - GAP_COST * (length - support) - OVERRUN_COST * overrun;
}

function toTrack(map: EdgeMap, line: Line, isFrame: boolean): Track {
	const zero =
		Math.ceil(Math.hypot(map.width, map.height) * (1 + OVERHANG)) + OVERRUN_TO;
	const running = new Float32Array(2 * zero + 1);
	const track = { ...line, running, zero, isFrame };
	if (isFrame) return track;
	// A slanted line has fewer pixels than its length.
	const stepLength =
		1 / Math.max(Math.abs(line.normal.x), Math.abs(line.normal.y));
	for (const edge of edgesAlong(map, line, 1)) {
		running[positionOn(track, edge)] += edge.weight * stepLength;
	}
	for (let i = 1; i < running.length; i++) running[i] += running[i - 1];
	return track;
}

function positionOn({ normal, zero }: Track, { x, y }: Point): number {
	return zero + Math.round(normal.x * y - normal.y * x);
}

function parallelism(a: Line, b: Line): number {
	return Math.abs(a.normal.x * b.normal.x + a.normal.y * b.normal.y);
}

function junction(
	{ width, height }: EdgeMap,
	track: Track,
	other: Track,
): Junction | null {
	if (parallelism(track, other) > ADJACENT) return null;
	const { x, y } = crossing(track, other);
	const fromCentre = Math.max(
		Math.abs(x / width - 0.5),
		Math.abs(y / height - 0.5),
	);
	return fromCentre > 0.5 + OVERHANG
		? null
		: { x, y, position: positionOn(track, { x, y }) };
}
